import type { LegalDocumentName } from "@avalado/contract/accounts/schemas"
import type { RouteTable } from "../routeTable"

export type AccountParams = {
    Me: undefined
    Settings: undefined
    Legal: { name: LegalDocumentName }
}

export const accountRoutes: RouteTable<AccountParams> = {
    Me: {
        path: "me",
        load: async () => (await import("../../screens/me/MeScreen")).MeScreen,
    },
    Settings: {
        path: "settings",
        load: async () =>
            (await import("../../screens/settings/SettingsScreen"))
                .SettingsScreen,
    },
    Legal: {
        path: "legal/:name",
        isPublic: true,
        load: async () =>
            (await import("../../screens/settings/LegalScreen")).LegalScreen,
    },
}
