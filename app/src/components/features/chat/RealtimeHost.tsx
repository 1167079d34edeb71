import type { ReactElement } from "react"

/** Mounted while someone is signed in: runs the socket and push. Part of the first download. */
export function RealtimeHost(): ReactElement | null {
    return null
}
