import { isAdultOn } from "@avalado/contract/accounts/age"
import { accountErrors } from "@avalado/contract/accounts/errors"
import type { User } from "@avalado/contract/accounts/schemas"
import { and, eq, isNull } from "drizzle-orm"
import { localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import { ApiError, invalidField } from "../platform/errors"
import type { Caller } from "../platform/http/caller"
import { users } from "./tables"
import { toUser } from "./users"

export async function acceptTerms(
    { db, clock }: Context,
    caller: Caller,
    { displayName, birthDate }: { displayName: string; birthDate: string },
): Promise<User> {
    const repeated = new ApiError(accountErrors.terms_already_accepted)
    if (caller.termsAccepted) throw repeated
    const now = clock.now()
    const today = localDateOf(now)
    // A slip of the finger, not a statement of age: it must not erase the account.
    if (birthDate > today) {
        throw invalidField("birthDate", {
            es: "Esa fecha aún no llega.",
            en: "That date is in the future.",
        })
    }
    const isNewCaller = and(
        eq(users.id, caller.id),
        eq(users.status, "active"),
        isNull(users.termsAcceptedAt),
    )
    if (!isAdultOn(birthDate, today)) {
        await db.delete(users).where(isNewCaller)
        const { underage } = accountErrors
        throw new ApiError(underage, { birthDate: underage })
    }
    const [user] = await db
        .update(users)
        .set({ displayName, birthDate, termsAcceptedAt: now })
        .where(isNewCaller)
        .returning()
    if (!user) throw repeated
    return toUser(user)
}
