import { OTHER_PROFESSION_NAMES } from "@avalado/contract/profiles/otherProfessionNames"
import {
    professionLabel,
    PROFESSIONS,
} from "@avalado/contract/profiles/professions"
import { matchProfessions } from "./matchProfessions"

const firstFor = (text: string) => matchProfessions(text)[0]?.id

const spanishPlural = (name: string) =>
    name.replace(/\S{3,}/g, (word) =>
        /s$/.test(word) ? word : word + (/[aeo]$/.test(word) ? "s" : "es"),
    )

test("every name of every profession leads with it, in any gender and number", () => {
    for (const { id, masculine, feminine, en } of PROFESSIONS) {
        const others = OTHER_PROFESSION_NAMES[id].split(", ")
        const names = [
            masculine,
            feminine.toUpperCase(),
            spanishPlural(masculine),
            spanishPlural(feminine),
            professionLabel(id, "es"),
            en,
            `${en.replace(/y$/, "ie")}s`,
            ...others,
            ...others.map((name) => name.replace(/o\b/g, "a")),
            ...others.map((name) => `Lic. en ${name}`),
        ]
        expect(names.map((name) => [name, firstFor(name)])).toEqual(
            names.map((name) => [name, id]),
        )
    }
})

test("every specialty offers its profession", () => {
    for (const profession of PROFESSIONS) {
        for (const { es } of profession.specialties) {
            expect(matchProfessions(es).slice(0, 3)).toContain(profession)
        }
    }
})

test.each([
    ["maestra", "profesor"],
    ["maestra de primaria", "profesor"],
    ["Maestra en Derecho", "abogado"],
    ["Dra. en Psicología", "psicologo"],
    ["médica veterinaria", "veterinario"],
    ["médico cirujano y partero", "medico"],
    ["ingeniero arquitecto", "arquitecto"],
    ["sicologa", "psicologo"],
    ["avogado", "abogado"],
    ["beterinario", "veterinario"],
    ["doctora", "medico"],
    ["Dra.", "medico"],
    ["cardióloga", "medico"],
    ["pediatra", "medico"],
    ["psiquiatra", "medico"],
    ["ortodoncista", "dentista"],
    ["ing civil", "ingeniero_civil"],
    ["nutri", "nutriologo"],
    ["arq", "arquitecto"],
    ["psi", "psicologo"],
    ["zzzz", undefined],
])("%s leads with %s", (text, id) => {
    expect(firstFor(text)).toBe(id)
})
