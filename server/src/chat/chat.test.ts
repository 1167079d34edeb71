import { randomUUID } from "node:crypto"
import { describe, expect, test } from "vitest"
import { updateUser } from "../accounts/users"
import { HOUR_MS } from "../platform/clock"
import { storedKeys, uploadImage } from "../testing/media"
import {
    createClient,
    createProfessional,
    createStaff,
} from "../testing/people"
import { ok } from "../testing/requests"
import { openSocket } from "../testing/sockets"
import { useServer } from "../testing/useServer"
import { NEW_CHATS_PER_HOUR, sendMessage } from "./send"

const server = useServer()

async function meet() {
    const ana = await createClient(server, { displayName: "Ana Solís" })
    const beto = await createProfessional(server, { displayName: "Beto Ruiz" })
    return {
        ana,
        beto,
        anas: await openSocket(server, ana),
        betos: await openSocket(server, beto),
    }
}

const texts = (items: { text: string }[]) => items.map(({ text }) => text)

test("a message reaches both members, the lists and the inbox", async () => {
    const { ana, beto, anas, betos } = await meet()
    expect(await ok(ana.get(`/conversations/with/${beto.id}`))).toMatchObject({
        peer: { displayName: "Beto Ruiz", isProfessional: true },
        conversation: null,
    })
    const sent = await anas.say(beto.id, "  <b>Hola</b>\u0000 '; --\n👋🏽 ")
    expect(sent).toMatchObject({
        senderId: ana.id,
        text: "<b>Hola</b> '; --\n👋🏽",
        mediaUrl: null,
        createdAt: server.clock.now().toISOString(),
    })
    const { conversationId } = sent
    expect(await betos.next("message:new")).toEqual(sent)
    expect(
        await ok(beto.get(`/conversations/with/${ana.id}/messages`)),
    ).toEqual({ items: [sent], nextCursor: null })
    expect(await betos.next("conversation:update")).toMatchObject({
        conversationId,
        unreadCount: 1,
    })
    expect(await betos.next("notification:new")).toMatchObject({
        kind: "message",
        subjectId: ana.id,
        actorName: "Ana Solís",
        isSilent: false,
    })
    expect((await ok(beto.get("/conversations"))).items).toMatchObject([
        {
            id: conversationId,
            peer: { userId: ana.id },
            lastMessage: sent,
            unreadCount: 1,
        },
    ])
    expect(await ok(beto.get("/conversations/unread"))).toEqual({ count: 1 })
    expect(await ok(ana.get("/conversations/unread"))).toEqual({ count: 0 })
})

test("a repeated client id is answered to the sender alone: one message, one notice", async () => {
    const { ana, beto, anas, betos } = await meet()
    const first = await anas.say(beto.id, "Hola")
    await betos.next("notification:new")
    const restarted = await openSocket(server, ana)
    const { clientId, conversationId } = first
    restarted.send("message:send", {
        clientId,
        toUserId: beto.id,
        text: "Otra",
    })
    expect(await restarted.next("message:new")).toEqual(first)
    // Another sender's equal id is no repeat.
    betos.send("message:send", { clientId, toUserId: ana.id, text: "Mío" })
    expect(await restarted.next("message:new")).toMatchObject({ seq: 2 })
    await betos.settle()
    expect(texts(betos.all("message:new"))).toEqual(["Hola", "Mío"])
    expect(betos.all("notification:new")).toHaveLength(1)
    const history = await ok(
        beto.get(`/conversations/${conversationId}/messages`),
    )
    expect(texts(history.items)).toEqual(["Mío", "Hola"])
})

test("racing senders make one conversation with one order, paged without gaps", async () => {
    const { ana, beto, anas, betos } = await meet()
    const numbers = Array.from({ length: 30 }, (_, n) => String(n))
    for (const text of numbers) {
        anas.send("message:send", {
            clientId: randomUUID(),
            toUserId: beto.id,
            text,
        })
        betos.send("message:send", {
            clientId: randomUUID(),
            toUserId: ana.id,
            text,
        })
    }
    for (let n = 0; n < 60; n++) await anas.next("message:new")
    const seen = anas.all("message:new")
    expect(seen.map(({ seq }) => seq)).toEqual(seen.map((_, n) => n + 1))
    expect(texts(seen.filter((m) => m.senderId === ana.id))).toEqual(numbers)
    const history = []
    for (let cursor = ""; cursor !== null;) {
        const path = `/conversations/${seen[0].conversationId}/messages`
        const page = await ok(beto.get(`${path}?cursor=${cursor}`))
        expect(page.items).toHaveLength(20)
        history.push(...page.items)
        cursor = page.nextCursor
    }
    expect(history.reverse()).toEqual(seen)
    expect((await ok(beto.get("/notifications"))).items).toHaveLength(1)
})

test("the read mark moves forward only, and clears the count and the notice", async () => {
    const { ana, beto, anas, betos } = await meet()
    const { conversationId } = await anas.say(beto.id, "1")
    await anas.say(beto.id, "2")
    await anas.say(beto.id, "3")
    const unread = async () => [
        (await ok(beto.get("/conversations"))).items[0].unreadCount,
        (await ok(beto.get("/notifications/unread"))).count,
    ]
    betos.send("message:read", { conversationId, seq: 2 })
    expect(await anas.next("message:read")).toEqual({
        conversationId,
        readerId: beto.id,
        seq: 2,
    })
    betos.send("message:read", { conversationId, seq: 1 })
    await betos.settle()
    expect(await unread()).toEqual([1, 1])
    betos.send("message:read", { conversationId })
    expect(await anas.next("message:read")).toMatchObject({ seq: 3 })
    expect(await unread()).toEqual([0, 0])
    betos.send("message:read", { conversationId, seq: 99 })
    await betos.settle()
    await anas.say(beto.id, "4")
    expect(await unread()).toEqual([1, 1])
    expect((await ok(ana.get("/conversations"))).items[0].peerReadSeq).toBe(3)
})

test("nobody but the two members reads a conversation, not even staff", async () => {
    const { beto, anas } = await meet()
    const staff = await createStaff(server)
    const staffs = await openSocket(server, staff)
    const { conversationId } = await anas.say(beto.id, "Privado")
    const history = await staff.get(`/conversations/${conversationId}/messages`)
    expect(history.status).toBe(404)
    staffs.send("message:read", { conversationId })
    expect(await staffs.next("error")).toMatchObject({ code: "not_found" })
    expect(staffs.all("message:new")).toEqual([])
})

test("a block hides the conversation both ways until it is lifted", async () => {
    const { ana, beto, anas, betos } = await meet()
    const { conversationId } = await anas.say(beto.id, "Hola")
    await ok(ana.put(`/blocks/${beto.id}`))
    for (const [me, mine, other] of [
        [ana, anas, beto],
        [beto, betos, ana],
    ] as const) {
        expect(await mine.next("user:hidden")).toEqual({ userId: other.id })
        expect(await ok(me.get("/me/last-block"))).toEqual({
            lastBlockAt: server.clock.now().toISOString(),
        })
        expect((await ok(me.get("/conversations"))).items).toEqual([])
        expect(await ok(me.get("/conversations/unread"))).toEqual({ count: 0 })
        for (const path of [
            `with/${other.id}`,
            `with/${other.id}/messages`,
            `${conversationId}/messages`,
        ]) {
            expect((await me.get(`/conversations/${path}`)).status).toBe(404)
        }
        const clientId = randomUUID()
        mine.send("message:send", {
            clientId,
            toUserId: other.id,
            text: "¿Sigues?",
        })
        expect(await mine.next("error")).toMatchObject({
            clientId,
            code: "not_found",
        })
    }
    await ok(ana.delete(`/blocks/${beto.id}`))
    const history = await ok(
        beto.get(`/conversations/${conversationId}/messages`),
    )
    expect(texts(history.items)).toEqual(["Hola"])
})

test("a refused message names its cause and holds up no other", async () => {
    const { ana, beto, anas } = await meet()
    const refusals = [
        [{ text: "x".repeat(4001) }, "text"],
        [{ text: " \n " }, "text"],
        [{ text: 7 }, "text"],
        [{ text: "Yo", toUserId: ana.id }, "toUserId"],
        [{ text: "Hola", clientId: "1" }, "clientId"],
        [{ mediaUrl: await uploadImage(beto, "chat") }, "mediaUrl"],
        [{ mediaUrl: await uploadImage(ana, "avatar") }, "mediaUrl"],
    ] as const
    for (const [content, field] of refusals) {
        const data = { clientId: randomUUID(), toUserId: beto.id, ...content }
        anas.send("message:send", data)
        expect(await anas.next("error")).toMatchObject({
            clientId: data.clientId,
            status: 422,
            fields: { [field]: expect.any(String) },
        })
    }
    expect(await anas.say(beto.id, "ñ".repeat(4000))).toMatchObject({ seq: 1 })
})

test("an account starts only so many conversations in an hour", async () => {
    const ana = await createClient(server)
    const greet = ({ id }: { id: string }) =>
        sendMessage(server.context, ana.id, {
            clientId: randomUUID(),
            toUserId: id,
            text: "Hola",
        })
    const known = await createClient(server)
    await greet(known)
    for (let n = 1; n < NEW_CHATS_PER_HOUR; n++)
        await greet(await createClient(server))
    const stranger = await createClient(server)
    await expect(greet(stranger)).rejects.toThrow("too_many_chats")
    await expect(greet(known)).resolves.toBeNull()
    server.clock.advance(HOUR_MS)
    await expect(greet(stranger)).resolves.toBeNull()
    const first = await ok(ana.get("/conversations?limit=50"))
    const second = await ok(
        ana.get(`/conversations?limit=50&cursor=${first.nextCursor}`),
    )
    expect(first.items[0].peer.userId).toBe(stranger.id)
    expect(
        new Set([...first.items, ...second.items].map(({ id }) => id)).size,
    ).toBe(100)
})

describe("images", () => {
    test("are served by a short-lived address, and may be sent again safely", async () => {
        const { ana, beto, anas } = await meet()
        const mediaUrl = await uploadImage(ana, "chat")
        const sent = await anas.say(beto.id, { mediaUrl })
        anas.send("message:send", {
            clientId: sent.clientId,
            toUserId: beto.id,
            mediaUrl,
        })
        expect(await anas.next("message:new")).toEqual(sent)
        expect((await server.anonymous.get(sent.mediaUrl)).status).toBe(200)
        expect((await server.anonymous.get(mediaUrl)).status).toBe(404)
        server.clock.advance(HOUR_MS)
        expect((await server.anonymous.get(sent.mediaUrl)).status).toBe(404)
        const { items } = await ok(
            beto.get(`/conversations/${sent.conversationId}/messages`),
        )
        expect((await server.anonymous.get(items[0].mediaUrl)).status).toBe(200)
    })

    test("go with the conversation when either member's account is erased", async () => {
        server.clock.advance(100 * HOUR_MS)
        await server.sweep()
        const before = await storedKeys(server)
        const { ana, beto, anas, betos } = await meet()
        await anas.say(beto.id, { mediaUrl: await uploadImage(ana, "chat") })
        const { conversationId } = await betos.say(ana.id, {
            mediaUrl: await uploadImage(beto, "chat"),
        })
        await server.db.transaction((tx) =>
            server.context.hooks.run("accountErased", tx, { userId: ana.id }),
        )
        await server.sweep()
        expect(await storedKeys(server)).toEqual(before)
        expect(
            (await beto.get(`/conversations/${conversationId}/messages`))
                .status,
        ).toBe(404)
    })
})

test("with notifications off, a message arrives and its notice is silent", async () => {
    const { beto, anas, betos } = await meet()
    await updateUser(server.db, beto.id, { notificationsEnabled: false })
    await anas.say(beto.id, "Hola")
    expect(await betos.next("notification:new")).toMatchObject({
        isSilent: true,
    })
})
