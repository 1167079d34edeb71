import type { Profile } from "@avalado/contract/profiles/schemas"
import type { ReactNode } from "react"

export interface ProfileSlotProps {
    profile: Profile
    /** The viewer is this professional. */
    isOwn: boolean
}

/** A part of the Profile screen that another feature draws, inside the screen's margins. */
export type ProfileSlot = (props: ProfileSlotProps) => ReactNode
