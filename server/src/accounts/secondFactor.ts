import { createHmac, randomUUID } from "node:crypto"
import {
    type Enrolment,
    secondFactorErrors,
} from "@avalado/contract/accounts/secondFactor"
import { and, eq, isNull, lt, or } from "drizzle-orm"
import { Secret, TOTP } from "otpauth"
import { renderSVG } from "uqr"
import {
    type AttemptLimit,
    forgetAttempts,
    spendAttempt,
} from "../platform/attempts"
import { DAY_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { ApiError } from "../platform/errors"
import { secondFactors, type UserRow } from "./tables"

const KEY_BYTES = 20

// Apart from the password's limit, which a mailed reset lifts.
const GUESS_LIMIT: AttemptLimit = { name: "totp", most: 20, windowMs: DAY_MS }

export function needsSecondFactor(context: Context, user: UserRow): boolean {
    return context.settings.mode === "real" && user.role === "staff"
}

function authenticatorOf(context: Context, user: UserRow, seed: string): TOTP {
    const key = createHmac("sha256", context.keyFor("second factor"))
        .update(seed)
        .digest()
    return new TOTP({
        issuer: "Avalado",
        label: user.email ?? "",
        secret: Secret.fromHex(key.toString("hex", 0, KEY_BYTES)),
    })
}

async function readFactor(
    db: Db,
    userId: string,
): Promise<typeof secondFactors.$inferSelect | undefined> {
    const [factor] = await db
        .select()
        .from(secondFactors)
        .where(eq(secondFactors.userId, userId))
    return factor
}

export async function isEnrolled(db: Db, userId: string): Promise<boolean> {
    return Boolean((await readFactor(db, userId))?.lastStep)
}

/** Each call replaces an unconfirmed key, so one seen earlier is worth nothing. */
export async function beginEnrolment(
    context: Context,
    user: UserRow,
): Promise<Enrolment> {
    const refusal = new ApiError(secondFactorErrors.totp_not_enrolling)
    if (!needsSecondFactor(context, user)) throw refusal
    const seed = randomUUID()
    const [saved] = await context.db
        .insert(secondFactors)
        .values({ userId: user.id, seed })
        .onConflictDoUpdate({
            target: secondFactors.userId,
            set: { seed },
            setWhere: isNull(secondFactors.lastStep),
        })
        .returning()
    if (!saved) throw refusal
    const authenticator = authenticatorOf(context, user, seed)
    const uri = authenticator.toString()
    const picture = renderSVG(uri, { border: 4 })
    return {
        key: authenticator.secret.base32,
        uri,
        qrImage: `data:image/svg+xml;base64,${btoa(picture)}`,
    }
}

/** A code works once: its time step must come after the last accepted one. */
async function useCode(
    context: Context,
    user: UserRow,
    seed: string,
    token: string,
): Promise<boolean> {
    const authenticator = authenticatorOf(context, user, seed)
    const timestamp = context.clock.now().getTime()
    const drift = authenticator.validate({ token, timestamp, window: 1 })
    if (drift === null) return false
    const step = authenticator.counter({ timestamp }) + drift
    const { lastStep } = secondFactors
    const used = await context.db
        .update(secondFactors)
        .set({ lastStep: step })
        .where(
            and(
                eq(secondFactors.userId, user.id),
                eq(secondFactors.seed, seed),
                or(isNull(lastStep), lt(lastStep, step)),
            ),
        )
        .returning()
    return used.length > 0
}

/** Call it after the password was checked. */
export async function requireSecondFactor(
    context: Context,
    user: UserRow,
    code: string | undefined,
): Promise<void> {
    if (!needsSecondFactor(context, user)) return
    const factor = await readFactor(context.db, user.id)
    if (!factor || !code) {
        throw new ApiError(
            factor?.lastStep
                ? secondFactorErrors.totp_required
                : secondFactorErrors.totp_enrolment_required,
        )
    }
    // Counted by seed, so a reset from the command line also lifts the limit.
    await spendAttempt(context, GUESS_LIMIT, factor.seed)
    if (!(await useCode(context, user, factor.seed, code))) {
        const wrong = secondFactorErrors.totp_wrong
        throw new ApiError(wrong, { code: wrong })
    }
    await forgetAttempts(context, GUESS_LIMIT, factor.seed)
}

export async function removeSecondFactor(
    db: Db,
    userId: string,
): Promise<void> {
    await db.delete(secondFactors).where(eq(secondFactors.userId, userId))
}
