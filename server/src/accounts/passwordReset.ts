import { recoveryErrors } from "@avalado/contract/accounts/recovery"
import { type AttemptLimit, withAttempt } from "../platform/attempts"
import { HOUR_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import { ApiError } from "../platform/errors"
import { mailLink, readLink, RESET_LINK } from "./mailedLinks"
import { hashPassword, unlockLogin } from "./passwords"
import { isEnrolled, needsSecondFactor } from "./secondFactor"
import { endAllSessions } from "./sessions"
import { findUserByEmail, updateUser } from "./users"

const REQUEST_LIMIT: AttemptLimit = {
    name: "reset",
    most: 5,
    windowMs: HOUR_MS,
}

async function mailReset(context: Context, email: string): Promise<void> {
    const user = await findUserByEmail(context.db, email)
    if (user?.status !== "active") return
    // Whoever reads the mailbox could otherwise enrol an authenticator of their own.
    if (
        needsSecondFactor(context, user) &&
        !(await isEnrolled(context.db, user.id))
    ) {
        return
    }
    await mailLink(context, RESET_LINK, user)
}

/** Answers alike, and as fast, whether or not the email has an account. */
export async function requestReset(
    context: Context,
    email: string,
): Promise<void> {
    const { mail } = context
    if (!mail) throw new ApiError(recoveryErrors.mail_off)
    await withAttempt(context, REQUEST_LIMIT, email, () => mail.check())
    mailReset(context, email).catch((err: unknown) =>
        context.log.error({ err }, "password reset not sent"),
    )
}

/** It opens no session, so staff still need their second factor afterwards. */
export async function resetPassword(
    context: Context,
    { token, password }: { token: string; password: string },
): Promise<void> {
    const passwordHash = await hashPassword(password)
    const { email } = await context.db.transaction(async (tx) => {
        const user = await readLink(tx, context, RESET_LINK, token)
        await endAllSessions(tx, user.id)
        return updateUser(tx, user.id, {
            passwordHash,
            emailConfirmedAt: user.emailConfirmedAt ?? context.clock.now(),
        })
    })
    if (email) await unlockLogin(context, email)
}
