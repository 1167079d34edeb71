import { createHmac, randomInt } from "node:crypto"
import { accountErrors } from "@avalado/contract/accounts/errors"
import {
    CODE_LENGTH,
    DEMO_CODE,
    type Session,
} from "@avalado/contract/accounts/schemas"
import type { Language } from "@avalado/contract/core/language"
import { and, eq, gt, lte } from "drizzle-orm"
import {
    type AttemptLimit,
    forgetAttempts,
    spendAttempt,
} from "../platform/attempts"
import { HOUR_MS, MINUTE_MS, shifted } from "../platform/clock"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { only } from "../platform/database/queries"
import { ApiError } from "../platform/errors"
import { normalizePhone } from "./phoneNumbers"
import { openSession } from "./sessions"
import { phoneCodes, users } from "./tables"

const CODE_LIFE_MS = 10 * MINUTE_MS
const SEND_LIMIT: AttemptLimit = { name: "code", most: 5, windowMs: HOUR_MS }
const GUESS_LIMIT: AttemptLimit = { name: "guess", most: 10, windowMs: HOUR_MS }

function hashOf(context: Context, text: string): string {
    return createHmac("sha256", context.keyFor("phone codes"))
        .update(text)
        .digest("base64url")
}

function newCode({ settings }: Context): string {
    if (settings.mode === "demo") return DEMO_CODE
    return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0")
}

export async function sendCode(
    context: Context,
    typedPhone: string,
    language: Language,
): Promise<void> {
    if (!context.sms) throw new ApiError(accountErrors.phone_sign_in_off)
    const phone = normalizePhone(typedPhone)
    await spendAttempt(context, SEND_LIMIT, phone)
    const code = newCode(context)
    const fresh = {
        codeHash: hashOf(context, phone + code),
        expiresAt: shifted(context.clock.now(), CODE_LIFE_MS),
    }
    await context.db
        .insert(phoneCodes)
        .values({ phoneHash: hashOf(context, phone), ...fresh })
        .onConflictDoUpdate({ target: phoneCodes.phoneHash, set: fresh })
    const text = {
        es: `Tu código de Avalado es ${code}. No lo compartas.`,
        en: `Your Avalado code is ${code}. Do not share it.`,
    }
    await context.sms.send({ to: phone, text: text[language] })
}

export async function verifyCode(
    context: Context,
    typed: { phone: string; code: string },
    language: Language,
): Promise<Session> {
    if (!context.sms) throw new ApiError(accountErrors.phone_sign_in_off)
    const { db, clock } = context
    const phone = normalizePhone(typed.phone)
    await spendAttempt(context, GUESS_LIMIT, phone)
    const [used] = await db
        .delete(phoneCodes)
        .where(
            and(
                eq(phoneCodes.phoneHash, hashOf(context, phone)),
                eq(phoneCodes.codeHash, hashOf(context, phone + typed.code)),
                gt(phoneCodes.expiresAt, clock.now()),
            ),
        )
        .returning()
    if (!used) {
        const wrong = accountErrors.wrong_code
        throw new ApiError(wrong, { code: wrong })
    }
    await forgetAttempts(context, GUESS_LIMIT, phone)
    const user = await db
        .insert(users)
        .values({ id: newId(), phone, language, createdAt: clock.now() })
        .onConflictDoUpdate({ target: users.phone, set: { phone } })
        .returning()
    return openSession(context, only(user))
}

export async function sweepPhoneCodes({ db, clock }: Context): Promise<void> {
    await db.delete(phoneCodes).where(lte(phoneCodes.expiresAt, clock.now()))
}
