import type { Localized } from "@avalado/contract/core/language"
import { describeNotice } from "@avalado/contract/notifications/rules"
import { eq, inArray, lte, sql } from "drizzle-orm"
import { users } from "../accounts/tables"
import type { Context } from "../platform/context"
import type { Mailer } from "../platform/messengers"
import { readNotice, toNotice } from "./inbox"
import { noticeMails, notifications } from "./tables"

const BATCH = 10
const BATCHES_PER_SWEEP = 100
/** Waits grow by five minutes a try, so this many tries cover about four days. */
const MOST_TRIES = 48

const FOOTER: Localized = {
    es: "Puedes desactivar estos avisos en Ajustes.",
    en: "You can turn these notices off in Settings.",
}

type Claim = typeof noticeMails.$inferSelect

/** Putting off the next try is the claim: no other instance finds these due. */
function claimDue({ db, clock }: Context): Promise<Claim[]> {
    const now = clock.now()
    const due = db
        .select({ id: noticeMails.notificationId })
        .from(noticeMails)
        .where(lte(noticeMails.dueAt, now))
        .orderBy(noticeMails.dueAt)
        .limit(BATCH)
        .for("update", { skipLocked: true })
    return db
        .update(noticeMails)
        .set({
            tries: sql`${noticeMails.tries} + 1`,
            dueAt: sql`${now.toISOString()}::timestamptz + (${noticeMails.tries} + 1) * interval '5 minutes'`,
        })
        .where(inArray(noticeMails.notificationId, due))
        .returning()
}

async function mailNotice(
    { db, publicUrl }: Context,
    mail: Mailer,
    id: string,
): Promise<void> {
    const [recipient] = await db
        .select({ user: users })
        .from(notifications)
        .innerJoin(users, eq(users.id, notifications.userId))
        .where(eq(notifications.id, id))
    const user = recipient?.user
    if (!user?.email || !user.emailConfirmedAt) return
    if (user.status !== "active" || !user.notificationsEnabled) return
    const row = await readNotice(db, id)
    if (!row) return
    const { language } = user
    const { title, body } = describeNotice(toNotice(row, language), language)
    await mail.send({
        to: user.email,
        subject: `Avalado: ${title}`,
        text: `${body}\n\n${publicUrl}/app/notifications\n\n${FOOTER[language]}\n`,
    })
}

/** True when the mail is off our hands. */
async function settle(
    context: Context,
    mail: Mailer,
    { notificationId, tries }: Claim,
): Promise<boolean> {
    try {
        await mailNotice(context, mail, notificationId)
    } catch (err) {
        context.log.warn({ err, tries }, "notice not mailed")
        if (tries < MOST_TRIES) return false
    }
    await context.db
        .delete(noticeMails)
        .where(eq(noticeMails.notificationId, notificationId))
    return true
}

export async function sendNoticeMails(context: Context): Promise<void> {
    const { mail } = context
    if (!mail) return
    for (let batch = 0; batch < BATCHES_PER_SWEEP; batch++) {
        const claims = await claimDue(context)
        const results = await Promise.all(
            claims.map((claim) => settle(context, mail, claim)),
        )
        // Nothing is due, or the mail server is down.
        if (!results.includes(true)) return
    }
}
