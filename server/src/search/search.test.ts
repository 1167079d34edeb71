import { eq } from "drizzle-orm"
import { beforeAll, beforeEach, describe, expect, test } from "vitest"
import { profiles } from "../profiles/tables"
import { createClient, type Person } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { searchSlots } from "./tables"
import { find, findPages, list, namesOf, verified } from "./testing/fixtures"

const server = useServer()
let client: Person
beforeAll(async () => {
    client = await createClient(server)
})
beforeEach(() => server.db.delete(profiles).then(() => {}))

const names = async (q: string, more = {}) =>
    namesOf(await find(client, { q, ...more }))
const doctor = (displayName: string, specialty: string) => ({
    displayName,
    profession: "medico",
    specialties: [specialty],
})

describe("text", () => {
    test.each([
        "jose munoz",
        "PSICOLOGO",
        "Mun\u0303oz",
        "muñoz, josé",
        "Dr. José Mu",
        "Lic José-Muñoz",
        "J. Muñoz",
        "busco un psicólogo 🙂",
    ])("%s finds José Muñoz, shown as written", async (q) => {
        await list(server, [
            { displayName: "José Muñoz" },
            { displayName: "Rita Solís", profession: "abogado" },
        ])
        expect(await names(q)).toEqual(["José Muñoz"])
    })

    test("sound-alikes stand below any exact match, and say so", async () => {
        await list(server, [
            { displayName: "Ana Vázquez", ...verified() },
            { displayName: "Luis Basquez" },
            { displayName: "Eva Hernández" },
        ])
        expect(await names("basquez")).toEqual(["Luis Basquez", "Ana Vázquez"])
        expect((await find(client, { q: "basquez" })).searchedFor).toBeNull()
        const corrected = await find(client, { q: "sicologa ernandez" })
        expect(namesOf(corrected)).toEqual(["Eva Hernández"])
        expect(corrected.searchedFor).toBe("psicóloga Hernández")
    })

    test("a name that exists is taken for a typo only when it finds nobody", async () => {
        await list(server, [
            { displayName: "Maira Solís" },
            { displayName: "María Trejo" },
        ])
        expect(await names("maira")).toEqual(["Maira Solís"])
        expect(await names("maira trejo")).toEqual(["María Trejo"])
    })

    test.each(["abogada", "abogados", "Lic. abogado", "lawyer"])(
        "%s finds all lawyers",
        async (q) => {
            await list(server, [
                { displayName: "Uno", profession: "abogado" },
                { displayName: "Dos", profession: "abogado" },
                { displayName: "Tres" },
            ])
            expect(await names(q)).toEqual(["Uno", "Dos"])
        },
    )

    test.each(["cardiólogo", "cardiologia", "doctor del corazón"])(
        "%s finds cardiology",
        async (q) => {
            await list(server, [
                doctor("Uno", "Radiología"),
                doctor("Dos", "Cardiología"),
            ])
            expect(await names(q)).toEqual(["Dos"])
        },
    )

    test("urologo is not Neurología, even when there is no urologist", async () => {
        await list(server, [doctor("Uno", "Neurología")])
        expect(await names("urologo")).toEqual([])
        await list(server, [doctor("Dos", "Urología")])
        expect(await names("urologo")).toEqual(["Dos"])
    })

    test("a specialty outside the list is found by its words", async () => {
        await list(server, [
            doctor("Uno", "Hematología pediátrica"),
            doctor("Dos", "Pediatra"),
        ])
        expect(await names("hematólogo")).toEqual(["Uno"])
        expect(await names("ematologia")).toEqual(["Uno"])
        expect(await names("pediatría")).toEqual(["Dos", "Uno"])
    })

    test.each([
        ["1234567", "Uno"],
        ["cédula 01 234.567", "Uno"],
        ["aecem 12345", "Dos"],
        ["A-4455", "Tres"],
    ])("the license %s finds its holder", async (q, holder) => {
        await list(server, [
            { displayName: "Uno", ...verified({ licenseNumber: "1234567" }) },
            {
                displayName: "Dos",
                ...verified({ licenseNumber: "AECEM-12345" }),
            },
            { displayName: "Tres", ...verified({ licenseNumber: "A4455" }) },
        ])
        expect(await names(q)).toEqual([holder])
        expect(await names("1234568")).toEqual([])
    })

    test.each([
        "%",
        "_",
        ".*",
        "\\",
        "🦷",
        "\0",
        "'; drop table users; --",
        "constructor __proto__",
    ])("%j is just text", async (q) => {
        await list(server, [{ displayName: "Ana Ruiz" }])
        expect(await names(q)).toEqual([])
    })

    test("a query may have 200 characters, and no more", async () => {
        await list(server, [{ displayName: "Mario Mora" }])
        expect(await names("m ".repeat(100))).toEqual(["Mario Mora"])
        const tooLong = await client.get(`/search?q=${"m".repeat(201)}`)
        expect(tooLong.status).toBe(422)
        expect(tooLong.body.fields).toHaveProperty("q")
    })
})

describe("order", () => {
    test("a backed specialty, then verified, then the weighted rating", async () => {
        const rated = (
            name: string,
            ratingAvg: number,
            ratingCount: number,
        ) => ({
            ...doctor(name, "Cardiología"),
            ratingAvg,
            ratingCount,
        })
        await list(server, [
            rated("Unverified", 5, 90),
            { ...rated("One review", 5, 1), ...verified() },
            { ...rated("Many reviews", 4.8, 60), ...verified() },
            {
                ...rated("Backed", 4, 3),
                ...verified({ specialty: "Cardiología" }),
            },
        ])
        const { items } = await find(client, { q: "cardióloga" })
        expect(
            items.map((card) => [
                card.displayName,
                card.matchedSpecialty?.isBacked,
            ]),
        ).toEqual([
            ["Backed", true],
            ["Many reviews", false],
            ["One review", false],
            ["Unverified", false],
        ])
        expect(await names("cardióloga", { sort: "rating" })).toEqual([
            "Unverified",
            "One review",
            "Many reviews",
            "Backed",
        ])
    })

    test("45 equal profiles come as 20, 20 and 5, each once", async () => {
        const ids = await list(
            server,
            Array(45).fill({ displayName: "Ana Ruiz" }),
        )
        const pages = await findPages(client, { q: "ana" })
        expect(pages.map((page) => page.items.length)).toEqual([20, 20, 5])
        expect(pages.flatMap((p) => p.items.map((c) => c.userId))).toEqual(ids)
    })

    test("a page neither repeats nor skips when people come and go", async () => {
        const ids = await list(
            server,
            Array(4).fill({ displayName: "Ana Ruiz" }),
        )
        const first = await find(client, { limit: "2" })
        await server.db.delete(profiles).where(eq(profiles.userId, ids[1]!))
        const [newcomer] = await list(server, [
            { displayName: "Eva Nueva", ...verified() },
        ])
        const second = await find(client, { cursor: first.nextCursor! })
        expect(second.items.map((card) => card.userId)).toEqual([
            newcomer,
            ...ids.slice(2),
        ])
    })
})

test.each([
    "city=99999",
    "cursor=xyz",
    "verified=perhaps",
    "limit=51",
    "q=a&q=b",
])("%s is refused by its name", async (query) => {
    const { status, body } = await client.get(`/search?${query}`)
    expect(status).toBe(422)
    expect(Object.keys(body.fields)).toEqual([query.split("=")[0]])
})

test("empty filters are no filters", async () => {
    await list(server, [{ displayName: "Ana Ruiz" }])
    expect((await ok(client.get("/search?q=&city=&verified="))).total).toBe(1)
})

test("an erased profile leaves no id behind", async () => {
    const [userId] = await list(server, [{ displayName: "Ana Ruiz" }])
    await server.db.transaction((tx) =>
        server.context.hooks.run("accountErased", tx, { userId: userId! }),
    )
    expect(await names("ana")).toEqual([])
    expect(
        await server.db.$count(searchSlots, eq(searchSlots.userId, userId!)),
    ).toBe(0)
})
