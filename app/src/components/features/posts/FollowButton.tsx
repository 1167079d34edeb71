import type { ProfileSlot } from "../profiles/ProfileSlot"

/** A compact outlined button beside Message, on another person's profile. */
export const FollowButton: ProfileSlot = () => null
