import type { RouteTable } from "../routeTable"

export type SearchParams = {
    Search:
        | { q?: string; city?: string; verified?: boolean; sort?: string }
        | undefined
}

export const searchRoutes: RouteTable<SearchParams> = {
    Search: {
        path: "search",
        parse: { verified: (text) => text === "true" },
        load: async () =>
            (await import("../../screens/search/SearchScreen")).SearchScreen,
    },
}
