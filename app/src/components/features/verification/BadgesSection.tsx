import type { ProfileSlot } from "../profiles/ProfileSlot"

/** The profile's section of badges, with its heading. */
export const BadgesSection: ProfileSlot = () => null
