import * as z from "zod"
import { REQUIRED, refuse } from "../core/issues"
import type { Language, Localized } from "../core/language"
import { foldText } from "../core/text"
import { PROFESSION_ROWS } from "./professionRows"

export type ProfessionId = (typeof PROFESSION_ROWS)[number][0]

export interface Profession {
    /** The unaccented masculine name, with `_` between words. */
    id: ProfessionId
    masculine: string
    feminine: string
    en: string
    /** A profile stores the Spanish text. */
    specialties: Localized[]
}

function readSpecialty(pair: string): Localized {
    const [es, en] = pair.split("=") as [string, string]
    return { es, en }
}

export const PROFESSIONS: Profession[] = PROFESSION_ROWS.map(
    ([id, masculine, feminine, en, specialties]) => ({
        id,
        masculine,
        feminine,
        en,
        specialties: specialties.split(";").map(readSpecialty),
    }),
)

/** "Psicólogo/a", since an account holds no gender. */
function neutralName({ masculine, feminine }: Profession): string {
    const feminineWords = feminine.split(" ")
    return masculine
        .split(" ")
        .map((word, at) => (word === feminineWords[at] ? word : `${word}/a`))
        .join(" ")
}

const professionsByName = new Map(
    PROFESSIONS.flatMap((profession) =>
        [
            profession.id,
            profession.feminine,
            profession.en,
            neutralName(profession),
        ].map((name) => [foldText(name), profession] as const),
    ),
)

const specialtiesByName = new Map(
    PROFESSIONS.flatMap(({ specialties }) => specialties).flatMap((specialty) =>
        [specialty.es, specialty.en].map(
            (name) => [foldText(name), specialty] as const,
        ),
    ),
)

/** By its id or any of its names, whatever the case and accents. */
export function findProfession(text: string): Profession | undefined {
    return professionsByName.get(foldText(text))
}

/** By its Spanish or English name, whatever the case and accents. */
export function findSpecialty(text: string): Localized | undefined {
    return specialtiesByName.get(foldText(text))
}

export function professionLabel(id: string, language: Language): string {
    const profession = findProfession(id)
    if (!profession) return id
    return language === "es" ? neutralName(profession) : profession.en
}

/** A specialty outside our list is shown as it was written. */
export function specialtyLabel(text: string, language: Language): string {
    return findSpecialty(text)?.[language] ?? text
}

/** A profession that a caller sends. Responses use `z.string()`. */
export const professionInput = z
    .string()
    .max(80)
    .transform((text, context): ProfessionId => {
        if (text.trim() === "") return refuse(context, REQUIRED)
        return (
            findProfession(text)?.id ??
            refuse(context, {
                es: "Elige una profesión de la lista.",
                en: "Choose a profession from the list.",
            })
        )
    })
