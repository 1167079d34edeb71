import type { Feature } from "../platform/feature"

export const realtimeFeature: Feature = { setUp() {} }
