import { subjectOf } from "@avalado/contract/notifications/rules"
import type { NoticeKind } from "@avalado/contract/notifications/schemas"
import { sql } from "drizzle-orm"
import { publish, type Topic } from "../platform/bus"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { only } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { noticeMails, notifications } from "./tables"

export interface NewNotice {
    userId: string
    kind: NoticeKind
    /** The appointment, the credential, or a message's sender. */
    subjectId: string
    /** The other person, whom the notice names. */
    actorId?: string | null
}

export const noticeStored: Topic<{ id: string; userId: string }> = {
    name: "noticeStored",
}

function actorOf({ kind, subjectId, actorId }: NewNotice): string | null {
    if (kind === "message") return subjectId
    // Reviewers stay unnamed.
    return subjectOf(kind) === "credential" ? null : (actorId ?? null)
}

/** Stores a notice in the caller's transaction. It is delivered once that commits. */
export async function notify(
    tx: Db,
    { clock, mail }: Context,
    notice: NewNotice,
): Promise<void> {
    const { userId, kind, subjectId } = notice
    const createdAt = clock.now()
    const actorId = actorOf(notice)
    const { id } = only(
        await tx
            .insert(notifications)
            .values({
                id: newId(),
                userId,
                kind,
                subjectId,
                actorId,
                createdAt,
            })
            // Each sender has one line in the inbox, which a new message brings to the top.
            .onConflictDoUpdate({
                target: [notifications.subjectId, notifications.userId],
                targetWhere: sql`kind = 'message'`,
                set: { createdAt, isRead: false },
            })
            .returning({ id: notifications.id })
            .prepare("notify")
            .execute(),
    )
    if (mail && kind !== "message") {
        await tx
            .insert(noticeMails)
            .values({ notificationId: id, dueAt: createdAt })
    }
    await publish(tx, noticeStored, { id, userId })
}
