import { accountErrors } from "@avalado/contract/accounts/errors"
import type { Session } from "@avalado/contract/accounts/schemas"
import type { Language } from "@avalado/contract/core/language"
import { hash, verify } from "@node-rs/argon2"
import { eq } from "drizzle-orm"
import {
    type AttemptLimit,
    forgetAttempts,
    spendAttempt,
} from "../platform/attempts"
import { MINUTE_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { ApiError } from "../platform/errors"
import { openSession } from "./sessions"
import { users } from "./tables"

interface EmailAndPassword {
    email: string
    password: string
}

const LOGIN_LIMIT: AttemptLimit = {
    name: "login",
    most: 10,
    windowMs: 15 * MINUTE_MS,
}

/** Argon2id, the library's default. */
export function hashPassword(password: string): Promise<string> {
    return hash(password)
}

export async function register(
    context: Context,
    { email, password }: EmailAndPassword,
    language: Language,
): Promise<Session> {
    const [user] = await context.db
        .insert(users)
        .values({
            id: newId(),
            email,
            passwordHash: await hashPassword(password),
            language,
            createdAt: context.clock.now(),
        })
        .onConflictDoNothing()
        .returning()
    if (!user) {
        const taken = accountErrors.email_taken
        throw new ApiError(taken, { email: taken })
    }
    return openSession(context, user)
}

export async function logIn(
    context: Context,
    { email, password }: EmailAndPassword,
): Promise<Session> {
    await spendAttempt(context, LOGIN_LIMIT, email)
    const [user] = await context.db
        .select()
        .from(users)
        .where(eq(users.email, email))
    if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
        throw new ApiError(accountErrors.wrong_password)
    }
    await forgetAttempts(context, LOGIN_LIMIT, email)
    return openSession(context, user)
}
