import type { ComponentType } from "react"

export interface RouteEntry {
    /** After `/app/` on the web and `avalado://` on phones. Other params go in the query string. */
    path: string
    /** For params that are not strings. */
    parse?: Record<string, (text: string) => unknown>
    /** Opens without signing in. */
    isPublic?: boolean
    load: () => Promise<ComponentType>
}

export type RouteTable<Params> = Record<keyof Params, RouteEntry>
