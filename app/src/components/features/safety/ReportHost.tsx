import type { ReactElement } from "react"

/** Mounted while someone is signed in: holds the Report sheet. Part of the first download. */
export function ReportHost(): ReactElement | null {
    return null
}
