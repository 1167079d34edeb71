import type { Feature } from "../platform/feature"

export const postsFeature: Feature = { setUp() {} }
