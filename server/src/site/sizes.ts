/** A tenth of what the protocol allows, so that each sitemap is quick to make. */
export const SITEMAP_SIZE = 5000
