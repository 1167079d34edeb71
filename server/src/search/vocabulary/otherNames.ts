import { OTHER_PROFESSION_NAMES } from "@avalado/contract/profiles/otherProfessionNames"

/**
 * Names that mean exactly one profession (by id) or specialty (by its Spanish
 * name), beyond those in the profession list and what their endings give.
 * Model-written.
 */
// prettier-ignore
export const OTHER_NAMES: Record<string, string> = {
    ...OTHER_PROFESSION_NAMES,
    psicologo: `${OTHER_PROFESSION_NAMES.psicologo}, therapist`,

    "Medicina general": "médico general, doctor general, general practitioner, GP",
    "Medicina familiar": "médico familiar, médico de familia, doctor familiar, family doctor",
    "Medicina interna": "internista, médico internista",
    "Ginecología y obstetricia": "ginecología, obstetricia, obstetra, ginecobstetra, ginecoobstetra, gineco obstetra, gynecology, obstetrician, obgyn, ob gyn",
    "Oftalmología": "oculista",
    "Traumatología y ortopedia": "traumatología, ortopedia, orthopedic surgeon",
    "Otorrinolaringología": "otorrino, otolaryngology, ENT",
    "Cirugía general": "cirujano, surgeon",
    "Alergología": "alergista",
    "Anestesiología": "anestesista",
    "Medicina del deporte": "médico del deporte, médico deportivo, medicina deportiva, sports doctor",
    "Derecho familiar": "derecho de familia, abogado familiar, abogado de familia, family lawyer",
    "Derecho penal": "abogado penalista, criminal lawyer",
    "Derecho laboral": "derecho del trabajo, labor law, labor lawyer",
    "Derecho mercantil": "derecho comercial",
    "Derecho fiscal": "derecho tributario, tax lawyer, tax attorney",
    "Terapia cognitivo-conductual": "TCC, CBT",
    "Psicoanálisis": "psicoanalista, psychoanalyst",
    "Paisajismo": "paisajista, arquitectura del paisaje, landscape architect",
    "Auditoría": "auditor",
    "Odontología general": "dentista general, general dentist",
    "Ortodoncia": "ortodontista",
    "Endodoncia": "endodontista",
    "Periodoncia": "periodontista",
    "Odontopediatría": "dentista pediátrico, odontología pediátrica, pediatric dentist",
    "Implantología": "implantes dentales",
    "Estética dental": "odontología estética",
    "Farmacia": "farmacéutico",
    "Peritajes": "perito",
    "Grafoscopía": "grafólogo",
    "Interpretación": "intérprete, interpreter",
    "Cálculo estructural": "calculista, estructurista, ingeniero estructural, structural engineer",
    "Desarrollo de software": "programador, programación, desarrollador, developer, programmer",
}
