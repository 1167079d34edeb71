import { createHmac, randomInt } from "node:crypto"
import { accountErrors } from "@avalado/contract/accounts/errors"
import {
    CODE_LENGTH,
    DEMO_CODE,
    type Session,
} from "@avalado/contract/accounts/schemas"
import { secondFactorErrors } from "@avalado/contract/accounts/secondFactor"
import type { Language } from "@avalado/contract/core/language"
import { and, eq, gt, lte } from "drizzle-orm"
import {
    type AttemptLimit,
    countAttempts,
    forgetAttempts,
    spendAttempt,
    withAttempt,
} from "../platform/attempts"
import {
    DAY_MS,
    HOUR_MS,
    localDateOf,
    MINUTE_MS,
    shifted,
} from "../platform/clock"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { only } from "../platform/database/queries"
import { ApiError } from "../platform/errors"
import { normalizePhone } from "./phoneNumbers"
import { needsSecondFactor } from "./secondFactor"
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

/** Bounds the operator's bill. A send that fails may still be billed, so it counts. */
async function spendFromDailyCap(context: Context): Promise<void> {
    const { mode, SMS_DAILY_CAP: most } = context.settings
    if (mode === "demo") return
    const cap = { name: "sms", most, windowMs: DAY_MS }
    const today = localDateOf(context.clock.now())
    const count = await countAttempts(context, cap, today, 1)
    if (count === most) context.log.warn("the daily SMS cap is reached")
    if (count > most) throw new ApiError(accountErrors.sms_cap_reached)
}

export async function sendCode(
    context: Context,
    typedPhone: string,
    language: Language,
): Promise<void> {
    const { sms } = context
    if (!sms) throw new ApiError(accountErrors.phone_sign_in_off)
    const phone = normalizePhone(typedPhone)
    const code = newCode(context)
    const text = {
        es: `Tu código de Avalado es ${code}. No lo compartas.`,
        en: `Your Avalado code is ${code}. Do not share it.`,
    }
    // A failed send costs the person neither an attempt nor their earlier code.
    await withAttempt(context, SEND_LIMIT, phone, async () => {
        await spendFromDailyCap(context)
        await sms.send({ to: phone, text: text[language] })
    })
    const fresh = {
        codeHash: hashOf(context, phone + code),
        expiresAt: shifted(context.clock.now(), CODE_LIFE_MS),
    }
    await context.db
        .insert(phoneCodes)
        .values({ phoneHash: hashOf(context, phone), ...fresh })
        .onConflictDoUpdate({ target: phoneCodes.phoneHash, set: fresh })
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
    const rows = await db
        .insert(users)
        .values({ id: newId(), phone, language, createdAt: clock.now() })
        .onConflictDoUpdate({ target: users.phone, set: { phone } })
        .returning()
    const user = only(rows)
    if (needsSecondFactor(context, user)) {
        throw new ApiError(secondFactorErrors.staff_use_email)
    }
    return openSession(context, user)
}

export async function sweepPhoneCodes({ db, clock }: Context): Promise<void> {
    await db.delete(phoneCodes).where(lte(phoneCodes.expiresAt, clock.now()))
}
