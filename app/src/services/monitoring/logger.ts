import { reportCrash } from "./crashReports"

/** Messages are fixed sentences. Never put what a person typed in one. */
export interface Logger {
    debug(message: string): void
    warn(message: string, error?: unknown): void
    /** Also sent as a crash report. */
    error(message: string, error: unknown): void
}

export function createLogger(tag: string): Logger {
    return {
        debug(message) {
            if (__DEV__) console.debug(`[${tag}] ${message}`)
        },
        warn(message, error) {
            console.warn(`[${tag}] ${message}`, __DEV__ ? error : "")
        },
        error(message, error) {
            console.error(`[${tag}] ${message}`, error)
            reportCrash(error, tag)
        },
    }
}
