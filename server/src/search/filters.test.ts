import { beforeAll, expect, test } from "vitest"
import { createClient, type Person } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { find, list, namesOf, verified } from "./testing/fixtures"

const MERIDA = "31050"
const KANASIN = "31041"
const PUEBLA = "21114"
const GUADALUPE = { nuevoLeon: "19026", zacatecas: "32017" }

const server = useServer()
let client: Person
beforeAll(async () => {
    client = await createClient(server)
    const dentist = (displayName: string, city: string) => ({
        displayName,
        city,
        profession: "dentista",
    })
    await list(server, [
        { ...dentist("Irma Pech", MERIDA), ...verified() },
        dentist("Saúl Canul", MERIDA),
        dentist("Nora Mérida", PUEBLA),
        dentist("Hugo Treviño", GUADALUPE.nuevoLeon),
        dentist("Olga Robles", GUADALUPE.zacatecas),
        dentist("Tito Uc", KANASIN),
        { ...dentist("Rosa Dzul", "31102"), ...verified() },
        { displayName: "Beto Nava", city: MERIDA },
    ])
})

test("text, city and verified combine, and both counts ignore the toggle", async () => {
    const query = { q: "dentista", city: MERIDA }
    const counts = { total: 2, verifiedTotal: 1 }
    expect(await find(client, query)).toMatchObject(counts)
    const only = await find(client, { ...query, verified: "true" })
    expect(only).toMatchObject(counts)
    expect(namesOf(only)).toEqual(["Irma Pech"])
    expect(only.items[0]).toMatchObject({
        ...verified(),
        cityName: "Mérida, Yuc.",
    })
})

test.each([
    ["metro-merida", 3],
    ["31", 4],
])("%s holds its municipalities", async (city, total) => {
    expect((await find(client, { q: "dentista", city })).total).toBe(total)
})

test.each([
    "dentista en Mérida",
    "en merida dentista",
    "dentistas en Mérida, Yucatán",
    "dentista cerca de merida",
    "dentist in merida",
    "dentista en meri",
    "dentsta en meirda",
])("%s replaces the city", async (q) => {
    const results = await find(client, { q, city: PUEBLA })
    expect(namesOf(results)).toEqual(["Irma Pech", "Saúl Canul"])
    expect(results.city?.id).toBe(MERIDA)
    expect(results.cityInText?.isApplied).toBe(true)
})

test("a city needs no «en» when nobody has it as a name", async () => {
    const results = await find(client, { q: "dentista puebla" })
    expect(namesOf(results)).toEqual(["Nora Mérida"])
    expect(results.cityInText?.otherWords).toBe("dentista")
})

test("a surname that is a city finds the person, and offers the city", async () => {
    for (const q of ["Mérida", "Nora Mérida", "dentista Mérida"]) {
        expect(namesOf(await find(client, { q }))).toEqual(["Nora Mérida"])
    }
    expect(
        (await find(client, { q: "dentista Mérida" })).cityInText,
    ).toMatchObject({
        isApplied: false,
        choices: expect.arrayContaining([
            expect.objectContaining({ id: MERIDA, count: 2 }),
        ]),
    })
})

test("a missing person's surname does not become a city", async () => {
    const results = await find(client, { q: "Hugo Guadalupe", city: MERIDA })
    expect(results.items).toEqual([])
    expect(results.city?.id).toBe(MERIDA)
})

test("an ambiguous city offers its choices, and prefers the chosen state", async () => {
    const q = "dentista en Guadalupe"
    const results = await find(client, { q })
    expect(results.city?.id).toBe(GUADALUPE.nuevoLeon)
    expect(results.cityInText?.choices[0]).toMatchObject({
        id: GUADALUPE.zacatecas,
        count: 1,
    })
    expect(namesOf(await find(client, { q, city: "32" }))).toEqual([
        "Olga Robles",
    ])
})

test.each(["dentista en el centro", "dentista en línea"])(
    "%s names no city",
    async (q) => {
        expect(await find(client, { q })).toMatchObject({
            city: null,
            total: 7,
        })
    },
)

test("nobody matches: the loosenings are offered with their counts, never applied", async () => {
    const query = { q: "dentista", city: KANASIN, verified: "true" }
    const { items, loosenings } = await find(client, query)
    expect(items).toEqual([])
    expect(
        loosenings.map((way) => [way.city?.id, way.verified, way.count]),
    ).toEqual([
        [KANASIN, false, 1],
        ["metro-merida", true, 1],
        ["31", true, 2],
    ])
})

test("both filters are loosened when one is not enough", async () => {
    const query = { q: "psicologo", city: KANASIN, verified: "true" }
    expect((await find(client, query)).loosenings).toMatchObject([
        { city: { id: "metro-merida" }, verified: false, count: 1 },
    ])
})

test("when a word is to blame, the others are offered", async () => {
    const query = { q: "dentista abierto domingos", city: MERIDA }
    const { items, loosenings } = await find(client, query)
    expect(items).toEqual([])
    expect(loosenings).toMatchObject([
        { q: "dentista", city: { id: MERIDA }, count: 2 },
    ])
})

test("the picker counts what choosing each place would show", async () => {
    const { items } = await ok(
        client.get("/search/places?q=merida&text=dentista"),
    )
    expect(items.slice(0, 3)).toMatchObject([
        { id: MERIDA, count: 2 },
        { id: "metro-merida", count: 3 },
        { id: "31", count: 4 },
    ])
    const only = await ok(client.get("/search/places?q=merida&verified=true"))
    expect(only.items[0].count).toBe(1)
})
