import type { RouteTable } from "../routeTable"

export type SafetyParams = {
    BlockedUsers: undefined
    DeleteAccount: undefined
    StaffReports: undefined
    StaffSuspended: undefined
}

export const safetyRoutes: RouteTable<SafetyParams> = {
    BlockedUsers: {
        path: "settings/blocked",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    DeleteAccount: {
        path: "settings/delete-account",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    StaffReports: {
        path: "staff/reports",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    StaffSuspended: {
        path: "staff/suspended",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
}
