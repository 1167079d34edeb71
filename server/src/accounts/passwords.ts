import { randomUUID } from "node:crypto"
import { accountErrors } from "@avalado/contract/accounts/errors"
import type { Session } from "@avalado/contract/accounts/schemas"
import type { Language } from "@avalado/contract/core/language"
import { hash, verify } from "@node-rs/argon2"
import {
    type AttemptLimit,
    forgetAttempts,
    spendAttempt,
} from "../platform/attempts"
import { MINUTE_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { ApiError } from "../platform/errors"
import { requireActive } from "./authenticate"
import { welcomeByMail } from "./emailConfirmation"
import { requireSecondFactor } from "./secondFactor"
import { openSession } from "./sessions"
import { type UserRow, users } from "./tables"
import { findUserByEmail } from "./users"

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
    welcomeByMail(context, user)
    return openSession(context, user)
}

let decoyHash: Promise<string> | undefined

/** Spends an attempt. An unknown email takes as long as a wrong password. */
export async function checkPassword(
    context: Context,
    { email, password }: EmailAndPassword,
): Promise<UserRow> {
    await spendAttempt(context, LOGIN_LIMIT, email)
    const decoy = await (decoyHash ??= hashPassword(randomUUID()))
    const user = await findUserByEmail(context.db, email)
    const isRight = await verify(user?.passwordHash ?? decoy, password)
    if (!user || !isRight) throw new ApiError(accountErrors.wrong_password)
    requireActive(user.status)
    return user
}

export function unlockLogin(context: Context, email: string): Promise<void> {
    return forgetAttempts(context, LOGIN_LIMIT, email)
}

export async function logIn(
    context: Context,
    typed: EmailAndPassword & { code?: string },
): Promise<Session> {
    const user = await checkPassword(context, typed)
    await requireSecondFactor(context, user, typed.code)
    await unlockLogin(context, typed.email)
    return openSession(context, user)
}
