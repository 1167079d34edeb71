import { beforeAll, expect, test } from "vitest"
import { createClient, type Person } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { placesNamed } from "./matching"
import { MUNICIPALITIES } from "./places"
import { foldText } from "@avalado/contract/core/text"

const server = useServer()
let client: Person
beforeAll(async () => {
    client = await createClient(server)
})

async function idsFor(query: Record<string, string>) {
    const page = await ok(client.get(`/places?${new URLSearchParams(query)}`))
    return page.items.map((place: { id: string }) => place.id)
}

test.each([
    ["Mérida", "31050"],
    ["  MERIDA ", "31050"],
    ["meirda", "31050"],
    ["merida, yuc.", "31050"],
    ["CDMX", "09"],
    ["d.f.", "09"],
    ["ciudad de mex", "09"],
    ["Mexico City", "09"],
    ["edomex", "15"],
    ["cancun", "23005"],
    ["kankun", "23005"],
    ["Gdl", "14039"],
    ["guadalajra", "14039"],
    ["mty", "19039"],
    ["monterey", "19039"],
    ["cd juarez", "08037"],
    ["jalapa", "30087"],
    ["oajaca", "20067"],
    ["potosi", "24028"],
    ["guadalupe zacatecas", "32017"],
    ["guadalupe n.l.", "19026"],
    ["benito juarez cdmx", "09014"],
    ["puebla", "21114"],
    ["sinaloa", "25"],
    ["nuevo leon", "19"],
    ["la paz", "03003"],
    ["pto vallarta", "14067"],
    ["valle de mexico", "metro-ciudad-de-mexico"],
])("%s leads with %s", async (q, id) => {
    expect((await idsFor({ q }))[0]).toBe(id)
})

test("every municipality is found by its everyday and its official name", () => {
    const lost = MUNICIPALITIES.filter((place) =>
        [place.name, place.officialName].some(
            (name) => !placesNamed(foldText(name).split(" ")).includes(place),
        ),
    )
    expect(lost).toEqual([])
})

test("a city comes with its metro area and its state", async () => {
    expect((await idsFor({ q: "zapopan" })).slice(0, 3)).toEqual([
        "14120",
        "metro-guadalajara",
        "14",
    ])
})

test("an alias that is another place's name offers both", async () => {
    expect(await idsFor({ q: "Jalapa" })).toEqual(
        expect.arrayContaining(["30087", "27009"]),
    )
})

test("recent places come first, then big ones", async () => {
    const ids = await idsFor({ recent: "31102,nonsense" })
    expect(ids.slice(0, 2)).toEqual(["31102", "09"])
    expect(ids).toContain("14039")
})

test("a profile's picker turns Mexico City into its boroughs", async () => {
    const ids = await idsFor({ q: "cdmx", kind: "municipality" })
    expect(ids.filter((id: string) => /^09\d{3}$/.test(id))).toHaveLength(16)
    expect(ids).not.toContain("09")
})

test("odd text finds nothing, and an unknown id is missing", async () => {
    expect(await idsFor({ q: "%_*" })).toEqual([])
    expect((await client.get("/places/99999")).status).toBe(404)
    expect((await client.get(`/places?q=${"a".repeat(201)}`)).status).toBe(422)
})
