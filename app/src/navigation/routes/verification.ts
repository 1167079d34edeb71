import type { RouteTable } from "../routeTable"

export type VerificationParams = {
    Verification: undefined
    IdentityCapture: undefined
    LicenseForm: { credentialId?: string } | undefined
    StaffQueue: { professionalId?: string } | undefined
    StaffCase: { professionalId: string }
}

export const verificationRoutes: RouteTable<VerificationParams> = {
    Verification: {
        path: "verification",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    IdentityCapture: {
        path: "verification/identity",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    LicenseForm: {
        path: "verification/license",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    StaffQueue: {
        path: "staff/cases",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
    StaffCase: {
        path: "staff/cases/:professionalId",
        load: async () =>
            (await import("../../screens/UnbuiltScreen")).UnbuiltScreen,
    },
}
