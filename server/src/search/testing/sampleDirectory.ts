import { PROFESSIONS } from "@avalado/contract/profiles/professions"
import { searchQuery } from "@avalado/contract/search/schemas"
import { faker } from "@faker-js/faker/locale/es_MX"
import { inventProfessional } from "../../demo/invent"
import { Directory } from "../index/Directory"
import { search } from "../search"
import { verified } from "./fixtures"

// name, profession, specialty, city
const KNOWN_PEOPLE = `
    José Muñoz Ibarra, psicologo, Terapia de pareja, 09003
    Dra. Ximena Vázquez Ochoa, medico, Dermatología, 14039
    Lic. Gerardo Villaseñor Cházaro, abogado, Derecho penal, 19039
    María de la Luz Pérez-Gavilán, contador, Impuestos, 22014
    Yolanda Echeverría Baz, nutriologo, Diabetes, 31050
    Héctor Guerrero Zamora, arquitecto, Vivienda, 21114
    Nora Mérida Quiñones, dentista, Ortodoncia, 21114
    Citlalli Xicoténcatl Huerta, veterinario, Equinos, 29033
    Wendy O'Farrill Güemes, fisioterapeuta, Piso pélvico, 23005
    Ing. Joaquín Arriaga Cienfuegos, ingeniero_civil, Hidráulica, 26030`

const CITIES =
    "09003 09014 14039 14120 19039 19019 21114 22014 31050 23005 02004 11020 15106 24028 08037 30087 20067 26030 27004 16053"

/**
 * Fictional professionals, in memory: the demo's kind, every specialty in
 * twenty cities, and ten known people who rank low on their own merits.
 */
export function createSampleDirectory() {
    faker.seed(7)
    const invent = () => inventProfessional(faker, new Date("2027-01-01"))
    const crowd = Array.from({ length: 1500 }, invent)
    const everywhere = PROFESSIONS.flatMap(({ id, specialties }) =>
        specialties.flatMap(({ es }) =>
            CITIES.split(" ").map((city) => ({
                displayName: faker.helpers.arrayElement(crowd).displayName,
                profession: id,
                specialties: [es],
                city,
            })),
        ),
    )
    const known = KNOWN_PEOPLE.trim()
        .split("\n")
        .map((line) => {
            const [displayName, profession, specialty, city] = line
                .trim()
                .split(", ") as [string, string, string, string]
            return { displayName, profession, specialties: [specialty], city }
        })

    const directory = new Directory()
    for (const [slot, person] of [
        ...known,
        ...crowd,
        ...everywhere,
    ].entries()) {
        const isRanked = slot >= known.length
        directory.put(slot, {
            ...person,
            userId: String(slot),
            photoUrl: null,
            ratingAvg: faker.number.float({ min: 3, max: 5 }),
            ratingCount: isRanked ? faker.number.int(40) : 0,
            ...(isRanked && faker.datatype.boolean()
                ? verified()
                : { verifiedState: "unverified", badges: [] }),
        })
    }
    return (q: string, limit = 1) =>
        directory.postings.briefly(
            () =>
                search(
                    { directory, hiddenSlots: [] },
                    { ...searchQuery.parse({ q }), limit },
                    [],
                ).results,
        )
}
