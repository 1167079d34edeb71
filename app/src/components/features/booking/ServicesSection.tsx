import type { ProfileSlot } from "../profiles/ProfileSlot"

/** The profile's section of services, with its heading. */
export const ServicesSection: ProfileSlot = () => null
