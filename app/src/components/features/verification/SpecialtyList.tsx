import type { ProfileSlot } from "../profiles/ProfileSlot"

/** The profile's section of specialties, with its heading. */
export const SpecialtyList: ProfileSlot = () => null
