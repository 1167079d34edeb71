import type { ProfileSlot } from "../profiles/ProfileSlot"

/** The profile's next 14 days, with their heading. */
export const AvailabilitySection: ProfileSlot = () => null
