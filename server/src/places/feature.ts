import type { Feature } from "../platform/feature"

export const placesFeature: Feature = { setUp() {} }
