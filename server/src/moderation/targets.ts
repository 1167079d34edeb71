import type {
    ReportedContent,
    Target,
    TargetType,
} from "@avalado/contract/moderation/schemas"
import { and, eq, inArray, isNotNull, ne } from "drizzle-orm"
import { users } from "../accounts/tables"
import { releaseUploads } from "../media/attachments"
import type { Db } from "../platform/database/types"
import { readPostContents, removePost } from "../posts/moderating"
import { lockProfile } from "../profiles/profiles"
import { profiles } from "../profiles/tables"
import { hideReview } from "../reviews/ratings"
import { reviews } from "../reviews/tables"

export interface TargetFacts {
    authorId: string
    /** The professional whom a review is about. */
    aboutId?: string
    /** Null when nothing is left to remove. */
    content: ReportedContent | null
}

type FactsById = Map<string, TargetFacts>

interface TargetKind {
    read(db: Db, ids: string[], now: Date): Promise<FactsById>
    remove(tx: Db, id: string): Promise<void>
}

/** A client has no profile row, and can still be reported from a chat. */
async function readProfiles(db: Db, ids: string[]): Promise<FactsById> {
    const rows = await db
        .select({ id: users.id, bio: profiles.bio, url: profiles.photoUrl })
        .from(users)
        .leftJoin(profiles, eq(profiles.userId, users.id))
        .where(
            and(
                inArray(users.id, ids),
                ne(users.status, "deleted"),
                isNotNull(users.termsAcceptedAt),
            ),
        )
    return new Map(
        rows.map(({ id, bio, url }) => {
            const media = url ? { type: "image" as const, url } : null
            const content = { text: bio ?? "", media, stars: null }
            return [id, { authorId: id, content: bio || url ? content : null }]
        }),
    )
}

async function clearProfile(tx: Db, userId: string): Promise<void> {
    const { photoUrl } = await lockProfile(tx, userId)
    await releaseUploads(tx, [photoUrl])
    await tx
        .update(profiles)
        .set({ bio: "", photoUrl: null })
        .where(eq(profiles.userId, userId))
}

async function readReviews(db: Db, ids: string[]): Promise<FactsById> {
    const rows = await db.select().from(reviews).where(inArray(reviews.id, ids))
    return new Map(
        rows.map(({ id, clientId, professionalId, hidden, text, stars }) => [
            id,
            {
                authorId: clientId,
                aboutId: professionalId,
                content: hidden ? null : { text, stars, media: null },
            },
        ]),
    )
}

const KINDS: Record<TargetType, TargetKind> = {
    post: { read: readPostContents, remove: removePost },
    profile: { read: readProfiles, remove: clearProfile },
    review: { read: readReviews, remove: hideReview },
}

/** By target id, with one query for each type. What no longer exists is left out. */
export async function readTargets(
    db: Db,
    targets: Target[],
    now: Date,
): Promise<FactsById> {
    const facts: FactsById = new Map()
    for (const [type, kind] of Object.entries(KINDS)) {
        const ids = targets
            .filter((target) => target.targetType === type)
            .map((target) => target.targetId)
        if (ids.length === 0) continue
        for (const entry of await kind.read(db, ids, now)) facts.set(...entry)
    }
    return facts
}

export async function findTarget(
    db: Db,
    target: Target,
    now: Date,
): Promise<TargetFacts | undefined> {
    return (await readTargets(db, [target], now)).get(target.targetId)
}

export function removeContent(tx: Db, target: Target): Promise<void> {
    return KINDS[target.targetType].remove(tx, target.targetId)
}
