import { createHmac, timingSafeEqual } from "node:crypto"
import {
    CONFIRMATION_PATH,
    recoveryErrors,
    RESET_PATH,
} from "@avalado/contract/accounts/recovery"
import { idSchema } from "@avalado/contract/core/fields"
import type { Localized } from "@avalado/contract/core/language"
import { eq } from "drizzle-orm"
import { DAY_MS, HOUR_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import type { Db } from "../platform/database/types"
import { ApiError } from "../platform/errors"
import { type UserRow, users } from "./tables"

interface LinkKind {
    path: string
    lifeMs: number
    /** The link stops working when this changes. */
    boundTo(user: UserRow): unknown
    subject: Localized
    before: Localized
    after: Localized
}

export const RESET_LINK: LinkKind = {
    path: RESET_PATH,
    lifeMs: HOUR_MS,
    boundTo: ({ email, passwordHash }) => [email, passwordHash],
    subject: {
        es: "Cambia tu contraseña de Avalado",
        en: "Change your Avalado password",
    },
    before: {
        es: "Abre este enlace para elegir una contraseña nueva. Vence en una hora.",
        en: "Open this link to choose a new password. It expires in an hour.",
    },
    after: {
        es: "Si no lo pediste, ignora este correo: tu contraseña sigue igual.",
        en: "If you did not ask for it, ignore this mail: your password stays the same.",
    },
}

export const CONFIRMATION_LINK: LinkKind = {
    path: CONFIRMATION_PATH,
    lifeMs: 7 * DAY_MS,
    boundTo: ({ email }) => email,
    subject: {
        es: "Confirma tu correo en Avalado",
        en: "Confirm your email on Avalado",
    },
    before: {
        es: "Abre este enlace para confirmar tu correo y poder agendar citas y enviar mensajes.",
        en: "Open this link to confirm your email, so that you can book and send messages.",
    },
    after: {
        es: "Si no creaste una cuenta en Avalado, ignora este correo.",
        en: "If you did not create an Avalado account, ignore this mail.",
    },
}

function tokenOf(
    context: Context,
    kind: LinkKind,
    user: UserRow,
    expiry: number,
): string {
    const signature = createHmac("sha256", context.keyFor(kind.path))
        .update(JSON.stringify([user.id, expiry, kind.boundTo(user)]))
        .digest("hex")
    return `${user.id}_${expiry}_${signature}`
}

/** The mail holds nothing that a user typed, since anyone can have it sent. */
export async function mailLink(
    context: Context,
    kind: LinkKind,
    user: UserRow,
): Promise<void> {
    const { email, language } = user
    if (!context.mail || !email) throw new ApiError(recoveryErrors.mail_off)
    const expiry = context.clock.now().getTime() + kind.lifeMs
    const token = tokenOf(context, kind, user, expiry)
    const link = `${context.publicUrl}/app/${kind.path}?token=${token}`
    await context.mail.send({
        to: email,
        subject: kind.subject[language],
        text: [kind.before[language], link, kind.after[language]].join("\n\n"),
    })
}

function isSameText(a: string, b: string): boolean {
    const [first, second] = [Buffer.from(a), Buffer.from(b)]
    return first.length === second.length && timingSafeEqual(first, second)
}

/** The account that a token was mailed to, locked until the transaction ends. */
export async function readLink(
    tx: Db,
    context: Context,
    kind: LinkKind,
    token: string,
): Promise<UserRow> {
    const refusal = new ApiError(recoveryErrors.link_expired)
    const [idText, expiryText] = token.split("_")
    const { data: id } = idSchema.safeParse(idText)
    const expiry = Number(expiryText)
    if (!id || !(expiry > context.clock.now().getTime())) throw refusal
    const [user] = await tx
        .select()
        .from(users)
        .where(eq(users.id, id))
        .for("no key update")
    if (user?.status !== "active") throw refusal
    if (!isSameText(token, tokenOf(context, kind, user, expiry))) throw refusal
    return user
}
