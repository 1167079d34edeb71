import type { ProfileSlot } from "../profiles/ProfileSlot"

/** The profile's section of posts, with its heading. */
export const PostsSection: ProfileSlot = () => null
