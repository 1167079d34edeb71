import { and, eq, ne } from "drizzle-orm"
import { accessChanged } from "../accounts/sessions"
import { users } from "../accounts/tables"
import { updateUser } from "../accounts/users"
import { publish } from "../platform/bus"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"

// Gone at once, so that the email or phone can register afresh.
const SIGN_IN_AND_PERSON = {
    email: null,
    phone: null,
    passwordHash: null,
    displayName: null,
    birthDate: null,
    emailConfirmedAt: null,
}

/**
 * Does nothing to an account already in that state, or deleted. Its sessions
 * stay, so that its tokens are told why they no longer work.
 */
export async function closeAccount(
    tx: Db,
    { clock, hooks }: Context,
    userId: string,
    status: "suspended" | "deleted",
): Promise<void> {
    const [closed] = await tx
        .update(users)
        .set({ status, closedAt: clock.now() })
        .where(
            and(
                eq(users.id, userId),
                ne(users.status, status),
                ne(users.status, "deleted"),
            ),
        )
        .returning({ id: users.id })
    if (!closed) return
    await hooks.run("accountClosed", tx, { userId, status })
    // Last, since changing a unique column locks out every row that refers to
    // this one, and would deadlock with a notice that the hooks wait for.
    if (status === "deleted") await updateUser(tx, userId, SIGN_IN_AND_PERSON)
    await publish(tx, accessChanged, { userId })
}
