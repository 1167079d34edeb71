import { recoveryErrors } from "@avalado/contract/accounts/recovery"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { ApiError } from "../platform/errors"
import type { UserRow } from "./tables"
import { readUser } from "./users"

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
