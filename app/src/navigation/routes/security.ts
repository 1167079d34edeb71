import type { RouteTable } from "../routeTable"

export type SecurityParams = {
    PasswordReset: { token?: string } | undefined
    EmailConfirm: { token?: string } | undefined
}

export const securityRoutes: RouteTable<SecurityParams> = {
    PasswordReset: {
        path: "reset-password",
        isPublic: true,
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    EmailConfirm: {
        path: "confirm-email",
        isPublic: true,
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
}
