import { randomBytes } from "node:crypto"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { OperatorError } from "../platform/errors"
import { hashPassword, unlockLogin } from "./passwords"
import { removeSecondFactor } from "./secondFactor"
import { endAllSessions } from "./sessions"
import { type UserRow, users } from "./tables"
import { findUserByEmail, updateUser } from "./users"

async function changeAccess(
    { db }: Context,
    userId: string,
    changes: Partial<UserRow>,
): Promise<void> {
    await db.transaction(async (tx) => {
        await updateUser(tx, userId, changes)
        await removeSecondFactor(tx, userId)
        await endAllSessions(tx, userId)
    })
}

/**
 * Only the returned password leads to enrolment. Keeping the old one would make
 * staff of anyone who had registered this email first.
 */
async function grantAfresh(
    context: Context,
    userId: string,
    email: string,
): Promise<string> {
    const password = randomBytes(12).toString("hex")
    await changeAccess(context, userId, {
        role: "staff",
        passwordHash: await hashPassword(password),
    })
    await unlockLogin(context, email)
    return password
}

async function readStaff(context: Context, email: string): Promise<UserRow> {
    const user = await findUserByEmail(context.db, email)
    if (user?.role !== "staff")
        throw new OperatorError(`${email} is not staff.`)
    return user
}

/** Creates or promotes the account, and returns its new password. */
export async function addStaff(
    context: Context,
    email: string,
): Promise<string> {
    const user = await findUserByEmail(context.db, email)
    if (user?.role === "staff") {
        throw new OperatorError(
            `${email} is already staff. "avalado staff reset" gives a new password.`,
        )
    }
    if (user && user.status !== "active") {
        throw new OperatorError(`The account ${email} is ${user.status}.`)
    }
    const id = user?.id ?? newId()
    if (!user) {
        const now = context.clock.now()
        await context.db
            .insert(users)
            .values({ id, email, emailConfirmedAt: now, createdAt: now })
    }
    return grantAfresh(context, id, email)
}

/** For a lost authenticator or password. Returns the new password. */
export async function resetStaff(
    context: Context,
    email: string,
): Promise<string> {
    return grantAfresh(context, (await readStaff(context, email)).id, email)
}

export async function removeStaff(
    context: Context,
    email: string,
): Promise<void> {
    const { id, isProfessional } = await readStaff(context, email)
    await changeAccess(context, id, {
        role: isProfessional ? "professional" : "client",
    })
}
