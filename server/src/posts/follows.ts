import { postErrors } from "@avalado/contract/posts/errors"
import { POST_LIMITS } from "@avalado/contract/posts/rules"
import { and, eq, type SQL } from "drizzle-orm"
import { lockName } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { ApiError } from "../platform/errors"
import { readVisibleProfile } from "../profiles/profiles"
import { follows } from "./tables"

function isPair(followerId: string, professionalId: string): SQL | undefined {
    return and(
        eq(follows.followerId, followerId),
        eq(follows.professionalId, professionalId),
    )
}

export async function isFollowing(
    db: Db,
    followerId: string,
    professionalId: string,
): Promise<boolean> {
    await readVisibleProfile(db, followerId, professionalId)
    return (await db.$count(follows, isPair(followerId, professionalId))) > 0
}

export async function follow(
    db: Db,
    followerId: string,
    professionalId: string,
): Promise<void> {
    if (followerId === professionalId)
        throw new ApiError(postErrors.own_profile)
    await readVisibleProfile(db, followerId, professionalId)
    await db.transaction(async (tx) => {
        await lockName(tx, `follows:${followerId}`)
        await tx
            .insert(follows)
            .values({ followerId, professionalId })
            .onConflictDoNothing()
        const total = await tx.$count(
            follows,
            eq(follows.followerId, followerId),
        )
        if (total > POST_LIMITS.follows)
            throw new ApiError(postErrors.too_many_follows)
    })
}

export async function unfollow(
    db: Db,
    followerId: string,
    professionalId: string,
): Promise<void> {
    await db.delete(follows).where(isPair(followerId, professionalId))
}
