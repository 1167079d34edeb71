export function publicPagePath(slug: string): string {
    return `/p/${slug}`
}

/** The Profile screen in the web build of the app. */
export function appProfilePath(userId: string): string {
    return `/app/pro/${userId}`
}
