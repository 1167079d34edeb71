import { parseISO } from "date-fns/parseISO"
import { nameZone } from "../booking/zones"
import type { Language, Localized } from "../core/language"
import type { Notice, NoticeKind } from "./schemas"

export type NoticeSubject = "appointment" | "credential" | "message"

export function subjectOf(kind: NoticeKind): NoticeSubject {
    return kind.split("_")[0] as NoticeSubject
}

const TITLES: Record<NoticeKind, Localized> = {
    appointment_requested: {
        es: "Nueva solicitud de cita",
        en: "New appointment request",
    },
    appointment_confirmed: {
        es: "Cita confirmada",
        en: "Appointment confirmed",
    },
    appointment_declined: { es: "Cita rechazada", en: "Appointment declined" },
    appointment_cancelled: {
        es: "Cita cancelada",
        en: "Appointment cancelled",
    },
    appointment_expired: { es: "Solicitud vencida", en: "Request expired" },
    credential_approved: {
        es: "Credencial aprobada",
        en: "Credential approved",
    },
    credential_rejected: {
        es: "Credencial rechazada",
        en: "Credential rejected",
    },
    credential_revoked: { es: "Credencial revocada", en: "Credential revoked" },
    message: { es: "Mensaje nuevo", en: "New message" },
}

function bodiesNaming(name: string): Record<NoticeKind, Localized> {
    return {
        appointment_requested: {
            es: `${name} te pidió una cita.`,
            en: `${name} asked you for an appointment.`,
        },
        appointment_confirmed: {
            es: `${name} confirmó tu cita.`,
            en: `${name} confirmed your appointment.`,
        },
        appointment_declined: {
            es: `${name} no podrá atenderte en ese horario.`,
            en: `${name} cannot see you at that time.`,
        },
        appointment_cancelled: name
            ? {
                  es: `Tu cita con ${name} se canceló.`,
                  en: `Your appointment with ${name} was cancelled.`,
              }
            : {
                  es: "Una de tus citas se canceló.",
                  en: "One of your appointments was cancelled.",
              },
        appointment_expired: {
            es: "La solicitud de cita no tuvo respuesta a tiempo y se canceló.",
            en: "The appointment request was not answered in time and was cancelled.",
        },
        credential_approved: {
            es: "Revisamos tu credencial y su insignia ya aparece en tu perfil.",
            en: "We checked your credential, and its badge is now on your profile.",
        },
        credential_rejected: {
            es: "No pudimos aprobar tu credencial. Consulta el motivo y envíala de nuevo.",
            en: "We could not approve your credential. See why and send it again.",
        },
        credential_revoked: {
            es: "Retiramos una insignia de tu perfil. Consulta el motivo.",
            en: "We removed a badge from your profile. See why.",
        },
        message: { es: `${name} te escribió.`, en: `${name} wrote to you.` },
    }
}

/** "Lunes, 8 de febrero, 09:00, hora de CDMX." A mail cannot know its reader's zone. */
function describeStart(
    { localDate, localTime, timeZone }: NonNullable<Notice["appointment"]>,
    language: Language,
): string {
    const day = parseISO(localDate).toLocaleDateString(language, {
        weekday: "long",
        day: "numeric",
        month: "long",
    })
    return `${day.charAt(0).toUpperCase()}${day.slice(1)}, ${localTime}, ${nameZone(timeZone, language)}.`
}

/** The same words in the inbox, on the lock screen and in mail. */
export function describeNotice(
    {
        kind,
        actorName,
        appointment,
    }: Pick<Notice, "kind" | "actorName" | "appointment">,
    language: Language,
): { title: string; body: string } {
    const body = bodiesNaming(actorName ?? "")[kind][language]
    return {
        title: TITLES[kind][language],
        body: appointment
            ? `${body} ${describeStart(appointment, language)}`
            : body,
    }
}
