import type { RouteTable } from "../routeTable"

export type ProfilesParams = {
    Profile: { userId: string }
    ProfileEdit: undefined
}

export const profilesRoutes: RouteTable<ProfilesParams> = {
    Profile: {
        path: "pro/:userId",
        load: async () =>
            (await import("../../screens/profiles/ProfileScreen"))
                .ProfileScreen,
    },
    ProfileEdit: {
        path: "me/profile",
        load: async () =>
            (await import("../../screens/profiles/ProfileEditScreen"))
                .ProfileEditScreen,
    },
}
