import { reportCrash } from "./crashReports"

/** Messages are fixed sentences. Never put what a person typed in one. */
interface Logger {
    warn(message: string, error?: unknown): void
    /** Also sent as a crash report. */
    error(message: string, error: unknown): void
}

export function createLogger(tag: string): Logger {
    function write(
        level: "warn" | "error",
        message: string,
        error: unknown,
    ): void {
        // An error may quote personal data, and a phone keeps its log.
        console[level](`[${tag}] ${message}`, __DEV__ ? error : "")
    }
    return {
        warn: (message, error) => write("warn", message, error),
        error(message, error) {
            write("error", message, error)
            reportCrash(error, tag)
        },
    }
}
