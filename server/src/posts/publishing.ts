import type { MediaKind } from "@avalado/contract/media/rules"
import type { Upload } from "@avalado/contract/media/schemas"
import { expiryOf, storyCutoff } from "@avalado/contract/posts/rules"
import type { PostInput } from "@avalado/contract/posts/schemas"
import { and, eq, lte } from "drizzle-orm"
import { attachUpload, releaseUploads } from "../media/attachments"
import { type AttemptLimit, spendAttempt } from "../platform/attempts"
import { HOUR_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import type { Db } from "../platform/database/types"
import { found, invalidField } from "../platform/errors"
import { createOnce } from "../platform/idempotency"
import { readAuthorArea } from "./areas"
import { posts } from "./tables"

export const PUBLISH_LIMIT: AttemptLimit = {
    name: "publish",
    most: 100,
    windowMs: HOUR_MS,
}

async function insertPost(
    tx: Db,
    authorId: string,
    input: PostInput,
    now: Date,
): Promise<string> {
    async function attach(
        field: "mediaUrl" | "posterUrl",
        kind: MediaKind,
    ): Promise<Upload | undefined> {
        const url = input[field]
        if (!url) return undefined
        const upload = await attachUpload(tx, {
            url,
            ownerId: authorId,
            purpose: "post",
            field,
            now,
            expiresAt: expiryOf(input.surface, now),
        })
        if (upload.kind === kind) return upload
        throw invalidField(field, {
            es: "El archivo no es del tipo que elegiste.",
            en: "The file is not of the type that you chose.",
        })
    }
    const { surface, type, text, caption } = input
    const file =
        type === "text_card" ? undefined : await attach("mediaUrl", type)
    const poster = await attach("posterUrl", "image")
    const { width, height } = poster ?? file ?? {}
    const id = newId()
    await tx.insert(posts).values({
        id,
        authorId,
        area: await readAuthorArea(tx, authorId),
        surface,
        type,
        text: text || null,
        caption: caption || null,
        mediaUrl: file?.url,
        posterUrl: poster?.url,
        aspectRatio: width && height ? width / height : null,
        bytes: file?.bytes,
        durationMs: file?.durationMs,
        createdAt: now,
    })
    return id
}

/** Gives the post's id. A repeated key gives the first one's. */
export async function publishPost(
    context: Context,
    authorId: string,
    input: PostInput,
    key: string | undefined,
): Promise<string> {
    await spendAttempt(context, PUBLISH_LIMIT, authorId)
    const now = context.clock.now()
    return context.db.transaction((tx) =>
        createOnce(tx, { userId: authorId, key, now }, () =>
            insertPost(tx, authorId, input, now),
        ),
    )
}

export async function deleteOwnPost(
    db: Db,
    authorId: string,
    id: string,
): Promise<void> {
    await db.transaction(async (tx) => {
        const [post] = await tx
            .delete(posts)
            .where(and(eq(posts.id, id), eq(posts.authorId, authorId)))
            .returning()
        const { mediaUrl, posterUrl } = found(post)
        await releaseUploads(tx, [mediaUrl, posterUrl])
    })
}

/** A story's files carry the same expiry, and go by themselves. */
export async function sweepStories({ db, clock }: Context): Promise<void> {
    await db
        .delete(posts)
        .where(
            and(
                eq(posts.surface, "story"),
                lte(posts.createdAt, storyCutoff(clock.now())),
            ),
        )
}
