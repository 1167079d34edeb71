import { scrubEvent } from "./scrubEvent"

type Sentry = typeof import("@sentry/react-native")

let sentry: Promise<Sentry | undefined> | undefined

/** Loads Sentry only when a DSN is set. The app never waits for it. */
export function startCrashReports(): void {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN
    if (!dsn) return
    sentry = import("@sentry/react-native")
        .then((library) => {
            library.init({
                dsn,
                sendDefaultPii: false,
                maxBreadcrumbs: 0,
                beforeSend: scrubEvent,
            })
            return library
        })
        .catch(() => undefined)
}

export function reportCrash(error: unknown, tag: string): void {
    void sentry
        ?.then((library) => library?.captureException(error, { tags: { tag } }))
        .catch(() => undefined)
}
