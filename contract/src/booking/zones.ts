import type { Language } from "../core/language"

// The zones whose id does not spell their city.
const ZONE_CITIES: Record<string, string> = {
    "America/Bahia_Banderas": "Bahía de Banderas",
    "America/Cancun": "Cancún",
    "America/Ciudad_Juarez": "Ciudad Juárez",
    "America/Mazatlan": "Mazatlán",
    "America/Merida": "Mérida",
    "America/Mexico_City": "CDMX",
}

/** "hora de Tijuana" or "Tijuana time". */
export function nameZone(timeZone: string, language: Language): string {
    const city = ZONE_CITIES[timeZone] ?? timeZone.replace("America/", "")
    return language === "es" ? `hora de ${city}` : `${city} time`
}
