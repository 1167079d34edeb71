import type { Feature } from "../platform/feature"

export const chatFeature: Feature = { setUp() {} }
