import type { Feature } from "../platform/feature"

export const profilesFeature: Feature = { setUp() {} }
