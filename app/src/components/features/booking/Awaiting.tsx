import type { ReactNode } from "react"
import type { ApiQuery } from "../../../hooks/useApiQuery"
import { QueryState } from "../../common/QueryState"
import { Screen } from "../../common/Screen"

interface AwaitingProps<Data> {
    title: string
    query: ApiQuery<Data>
    /** Draws the whole screen. */
    children: (data: Data) => ReactNode
}

/** For a form, which can be mounted only once what it edits has loaded. */
export function Awaiting<Data>({
    title,
    query,
    children,
}: AwaitingProps<Data>): ReactNode {
    if (query.data !== undefined) return children(query.data)
    return (
        <Screen title={title}>
            <QueryState query={query}>{children}</QueryState>
        </Screen>
    )
}
