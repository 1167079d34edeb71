import type { SearchResults } from "@avalado/contract/search/schemas"
import { useFormat } from "../useFormat"

/** The values for a plural text: the number, and how it is written. */
export interface Count {
    count: number
    shown: string
}

export function useResultCount(
    results: SearchResults | undefined,
    isVerifiedOnly: boolean,
): Count | undefined {
    const format = useFormat()
    if (!results) return undefined
    const count = isVerifiedOnly ? results.verifiedTotal : results.total
    return { count, shown: format.number(count) }
}
