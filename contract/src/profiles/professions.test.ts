import fc from "fast-check"
import { expect, test } from "vitest"
import { LANGUAGES } from "../core/language"
import { foldText } from "../core/text"
import {
    findProfession,
    findSpecialty,
    professionLabel,
    PROFESSIONS,
} from "./professions"
import { specialtyInput, tidySpecialties } from "./schemas"

test("every name of a profession leads back to it alone", () => {
    for (const profession of PROFESSIONS) {
        const { id, masculine, feminine } = profession
        expect(id).toBe(foldText(masculine).replaceAll(" ", "_"))
        const labels = LANGUAGES.map((language) =>
            professionLabel(id, language),
        )
        for (const name of [masculine, feminine.toUpperCase(), ...labels]) {
            expect(findProfession(name)).toBe(profession)
        }
    }
})

test("a Spanish label fits anyone", () => {
    const ids = ["psicologo", "dentista", "ingeniero_civil", "contador"]
    expect(ids.map((id) => professionLabel(id, "es"))).toEqual([
        "Psicólogo/a",
        "Dentista",
        "Ingeniero/a civil",
        "Contador/a",
    ])
})

const SPECIALTIES = PROFESSIONS.flatMap(({ specialties }) => specialties)

test("every listed specialty is valid and has one translation", () => {
    for (const specialty of SPECIALTIES) {
        expect(specialtyInput.parse(specialty.es)).toBe(specialty.es)
        expect(findSpecialty(specialty.es)).toEqual(specialty)
        expect(findSpecialty(specialty.en)).toEqual(specialty)
    }
})

test("other spellings of the same specialties add nothing", () => {
    const specialty = fc.oneof(
        fc.constantFrom(...SPECIALTIES.map(({ es }) => es)),
        fc.lorem({ maxCount: 2 }),
    )
    fc.assert(
        fc.property(fc.array(specialty), (texts) => {
            const respelled = texts.map((text) => foldText(text).toUpperCase())
            expect(tidySpecialties([...texts, ...respelled])).toEqual(
                tidySpecialties(texts),
            )
        }),
        { seed: 1 },
    )
})
