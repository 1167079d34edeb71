import { expect, test } from "vitest"
import {
    findMunicipality,
    findPlace,
    MUNICIPALITIES,
    nearbyMunicipalities,
    PLACES,
} from "./places"

test("the table has every municipality, state and metro area, each told apart", () => {
    const count = (kind: string) => PLACES.filter((p) => p.kind === kind).length
    expect([count("municipality"), count("state"), count("metro")]).toEqual([
        2478, 32, 92,
    ])
    expect(new Set(MUNICIPALITIES.map((m) => m.label)).size).toBe(2478)
    expect(MUNICIPALITIES.filter((m) => m.metroId)).toHaveLength(421)
})

test.each([
    ["23005", "Cancún, Q. Roo", "America/Cancun"],
    ["09003", "Coyoacán, CDMX", "America/Mexico_City"],
    ["02004", "Tijuana, B. C.", "America/Tijuana"],
    ["08037", "Ciudad Juárez, Chih.", "America/Ciudad_Juarez"],
    ["18020", "Bahía de Banderas, Nay.", "America/Bahia_Banderas"],
    ["05030", "Saltillo, Coah.", "America/Monterrey"],
    ["25019", "Eldorado, Sin.", "America/Mazatlan"],
])("%s is %s in %s", (id, label, timeZone) => {
    expect(findMunicipality(id)).toMatchObject({ label, timeZone })
})

test("wider places list their municipalities", () => {
    expect(findPlace("09")?.municipalityIds).toHaveLength(16)
    expect(findPlace("metro-monterrey")?.municipalityIds).toContain("19019")
    expect(findMunicipality("09")).toBeUndefined()
    expect(nearbyMunicipalities("23005")).toEqual(["23003", "23005"])
    expect(nearbyMunicipalities("01002")).toEqual(["01002"])
})
