export interface StateNames {
    name: string
    short: string
    aliases: string[]
}

function state(name: string, short: string, ...aliases: string[]): StateNames {
    return { name, short, aliases }
}

/** In the order of their INEGI codes, from 01. */
export const STATE_NAMES: StateNames[] = [
    state("Aguascalientes", "Ags."),
    state("Baja California", "B. C.", "BC", "Baja California Norte"),
    state("Baja California Sur", "B. C. S.", "BCS"),
    state("Campeche", "Camp."),
    state("Coahuila", "Coah.", "Coahuila de Zaragoza"),
    state("Colima", "Col."),
    state("Chiapas", "Chis."),
    state("Chihuahua", "Chih."),
    state(
        "Ciudad de México",
        "CDMX",
        "DF",
        "D. F.",
        "Distrito Federal",
        "México DF",
        "Mexico City",
        "México",
    ),
    state("Durango", "Dgo."),
    state("Guanajuato", "Gto."),
    state("Guerrero", "Gro."),
    state("Hidalgo", "Hgo."),
    state("Jalisco", "Jal."),
    state("Estado de México", "Edomex", "Edo. Méx.", "Edo. de México"),
    state("Michoacán", "Mich.", "Michoacán de Ocampo"),
    state("Morelos", "Mor."),
    state("Nayarit", "Nay."),
    state("Nuevo León", "N. L.", "NL"),
    state("Oaxaca", "Oax."),
    state("Puebla", "Pue."),
    state("Querétaro", "Qro."),
    state("Quintana Roo", "Q. Roo", "QRoo"),
    state("San Luis Potosí", "S. L. P.", "SLP"),
    state("Sinaloa", "Sin."),
    state("Sonora", "Son."),
    state("Tabasco", "Tab."),
    state("Tamaulipas", "Tamps."),
    state("Tlaxcala", "Tlax."),
    state("Veracruz", "Ver."),
    state("Yucatán", "Yuc."),
    state("Zacatecas", "Zac."),
]
