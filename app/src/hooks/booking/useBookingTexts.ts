import type { Appointment } from "@avalado/contract/booking/appointments"
import type { Slot } from "@avalado/contract/booking/availability"
import {
    FORMAT_NAMES,
    type ServiceTerms,
} from "@avalado/contract/booking/services"
import { hasLapsed } from "@avalado/contract/booking/states"
import { nameZone } from "@avalado/contract/booking/zones"
import { useTranslation } from "react-i18next"
import { useFormat } from "../useFormat"
import { useLanguage } from "../useLanguage"

export interface BookingTexts {
    price(pesos: number): string
    /** "1 h · En línea" */
    terms(terms: ServiceTerms): string
    /** The slot's zone, only when the phone's clock would read another time. */
    zone(slot: Slot): string | undefined
    /** "09:00–10:00", with the zone where it differs. */
    hours(slot: Slot): string
    /** "lun 8 de feb, 09:00–10:00" */
    when(slot: Slot, separator?: string): string
    state(appointment: Appointment): string
}

export function otherSideOf(appointment: Appointment): {
    id: string
    name: string
} {
    return appointment.side === "client"
        ? { id: appointment.professionalId, name: appointment.professionalName }
        : { id: appointment.clientId, name: appointment.clientName }
}

/** Times are the server's local ones, so the phone's zone data never moves them. */
export function useBookingTexts(): BookingTexts {
    const { t } = useTranslation("booking")
    const format = useFormat()
    const language = useLanguage()
    const texts: BookingTexts = {
        price: (pesos) =>
            pesos === 0 ? t("services.free") : format.money(pesos),
        terms: (terms) =>
            `${format.duration(terms.durationMin)} · ${FORMAT_NAMES[terms.format][language]}`,
        zone: ({ startAt, utcOffsetMin, timeZone }) =>
            -new Date(startAt).getTimezoneOffset() === utcOffsetMin
                ? undefined
                : nameZone(timeZone, language),
        hours(slot) {
            const zone = texts.zone(slot)
            const hours = `${slot.localTime}–${slot.localEndTime}`
            return zone ? `${hours} (${zone})` : hours
        },
        when(slot, separator = ", ") {
            const year = slot.localDate.slice(0, 4)
            const isThisYear = Number(year) === new Date().getFullYear()
            const date = format.date(slot.localDate, "weekdayShort")
            return `${date}${isThisYear ? "" : ` ${year}`}${separator}${texts.hours(slot)}`
        },
        state: (appointment) =>
            t(
                `states.${hasLapsed(appointment) ? "lapsed" : appointment.state}`,
            ),
    }
    return texts
}
