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
            (await import("../../screens/safety/BlockedUsersScreen"))
                .BlockedUsersScreen,
    },
    DeleteAccount: {
        path: "settings/delete-account",
        load: async () =>
            (await import("../../screens/safety/DeleteAccountScreen"))
                .DeleteAccountScreen,
    },
    StaffReports: {
        path: "staff/reports",
        load: async () =>
            (await import("../../screens/safety/StaffReportsScreen"))
                .StaffReportsScreen,
    },
    StaffSuspended: {
        path: "staff/suspended",
        load: async () =>
            (await import("../../screens/safety/StaffSuspendedScreen"))
                .StaffSuspendedScreen,
    },
}
