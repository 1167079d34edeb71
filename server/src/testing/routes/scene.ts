import { randomUUID } from "node:crypto"
import { eq } from "drizzle-orm"
import { appointments } from "../../booking/tables"
import { sendMessage } from "../../chat/send"
import { DAY_MS, shifted } from "../../platform/clock"
import { CONSULTATION } from "../booking"
import { deskOf, ID_FINDINGS, sendIdentity, sendLicense } from "../credentials"
import { uploadImage } from "../media"
import { publishImage } from "../posts"
import { ok } from "../requests"
import type { TestInstance } from "../server"
import { type Cast, createCasting, lazily } from "./cast"
import type { CallerName } from "./expected"

type Secret = { text: string; readers: CallerName[] }

/** Texts that a scene holds, and the only callers who may ever be shown them. */
export const SECRETS = {
    note: { text: "Me duele desde marzo", readers: ["client", "owner"] },
    message: { text: "Adjunto mi análisis", readers: ["client", "owner"] },
    report: { text: "Copió esta foto", readers: ["client", "staff"] },
    legalName: { text: ID_FINDINGS.legalName, readers: ["staff"] },
} satisfies Record<string, Secret>

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    start: "09:00",
    end: "12:00",
}))

function bookingsOf({ db, clock }: TestInstance, { owner, client }: Cast) {
    const service = lazily(async () =>
        ok((await owner()).post("/services", CONSULTATION)),
    )
    const slot = lazily(async () => {
        const { id, get, put } = await owner()
        await ok(put("/me/availability", { rules: EVERY_DAY }))
        const query = `serviceId=${(await service()).id}`
        return (await ok(get(`/professionals/${id}/slots?${query}`))).items[5]
    })
    const booking = async () => ({
        serviceId: (await service()).id,
        startAt: (await slot()).startAt,
        note: SECRETS.note.text,
    })
    const requested = lazily(async () =>
        ok((await client()).post("/appointments", await booking())),
    )
    const act = async (action: string) =>
        ok(
            (await owner()).post(
                `/appointments/${(await requested()).id}/${action}`,
            ),
        )
    const started = lazily(async () => {
        const appointment = await act("accept")
        // The clock may be the real one, so the appointment moves instead.
        await db
            .update(appointments)
            .set({ startAt: shifted(clock.now(), -DAY_MS), endAt: clock.now() })
            .where(eq(appointments.id, appointment.id))
        return appointment
    })
    const completed = lazily(() => started().then(() => act("complete")))
    return { service, slot, booking, requested, started, completed }
}

function credentialsOf({ owner, staff }: Cast) {
    const identity = lazily(async () => ok(sendIdentity(await owner())))
    const license = lazily(async () => ok(sendLicense(await owner())))
    const verified = lazily(async () =>
        deskOf(await staff()).verify(await owner()),
    )
    return { identity, license, verified }
}

function contentOf({ context }: TestInstance, { owner, client }: Cast) {
    const post = lazily(async () => publishImage(await owner()))
    const report = lazily(async () =>
        ok(
            (await client()).post("/reports", {
                targetType: "post",
                targetId: (await post()).id,
                reason: "spam",
                note: SECRETS.report.text,
            }),
        ),
    )
    const message = lazily(async () => {
        const [from, to] = [await client(), await owner()]
        await sendMessage(context, from.id, {
            clientId: randomUUID(),
            toUserId: to.id,
            text: SECRETS.message.text,
            mediaUrl: await uploadImage(from, "chat"),
        })
        return (await ok(to.get("/conversations"))).items[0].lastMessage
    })
    return { post, report, message }
}

/** Gives a maker of scenes: new people and their things, each created when first needed. */
export function createStage(server: TestInstance) {
    const newCast = createCasting(server)
    return () => {
        const cast = newCast()
        const kept = new Map<string, Promise<unknown>>()
        return {
            server,
            ...cast,
            ...bookingsOf(server, cast),
            ...credentialsOf(cast),
            ...contentOf(server, cast),
            /** For a thing that only one route needs. */
            once<Thing>(name: string, make: () => Promise<Thing>) {
                if (!kept.has(name)) kept.set(name, make())
                return kept.get(name) as Promise<Thing>
            },
        }
    }
}

export type Scene = ReturnType<ReturnType<typeof createStage>>
