import type { Language } from "@avalado/contract/core/language"
import { isSameDay } from "date-fns/isSameDay"
import { parseISO } from "date-fns/parseISO"

const LOCALES: Record<Language, string> = { es: "es-MX", en: "en-US" }

const DATE_STYLES = {
    /** 8 feb 2027 */
    medium: { day: "numeric", month: "short", year: "numeric" },
    /** 8 de febrero de 2027 */
    long: { day: "numeric", month: "long", year: "numeric" },
    /** lunes, 8 de febrero */
    weekdayLong: { weekday: "long", day: "numeric", month: "long" },
    /** lun 8 de feb */
    weekdayShort: { weekday: "short", day: "numeric", month: "short" },
    /** 8 feb */
    dayMonth: { day: "numeric", month: "short" },
    /** febrero de 2027 */
    monthYear: { month: "long", year: "numeric" },
    /** lunes */
    weekday: { weekday: "long" },
    /** lun */
    weekdayAbbreviation: { weekday: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>

export type DateStyle = keyof typeof DATE_STYLES

export interface Format {
    /** A `YYYY-MM-DD` date as written, or an instant in the device's zone. */
    date(value: string, style?: DateStyle): string
    /** An `HH:mm` time as written, or an instant in the device's zone. */
    time(value: string): string
    dateTime(instant: string): string
    /** The time if it was today, otherwise the date. */
    recent(instant: string): string
    money(pesos: number): string
    number(value: number, decimals?: number): string
    duration(minutes: number): string
}

function pad(value: number): string {
    return String(value).padStart(2, "0")
}

/** The device's calendar date, as `YYYY-MM-DD`. */
export function toDateText(date: Date): string {
    return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`
}

export function capitalize(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1)
}

// parseISO reads a date without a time as local; `new Date` would read it as UTC.
export function createFormat(language: Language): Format {
    const locale = LOCALES[language]
    // By decimals. Making one costs far more than using it.
    const numbers: Intl.NumberFormat[] = []
    const format: Format = {
        date: (value, style = "medium") =>
            parseISO(value).toLocaleDateString(locale, DATE_STYLES[style]),
        time(value) {
            if (!value.includes("T")) return value.slice(0, 5)
            const instant = parseISO(value)
            return `${pad(instant.getHours())}:${pad(instant.getMinutes())}`
        },
        dateTime: (instant) =>
            `${format.date(instant)}, ${format.time(instant)}`,
        recent(instant) {
            const [then, now] = [parseISO(instant), new Date()]
            if (isSameDay(then, now)) return format.time(instant)
            return format.date(
                instant,
                then.getFullYear() === now.getFullYear()
                    ? "dayMonth"
                    : "medium",
            )
        },
        money: (pesos) =>
            pesos.toLocaleString(locale, {
                style: "currency",
                currency: "MXN",
                minimumFractionDigits: Number.isInteger(pesos) ? 0 : 2,
            }),
        number: (value, decimals = 0) =>
            (numbers[decimals] ??= new Intl.NumberFormat(locale, {
                minimumFractionDigits: decimals,
                maximumFractionDigits: decimals,
            })).format(value),
        duration(minutes) {
            const [hours, rest] = [Math.floor(minutes / 60), minutes % 60]
            if (hours === 0) return `${rest} min`
            return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`
        },
    }
    return format
}
