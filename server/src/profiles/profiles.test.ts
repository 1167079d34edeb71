import { eq } from "drizzle-orm"
import { describe, expect, test } from "vitest"
import { updateUser } from "../accounts/users"
import { storedKeys, uploadImage } from "../testing/media"
import {
    createClient,
    createProfessional,
    createStaff,
} from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { profiles } from "./tables"

const server = useServer()

const DEGREE = { degree: "Médico Cirujano", institution: "UADY", year: 2009 }
const PROFILE = {
    displayName: "Dra. Inés Muñoz",
    profession: "medico",
    specialties: ["Cardiología"],
    city: "23005",
    bio: "Consulta de lunes a viernes.",
    training: [DEGREE],
}

describe("saving a profile", () => {
    test("makes a client an unverified, unlisted professional", async () => {
        const person = await createClient(server)
        const forged = {
            verifiedState: "verified",
            publicWebListed: true,
            ratingAvg: 5,
        }
        const saved = await ok(
            person.put("/me/profile", { ...PROFILE, ...forged }),
        )
        expect(saved).toEqual({
            ...PROFILE,
            userId: person.id,
            cityName: "Cancún, Q. Roo",
            timeZone: "America/Cancun",
            photoUrl: null,
            verifiedState: "unverified",
            badges: [],
            ratingAvg: 0,
            ratingCount: 0,
            slug: expect.stringMatching(/^dra-ines-munoz-[0-9a-f]{8}$/),
            publicWebListed: false,
            publicUrl: null,
            shareUrl: `${server.url}/app/pro/${person.id}`,
        })
        expect(await ok(person.get("/me/profile"))).toEqual(saved)
        expect(await ok(person.get("/me"))).toMatchObject({
            role: "professional",
            displayName: "Dra. Inés Muñoz",
        })
    })

    test("leaves staff as staff", async () => {
        const staff = await createStaff(server)
        await ok(staff.put("/me/profile", PROFILE))
        expect(await ok(staff.get("/me"))).toMatchObject({
            role: "staff",
            isProfessional: true,
        })
    })

    test("takes input as people type it", async () => {
        const person = await createClient(server)
        const saved = await ok(
            person.put("/me/profile", {
                ...PROFILE,
                displayName: "  Dra.  Ine\u0301s Muñoz ",
                profession: " MÉDICA ",
                specialties: ["cardiologia ", "Cardiology", "Buceo", "buceo"],
                training: [{ ...DEGREE, year: " 2009" }],
            }),
        )
        expect(saved).toMatchObject({
            ...PROFILE,
            specialties: ["Cardiología", "Buceo"],
        })
    })

    test.each([
        ["displayName", { displayName: "123" }],
        ["profession", { profession: "astronauta" }],
        ["specialties", { specialties: ["a1", "a2", "a3", "a4", "a5", "a6"] }],
        ["city", { city: "metro-monterrey" }],
        ["city", { city: "09" }],
        ["bio", { bio: "a".repeat(601) }],
        ["training.1.year", { training: [DEGREE, { ...DEGREE, year: 2099 }] }],
        ["training.0.year", { training: [{ ...DEGREE, year: "09" }] }],
        ["photoUrl", { photoUrl: "https://example.test/me.jpg" }],
    ])("refuses a bad %s and changes nothing", async (field, change) => {
        const person = await createClient(server)
        const { status, body } = await person.put("/me/profile", {
            ...PROFILE,
            ...change,
        })
        expect([status, Object.keys(body.fields)]).toEqual([422, [field]])
        expect(await ok(person.get("/me"))).toMatchObject({
            role: "client",
            displayName: "Carla Cliente",
        })
    })

    test("keeps one slug through a double tap and a new name", async () => {
        const person = await createClient(server)
        const save = (displayName: string) =>
            ok(person.put("/me/profile", { ...PROFILE, displayName }))
        const saved = [
            ...(await Promise.all([save("王芳"), save("王芳")])),
            await save("Inés Paz"),
        ]
        expect(saved[0].slug).toMatch(/^perfil-/)
        expect(new Set(saved.map(({ slug }) => slug)).size).toBe(1)
    })
})

test("a photo stays until it is replaced or removed, and must be one's own", async () => {
    const [person, other] = [
        await createClient(server),
        await createClient(server),
    ]
    const save = (photoUrl?: string | null) =>
        person.put("/me/profile", { ...PROFILE, photoUrl })
    const statusOf = async (url: string) =>
        (await server.anonymous.get(url)).status
    const first = await uploadImage(person, "avatar")
    await ok(save(first))
    expect((await ok(save(first))).photoUrl).toBe(first)
    expect((await ok(save())).photoUrl).toBe(first)

    expect((await save(await uploadImage(other, "avatar"))).status).toBe(422)
    expect((await save(await uploadImage(person, "chat"))).status).toBe(422)
    expect(await statusOf(first)).toBe(200)

    const second = await uploadImage(person, "avatar")
    await ok(save(second))
    expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200])
    expect((await ok(save(null))).photoUrl).toBeNull()
    expect(await statusOf(second)).toBe(404)
})

test("a hidden profile answers like a missing one", async () => {
    const viewer = await createClient(server)
    const [blocked, blocking, suspended] = await Promise.all(
        [1, 2, 3].map(() => createProfessional(server)),
    )
    await ok(viewer.get(`/professionals/${blocked!.id}`))
    await ok(viewer.put(`/blocks/${blocked!.id}`))
    await ok(blocking!.put(`/blocks/${viewer.id}`))
    await updateUser(server.db, suspended!.id, { status: "suspended" })
    const missing = await viewer.get(`/professionals/${crypto.randomUUID()}`)
    for (const id of [
        blocked!.id,
        blocking!.id,
        suspended!.id,
        viewer.id,
        "x",
    ]) {
        expect(await viewer.get(`/professionals/${id}`)).toMatchObject({
            status: 404,
            body: missing.body,
        })
    }
})

test("only a professional has a listing", async () => {
    const client = await createClient(server)
    expect(
        (await client.put("/me/listing", { publicWebListed: true })).status,
    ).toBe(403)
})

test("views are announced, other than one's own, and a failed count hides nothing", async () => {
    const professional = await createProfessional(server, {
        slug: "vista",
        verifiedState: "verified",
        publicWebListed: true,
    })
    const client = await createClient(server)
    const viewers: (string | null)[] = []
    server.context.hooks.add({
        async profileViewed(_, { professionalId, viewerId }) {
            if (professionalId !== professional.id) return
            viewers.push(viewerId)
            throw new Error("statistics are down")
        },
    })
    await ok(professional.get(`/professionals/${professional.id}`))
    await ok(client.get(`/professionals/${professional.id}`))
    await ok(server.anonymous.get("/p/vista"))
    await ok(server.anonymous.send("HEAD", "/p/vista"))
    expect(viewers).toEqual([client.id, null])
})

test("erasing an account removes its profile and its photo", async () => {
    const person = await createClient(server)
    const before = await storedKeys(server)
    const photoUrl = await uploadImage(person, "avatar")
    await ok(person.put("/me/profile", { ...PROFILE, photoUrl }))
    await server.db.transaction((tx) =>
        server.context.hooks.run("accountErased", tx, { userId: person.id }),
    )
    expect(
        await server.db.$count(profiles, eq(profiles.userId, person.id)),
    ).toBe(0)
    expect(await storedKeys(server)).toEqual(before)
})
