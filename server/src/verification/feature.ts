import type { Feature } from "../platform/feature"

export const verificationFeature: Feature = { setUp() {} }
