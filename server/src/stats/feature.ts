import type { Feature } from "../platform/feature"

export const statsFeature: Feature = { setUp() {} }
