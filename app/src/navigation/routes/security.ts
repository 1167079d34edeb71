import {
    CONFIRMATION_PATH,
    RESET_PATH,
} from "@avalado/contract/accounts/recovery"
import type { RouteTable } from "../routeTable"

export type SecurityParams = {
    PasswordReset: { token?: string } | undefined
    EmailConfirm: { token?: string } | undefined
}

export const securityRoutes: RouteTable<SecurityParams> = {
    PasswordReset: {
        path: RESET_PATH,
        isPublic: true,
        load: async () =>
            (await import("../../screens/security/PasswordResetScreen"))
                .PasswordResetScreen,
    },
    EmailConfirm: {
        path: CONFIRMATION_PATH,
        isPublic: true,
        load: async () =>
            (await import("../../screens/security/EmailConfirmScreen"))
                .EmailConfirmScreen,
    },
}
