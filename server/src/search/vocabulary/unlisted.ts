import { stemOf } from "./words"

// Model-written.
const STEMS = new Set(
    `algologo andrologo angiologo antropologo arqueologo bariatra citologo
    coloproctologo cosmetologo cosmiatra enologo epidemiologo etologo filologo
    fisiatra fisiologo flebologo foniatra fotografo genetista geografo geologo
    hematologo hepatologo homeopata infectologo inmunologo mastologo micologo
    neonatologo osteopata otologo patologo politologo proctologo reflexologo
    retinologo sexologo sociologo teologo toxicologo tricologo virologo zoologo`
        .split(/\s+/)
        .map(stemOf),
)

/** A real field outside our list. "Hematólogo" is no typo for "dermatólogo". */
export function isUnlistedField(stem: string): boolean {
    return STEMS.has(stem)
}
