import { type Logger, pino } from "pino"
import { nameOfOutage, rootCauseOf } from "./database/failures"
import type { Settings } from "./settings"

/** Messages can quote a query's values, so only the kind and the place are kept. */
function describeError(error: unknown): object {
    if (!(error instanceof Error)) return { type: typeof error }
    const { name, code, constraint } = rootCauseOf(error)
    const outage = nameOfOutage(error)
    // Every request fails alike then, and their stacks would flood the log.
    if (outage) return { type: name, code, outage }
    const frames = error.stack
        ?.slice(error.stack.indexOf(error.message) + error.message.length)
        .split("\n")
        .filter((line) => line.startsWith("    at "))
    return { type: name, code, constraint, stack: frames?.join("\n") }
}

export function createLog(settings: Settings): Logger {
    return pino({
        level: settings.LOG_LEVEL,
        serializers: { err: describeError },
        hooks: {
            // Given no message, pino would print the error's own.
            logMethod(args, write) {
                const [first, message] = args
                const isBareError =
                    message === undefined &&
                    (first instanceof Error || "err" in Object(first))
                write.apply(this, isBareError ? [first, "failed"] : args)
            },
        },
    })
}
