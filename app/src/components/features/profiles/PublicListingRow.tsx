import type { ReactElement } from "react"

/** The public listing switch in Settings, shown to professionals. */
export function PublicListingRow(): ReactElement | null {
    return null
}
