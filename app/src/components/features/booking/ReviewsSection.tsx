import type { ProfileSlot } from "../profiles/ProfileSlot"

/** The profile's section of reviews, with its heading. */
export const ReviewsSection: ProfileSlot = () => null
