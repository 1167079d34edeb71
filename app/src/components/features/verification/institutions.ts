import { foldText } from "@avalado/contract/core/text"

// The larger universities, after the short names that people type. Any other name may be written.
const INSTITUTIONS = `UNAM: Universidad Nacional Autónoma de México
IPN Poli: Instituto Politécnico Nacional
UAM: Universidad Autónoma Metropolitana
UdeG UDG: Universidad de Guadalajara
UANL: Universidad Autónoma de Nuevo León
BUAP: Benemérita Universidad Autónoma de Puebla
ITESM Tec: Instituto Tecnológico y de Estudios Superiores de Monterrey
TecNM: Tecnológico Nacional de México
UIA Ibero: Universidad Iberoamericana
UV: Universidad Veracruzana
UAEMex: Universidad Autónoma del Estado de México
UVM: Universidad del Valle de México
UNITEC: Universidad Tecnológica de México
Anáhuac: Universidad Anáhuac
ULSA: Universidad La Salle
UP: Universidad Panamericana
ITAM: Instituto Tecnológico Autónomo de México
ITESO: Instituto Tecnológico y de Estudios Superiores de Occidente
UDLAP: Universidad de las Américas Puebla
UPAEP: Universidad Popular Autónoma del Estado de Puebla
UDEM: Universidad de Monterrey
UAG: Universidad Autónoma de Guadalajara
UPN: Universidad Pedagógica Nacional
ELD: Escuela Libre de Derecho
UAA: Universidad Autónoma de Aguascalientes
UABC: Universidad Autónoma de Baja California
UABCS: Universidad Autónoma de Baja California Sur
UACAM: Universidad Autónoma de Campeche
UNACH: Universidad Autónoma de Chiapas
UACH: Universidad Autónoma de Chihuahua
UACJ: Universidad Autónoma de Ciudad Juárez
UAdeC: Universidad Autónoma de Coahuila
UCOL: Universidad de Colima
UJED: Universidad Juárez del Estado de Durango
UG UGTO: Universidad de Guanajuato
UAGro: Universidad Autónoma de Guerrero
UAEH: Universidad Autónoma del Estado de Hidalgo
UMSNH: Universidad Michoacana de San Nicolás de Hidalgo
UAEM: Universidad Autónoma del Estado de Morelos
UAN: Universidad Autónoma de Nayarit
UABJO: Universidad Autónoma Benito Juárez de Oaxaca
UAQ: Universidad Autónoma de Querétaro
UQROO: Universidad Autónoma del Estado de Quintana Roo
UASLP: Universidad Autónoma de San Luis Potosí
UAS: Universidad Autónoma de Sinaloa
UNISON: Universidad de Sonora
UJAT: Universidad Juárez Autónoma de Tabasco
UAT: Universidad Autónoma de Tamaulipas
UATx: Universidad Autónoma de Tlaxcala
UADY: Universidad Autónoma de Yucatán
UAZ: Universidad Autónoma de Zacatecas`
    .split("\n")
    .map((line) => ({
        name: line.split(": ")[1]!,
        words: foldText(line).split(" "),
    }))

const MOST_SUGGESTIONS = 4

export function suggestInstitutions(text: string): string[] {
    const typed = foldText(text)
    if (typed.length < 2 || INSTITUTIONS.some(({ name }) => name === text))
        return []
    return INSTITUTIONS.filter(({ words }) =>
        typed
            .split(" ")
            .every((start) => words.some((word) => word.startsWith(start))),
    )
        .slice(0, MOST_SUGGESTIONS)
        .map(({ name }) => name)
}
