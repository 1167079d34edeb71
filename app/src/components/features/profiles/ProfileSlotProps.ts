import type { Profile } from "@avalado/contract/profiles/schemas"

/** For a part of the Profile screen that another feature draws, inside the screen's margins. */
export interface ProfileSlotProps {
    profile: Profile
    /** The viewer is this professional. */
    isOwn: boolean
}
