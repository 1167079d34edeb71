import type { ReportedContent } from "@avalado/contract/moderation/schemas"
import { and, eq, inArray } from "drizzle-orm"
import { releaseUploads } from "../media/attachments"
import type { Db } from "../platform/database/types"
import { isUnexpired } from "./reading"
import { type PostRow, posts } from "./tables"

export interface PostContent {
    authorId: string
    /** Null once staff have removed it. */
    content: ReportedContent | null
}

function toContent({
    type,
    text,
    caption,
    mediaUrl,
}: PostRow): ReportedContent {
    return {
        text: [text, caption].filter(Boolean).join("\n\n"),
        media:
            mediaUrl && type !== "text_card" ? { type, url: mediaUrl } : null,
        stars: null,
    }
}

/** By id, for staff, whom blocks do not bind. Deleted posts and expired stories are left out. */
export async function readPostContents(
    db: Db,
    ids: string[],
    now: Date,
): Promise<Map<string, PostContent>> {
    const rows = await db
        .select()
        .from(posts)
        .where(and(inArray(posts.id, ids), isUnexpired(now)))
    return new Map(
        rows.map((post) => [
            post.id,
            {
                authorId: post.authorId,
                content: post.removed ? null : toContent(post),
            },
        ]),
    )
}

/** Erases a post's content and leaves it marked. Does nothing when the post is gone. */
export async function removePost(tx: Db, id: string): Promise<void> {
    const isThisPost = eq(posts.id, id)
    const [post] = await tx.select().from(posts).where(isThisPost).for("update")
    if (!post) return
    await tx
        .update(posts)
        .set({
            removed: true,
            text: null,
            caption: null,
            mediaUrl: null,
            posterUrl: null,
            aspectRatio: null,
            bytes: null,
            durationMs: null,
        })
        .where(isThisPost)
    await releaseUploads(tx, [post.mediaUrl, post.posterUrl])
}
