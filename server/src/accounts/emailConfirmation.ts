import { recoveryErrors } from "@avalado/contract/accounts/recovery"
import { type AttemptLimit, withAttempt } from "../platform/attempts"
import { HOUR_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { ApiError } from "../platform/errors"
import { CONFIRMATION_LINK, mailLink, readLink } from "./mailedLinks"
import type { UserRow } from "./tables"
import { readUser, updateUser } from "./users"

const RESEND_LIMIT: AttemptLimit = {
    name: "confirm",
    most: 5,
    windowMs: HOUR_MS,
}

function asksForConfirmation({ settings, mail }: Context): boolean {
    return settings.mode === "real" && mail !== null
}

export function mustConfirmEmail(context: Context, user: UserRow): boolean {
    return (
        asksForConfirmation(context) &&
        user.email !== null &&
        user.emailConfirmedAt === null
    )
}

/** Booking and chat wait for this, since their notices go to that address. */
export async function requireConfirmedEmail(
    db: Db,
    context: Context,
    userId: string,
): Promise<void> {
    if (!asksForConfirmation(context)) return
    if (mustConfirmEmail(context, await readUser(db, userId))) {
        throw new ApiError(recoveryErrors.email_unconfirmed)
    }
}

/** Registration does not wait for the mail server; the person can ask again. */
export function welcomeByMail(context: Context, user: UserRow): void {
    if (!mustConfirmEmail(context, user)) return
    mailLink(context, CONFIRMATION_LINK, user).catch((err: unknown) =>
        context.log.error({ err }, "confirmation not sent"),
    )
}

export async function resendConfirmation(
    context: Context,
    userId: string,
): Promise<void> {
    const user = await readUser(context.db, userId)
    if (!mustConfirmEmail(context, user)) return
    await withAttempt(context, RESEND_LIMIT, userId, () =>
        mailLink(context, CONFIRMATION_LINK, user),
    )
}

export async function confirmEmail(
    context: Context,
    token: string,
): Promise<void> {
    await context.db.transaction(async (tx) => {
        const user = await readLink(tx, context, CONFIRMATION_LINK, token)
        await updateUser(tx, user.id, {
            emailConfirmedAt: user.emailConfirmedAt ?? context.clock.now(),
        })
    })
}
