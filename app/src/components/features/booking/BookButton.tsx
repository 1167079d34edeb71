import type { ProfileSlot } from "../profiles/ProfileSlot"

/** The filled button pinned at the foot of another person's profile. */
export const BookButton: ProfileSlot = () => null
