import { accountErrors } from "@avalado/contract/accounts/errors"
import type { Session } from "@avalado/contract/accounts/schemas"
import { commonErrors } from "@avalado/contract/core/errors"
import { and, between, eq, lte } from "drizzle-orm"
import { publish, type Topic } from "../platform/bus"
import { DAY_MS, MINUTE_MS, shifted } from "../platform/clock"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import type { Db } from "../platform/database/types"
import { ApiError } from "../platform/errors"
import { requireActive } from "./authenticate"
import { sessions, type UserRow, users } from "./tables"
import { accessTokens, refreshTokens } from "./tokens"
import { readUser, toUser } from "./users"

export const ACCESS_LIFE_MS = 15 * MINUTE_MS
export const SESSION_LIFE_MS = 60 * DAY_MS

/** Tells open sockets to check this account's sign-ins again. */
export const accessChanged: Topic<{ userId: string }> = {
    name: "accessChanged",
}

function issueTokens(
    context: Context,
    user: UserRow,
    sid: string,
    gen: number,
): Session {
    const after = (lifeMs: number): number =>
        Math.floor((context.clock.now().getTime() + lifeMs) / 1000)
    return {
        accessToken: accessTokens.sign(context, {
            sid,
            gen,
            exp: after(ACCESS_LIFE_MS),
        }),
        refreshToken: refreshTokens.sign(context, {
            sid,
            gen,
            exp: after(SESSION_LIFE_MS),
        }),
        user: toUser(user),
    }
}

export async function openSession(
    context: Context,
    user: UserRow,
): Promise<Session> {
    requireActive(user.status)
    const id = newId()
    const expiresAt = shifted(context.clock.now(), SESSION_LIFE_MS)
    await context.db.transaction(async (tx) => {
        // A reset or a promotion ends all sessions. One being opened must not slip past.
        const [current] = await tx
            .select({ passwordHash: users.passwordHash })
            .from(users)
            .where(eq(users.id, user.id))
            .for("share")
        if (current?.passwordHash !== user.passwordHash) {
            throw new ApiError(accountErrors.wrong_password)
        }
        await tx.insert(sessions).values({ id, userId: user.id, expiresAt })
    })
    return issueTokens(context, user, id, 0)
}

/**
 * A token works again until its successor is used, since the reply may have
 * been lost. Anything older was copied, and ends the session.
 */
export async function refreshSession(
    context: Context,
    refreshToken: string,
): Promise<Session> {
    const { db, clock } = context
    const { sid, gen } = refreshTokens.read(context, refreshToken)
    const [session] = await db
        .update(sessions)
        .set({
            generation: gen + 1,
            expiresAt: shifted(clock.now(), SESSION_LIFE_MS),
        })
        .where(
            and(
                eq(sessions.id, sid),
                between(sessions.generation, gen, gen + 1),
            ),
        )
        .returning()
    if (!session) {
        await endSession(db, sid)
        throw new ApiError(commonErrors.unauthenticated)
    }
    const user = await readUser(db, session.userId)
    requireActive(user.status)
    return issueTokens(context, user, sid, session.generation)
}

export async function endSession(db: Db, id: string): Promise<void> {
    const [ended] = await db
        .delete(sessions)
        .where(eq(sessions.id, id))
        .returning()
    if (ended) await publish(db, accessChanged, { userId: ended.userId })
}

export async function endAllSessions(db: Db, userId: string): Promise<void> {
    await db.delete(sessions).where(eq(sessions.userId, userId))
    await publish(db, accessChanged, { userId })
}

export async function sweepSessions({ db, clock }: Context): Promise<void> {
    await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()))
}
