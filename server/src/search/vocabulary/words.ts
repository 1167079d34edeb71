import { foldText, withoutInvisibles } from "@avalado/contract/core/text"

function setOf(words: string): Set<string> {
    return new Set(words.trim().split(/\s+/))
}

/** They say nothing about whom to find. */
export const FILLERS = setOf(`
    a al con de del e el en la las lo los o para por que se sobre u un una y
    mi mis me su tu es como donde hay algun alguna alguien favor
    busco buscar buscando necesito necesita quiero quisiera ocupo requiero
    ayuda ayude ayudar hacer haga sacar tramitar tengo tiene duele duelen
    poner ponerme quitar quitarme revisar revision arreglar curar tratar
    contratar checar obtener conseguir tramite rapido express expres
    vea atienda problema problemas servicio servicios cita consulta dolor
    consultorio despacho asesor asesora asesoria economico economica experiencia
    cerca cercano cercana aqui zona centro linea online domicilio
    buen buena buenos buenas mejor mejores barato barata urgente confianza
    recomendado recomendada verificado verificada verificados verificadas
    especialista especialistas especializado especializada especialidad
    experto experta profesional profesionales profesionista profesionistas
    cedula numero num no materia
    an and at for i in my near need of the to who with find looking want
    best good specialist specialists license
`)

/** Abbreviated titles, each with the word that it stands for. */
export const TITLES = new Map(
    Object.entries({
        doctor: "dr dra drs doc",
        licenciado: "lic lcdo lcda licda ldo",
        arquitecto: "arq",
        ingeniero: "ing",
        contador: "cp cpc",
        psicologo: "psic",
        maestro: "mtro mtra prof profa",
        abogado: "abg",
        veterinario: "mvz",
        enfermero: "enf",
        nutriologo: "nut ln",
        senor: "sr sra srita mr mrs ms",
    }).flatMap(([word, short]) =>
        short.split(" ").map((title) => [title, word] as const),
    ),
)

/** Titles in full and vague nouns: they suggest a topic, but go with any other too. */
export const VAGUE_WORDS = setOf(`
    doctor doctora licenciado licenciada maestro maestra senor senora
    analisis calculo control cuidado cuidados diseno estudio estudios
    evaluacion examen manejo tratamiento tratamientos
`)

/** How common names are shortened. */
export const NAME_ABBREVIATIONS = new Map(
    Object.entries({
        ma: "maria",
        fco: "francisco",
        gpe: "guadalupe",
        fdez: "fernandez",
        glez: "gonzalez",
        gtz: "gutierrez",
        hdez: "hernandez",
        hdz: "hernandez",
        mtz: "martinez",
        rdz: "rodriguez",
    }),
)

// What tells a field from its practitioner, in Spanish and in English.
const DERIVED =
    /(?<=^.{4,})(?:ista|euta|ic[oa]|i[ao]|(?<!phys)ician|ist|ic|ie|y)s?$|(?<=^.{3,})(?:[aeo]s?|s)$/

const IRREGULAR_STEMS = new Map([
    ["cirujan", "cirug"],
    ["surgeon", "surger"],
    ["engineering", "engineer"],
])

/** One key for the masculine, feminine and plural, the field and its practitioner. */
export function stemOf(word: string): string {
    const stem = word.replace(/(?<=^.+[aei])ces$/, "z").replace(DERIVED, "")
    return IRREGULAR_STEMS.get(stem) ?? stem
}

/** A word as it was typed, and folded for comparing. */
export interface Word {
    typed: string
    folded: string
}

export function splitWords(text: string): Word[] {
    // "C.P." is the one title that is written as two words.
    const runs = withoutInvisibles(text)
        .normalize("NFKC")
        .replace(/\bc\.\s?p\b\.?/gi, "CP ")
        .match(/[\p{L}\p{N}\p{M}]+/gu)
    return (runs ?? [])
        .map((typed) => ({ typed, folded: foldText(typed) }))
        .filter(({ folded }) => folded !== "")
}

export function meaningfulWords(text: string): Word[] {
    return splitWords(text).filter(({ folded }) => !FILLERS.has(folded))
}

/** Also "maria" for "Ma.", and "perezgavilan" for "Pérez-Gavilán". */
export function nameWords(displayName: string): string[] {
    const words = foldText(displayName).split(" ")
    const compounds = displayName.match(/[^\s'’-]+(?:['’-][^\s'’-]+)+/g) ?? []
    return words
        .concat(
            words.map((word) => NAME_ABBREVIATIONS.get(word) ?? ""),
            compounds.map((each) => foldText(each).replaceAll(" ", "")),
        )
        .filter((word) => word !== "" && !TITLES.has(word))
}
