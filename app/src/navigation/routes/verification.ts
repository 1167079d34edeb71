import type { RouteTable } from "../routeTable"

export type VerificationParams = {
    Verification: undefined
    IdentityCapture: undefined
    LicenseForm: { credentialId?: string } | undefined
    StaffQueue: undefined
    StaffCase: { professionalId: string }
}

export const verificationRoutes: RouteTable<VerificationParams> = {
    Verification: {
        path: "verification",
        load: async () =>
            (await import("../../screens/verification/VerificationScreen"))
                .VerificationScreen,
    },
    IdentityCapture: {
        path: "verification/identity",
        load: async () =>
            (await import("../../screens/verification/IdentityCaptureScreen"))
                .IdentityCaptureScreen,
    },
    LicenseForm: {
        path: "verification/license",
        load: async () =>
            (await import("../../screens/verification/LicenseFormScreen"))
                .LicenseFormScreen,
    },
    StaffQueue: {
        path: "staff/cases",
        load: async () =>
            (await import("../../screens/staff/StaffQueueScreen"))
                .StaffQueueScreen,
    },
    StaffCase: {
        path: "staff/cases/:professionalId",
        load: async () =>
            (await import("../../screens/staff/StaffCaseScreen"))
                .StaffCaseScreen,
    },
}
