import { sql } from "drizzle-orm"
import { expect, test } from "vitest"
import { writePdf } from "../demo/content/pdf"
import { rowsOf } from "../platform/database/queries"
import { at, createPractice, MONDAY } from "../testing/booking"
import { deskOf, editProfile } from "../testing/credentials"
import { storedKeys, upload, uploadImage } from "../testing/media"
import {
    createClient,
    createProfessional,
    createStaff,
} from "../testing/people"
import { publish, publishImage } from "../testing/posts"
import { ok } from "../testing/requests"
import { openSocket } from "../testing/sockets"
import { useServer } from "../testing/useServer"
import { ERASURE_DELAY_MS } from "./erasure"

const server = useServer()

test("Acceptance 9: one open report each, grouped for staff, settled together", async () => {
    const [author, staff] = [
        await createProfessional(server),
        await createStaff(server),
    ]
    const [a, b] = [await createClient(server), await createClient(server)]
    const post = await publishImage(author, { caption: "Oferta" })
    const report = { targetType: "post", targetId: post.id, reason: "spam" }
    const first = await ok(a.post("/reports", { ...report, note: "Otra vez" }))
    expect((await a.post("/reports", report)).status).toBe(409)
    await ok(b.put(`/blocks/${author.id}`))
    await ok(b.post("/reports", report))
    expect((await ok(staff.get("/staff/reports"))).items).toMatchObject([
        {
            id: first.id,
            reasons: [{ reason: "spam", count: 2 }],
            notes: ["Otra vez"],
            content: { text: "Oferta" },
        },
    ])

    const remove = `/staff/reports/${first.id}/remove`
    expect((await a.post(remove)).status).toBe(403)
    expect(await ok(staff.post(remove))).toMatchObject({
        state: "actioned",
        handledBy: staff.id,
    })
    expect((await staff.post(remove)).status).toBe(409)
    expect((await ok(staff.get("/staff/reports"))).items).toEqual([])
    expect(await ok(a.get(`/posts/${post.id}`))).toMatchObject({
        removed: true,
        caption: null,
    })
    expect((await a.get(post.mediaUrl)).status).toBe(404)
})

test("a suspension acts at once, is logged, and can be lifted", async () => {
    const { professional, client, confirm } = await createPractice(server)
    const staff = await createStaff(server)
    const { id } = await confirm(client, at("09:00"))
    const suspend = (targetId: string) =>
        staff.post("/staff/actions", {
            targetType: "profile",
            targetId,
            action: "suspend",
        })
    expect((await suspend(staff.id)).status).toBe(403)
    await ok(suspend(professional.id))
    expect((await professional.get("/me")).body.code).toBe("account_suspended")
    expect((await client.get(`/professionals/${professional.id}`)).status).toBe(
        404,
    )
    expect((await ok(client.get(`/appointments/${id}`))).state).toBe(
        "cancelled",
    )
    expect((await ok(staff.get("/staff/suspensions"))).items).toMatchObject([
        { userId: professional.id },
    ])

    await ok(staff.delete(`/staff/suspensions/${professional.id}`))
    expect((await client.get(`/professionals/${professional.id}`)).status).toBe(
        200,
    )
    expect(
        (await ok(staff.get(`/staff/cases/${professional.id}/history`))).items,
    ).toMatchObject([
        { action: "suspension_lifted" },
        { action: "account_suspended" },
    ])
})

test("Acceptance 8: no read route shows a blocked viewer the other person", async () => {
    const { professional, client, service, book } = await createPractice(server)
    const name = "Bruno Quintanilla"
    await editProfile(professional, { displayName: name })
    const post = await publish(professional)
    await publish(professional, { surface: "story" })
    await ok(client.put(`/follows/${professional.id}`))
    const socket = await openSocket(server, professional)
    const { conversationId } = await socket.say(client.id, "Hola")
    const query = `?q=quintanilla&serviceId=${service.id}&from=${MONDAY}&to=${MONDAY}`
    const idFor = (path: string) =>
        path.startsWith("/posts")
            ? post.id
            : path.startsWith("/conversations/:")
              ? conversationId
              : professional.id
    const paths = server.routes
        .filter((route) => route.method === "GET" && route.access === "member")
        .map(({ path }) => path.replace(/:\w+/, idFor(path)))
    async function pathsThatShowThem() {
        const showing = []
        for (const path of paths) {
            const { status, bytes } = await client.get(path + query)
            const isAboutThem =
                path.includes(idFor(path)) || path.includes(conversationId)
            const namesThem =
                bytes.includes(name) || bytes.includes(professional.id)
            if (status === 200 && (isAboutThem || namesThem)) showing.push(path)
        }
        return showing
    }
    expect(await pathsThatShowThem()).toEqual(
        expect.arrayContaining([
            "/search",
            "/feed",
            "/stories",
            "/conversations",
            "/notifications",
        ]),
    )
    await ok(professional.put(`/blocks/${client.id}`))
    expect(await pathsThatShowThem()).toEqual([])
    expect((await book(client, at("09:00"))).status).toBe(404)
})

test("Acceptance 12: after deletion no table or file holds the person", async () => {
    const keysBefore = await server.sweep().then(() => storedKeys(server))
    const {
        professional: leaver,
        client,
        confirm,
    } = await createPractice(server)
    const staff = await createStaff(server)
    const [name, phone] = ["Ximena Zubizarreta", "+525598765432"]
    const email = leaver.session.user.email
    await server.db.execute(
        sql`update users set phone = ${phone} where id = ${leaver.id}`,
    )
    const photoUrl = await uploadImage(leaver, "avatar")
    await editProfile(leaver, { displayName: name, photoUrl })
    const desk = deskOf(staff)
    await desk.verify(leaver)
    const { mediaUrl } = await publishImage(leaver, { caption: name })
    const pdf = await ok(
        upload(leaver, "post", writePdf("Guía", ["Hola"]), "guia.pdf"),
    )
    await publish(leaver, { type: "pdf", text: null, mediaUrl: pdf.url })
    const unused = await uploadImage(leaver, "post")
    const socket = await openSocket(server, leaver)
    await socket.say(client.id, `Soy ${name}`)
    const picture = await socket.say(client.id, {
        mediaUrl: await uploadImage(leaver, "chat"),
    })
    const { id } = await confirm(client, at("09:00"))
    await ok(
        client.post("/reports", {
            targetType: "profile",
            targetId: leaver.id,
            reason: "other",
            note: name,
        }),
    )

    async function tablesThatHoldThem() {
        const tables = await rowsOf<{ name: string }>(
            server.db,
            sql`select tablename as name from pg_tables where schemaname = 'public'`,
        )
        const pattern = `zubizarreta|${email}|${phone.slice(1)}`
        const holding = []
        for (const table of tables) {
            const rows = await rowsOf(
                server.db,
                sql`select 1 from ${sql.identifier(table.name)} whole_row where whole_row::text ~* ${pattern}`,
            )
            if (rows.length > 0) holding.push(table.name)
        }
        return holding
    }
    expect(await tablesThatHoldThem()).toEqual(
        expect.arrayContaining([
            "users",
            "cases",
            "messages",
            "posts",
            "reports",
        ]),
    )

    await ok(leaver.delete("/me"))
    await socket.closed
    expect((await leaver.get("/me")).body.code).toBe("account_deleted")
    expect((await ok(client.get(`/appointments/${id}`))).state).toBe(
        "cancelled",
    )
    for (const url of [photoUrl, mediaUrl, pdf.url, unused, picture.mediaUrl]) {
        expect((await client.get(url)).status).toBe(404)
    }
    server.clock.advance(ERASURE_DELAY_MS)
    await server.sweep()
    expect(await tablesThatHoldThem()).toEqual([])
    expect(await storedKeys(server)).toEqual(keysBefore)
    await ok(
        server.anonymous.post("/auth/register", {
            email,
            password: "otra cuenta",
        }),
    )
})
