import { profileApi } from "@avalado/contract/profiles/endpoints"
import type { Profile } from "@avalado/contract/profiles/schemas"
import { type ApiQuery, useApiQuery } from "../useApiQuery"
import { useUser } from "../useUser"

/** Has no data for an account that is not a professional. */
export function useOwnProfile(): ApiQuery<Profile> {
    const { isProfessional } = useUser()
    return useApiQuery(
        profileApi.mine,
        {},
        { enabled: isProfessional, persist: true },
    )
}
