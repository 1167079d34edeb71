import type { ReactNode } from "react"
import { ErrorState } from "./ErrorState"
import { Spinner } from "./Spinner"

interface QueryStateProps<Data> {
    query: {
        data: Data | undefined
        error: unknown
        refetch: () => Promise<unknown>
    }
    /** For one section of a screen. */
    isInline?: boolean
    children: (data: Data) => ReactNode
}

/** A spinner, an error with Retry, or the data. Data already held outlasts a failed refresh. */
export function QueryState<Data>({
    query,
    isInline,
    children,
}: QueryStateProps<Data>): ReactNode {
    if (query.data !== undefined) return children(query.data)
    if (query.error)
        return (
            <ErrorState
                error={query.error}
                onRetry={query.refetch}
                isInline={isInline}
            />
        )
    return <Spinner isInline={isInline} />
}
