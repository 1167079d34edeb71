import type { ErrorEvent } from "@sentry/react-native"

const PERSONAL = [
    /[^\s@]+@[^\s@]+/g, // emails
    /eyJ[\w.-]+/g, // tokens
    /\b[A-Z]{4}\d{6}[A-Z\d]{8}\b/gi, // CURPs
    /\?\S+/g, // query strings
    /\+?\d[\d\s().-]{5,}\d/g, // phones, license numbers and dates
]

function scrubText(text: string | undefined): string | undefined {
    return (
        text &&
        PERSONAL.reduce(
            (rest, pattern) => rest.replace(pattern, "[removed]"),
            text,
        )
    )
}

/** Keeps the stack and the device model, and drops whatever could name a person. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
    return {
        ...event,
        user: undefined,
        request: undefined,
        breadcrumbs: undefined,
        extra: undefined,
        server_name: undefined,
        transaction: undefined,
        message: scrubText(event.message),
        contexts: {
            os: event.contexts?.os,
            device: { model: event.contexts?.device?.model },
        },
        exception: {
            values: event.exception?.values?.map((thrown) => ({
                ...thrown,
                value: scrubText(thrown.value),
            })),
        },
    }
}
