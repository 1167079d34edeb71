import type { ReactElement } from "react"

/** The row in Settings that chooses the city of the feed. */
export function MyCityRow(): ReactElement | null {
    return null
}
