/** A length of time in its largest unit, written alike in both languages. */
export function formatWait(milliseconds: number): string {
    const minutes = Math.max(1, Math.floor(milliseconds / 60_000))
    if (minutes < 60) return `${minutes} min`
    const hours = Math.floor(minutes / 60)
    return hours < 48 ? `${hours} h` : `${Math.floor(hours / 24)} d`
}

export function formatWaitSince(instant: string): string {
    return formatWait(Date.now() - Date.parse(instant))
}
