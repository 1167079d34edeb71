import { type Logger, pino } from "pino"
import { rootCauseOf } from "./database/failures"
import { Outage } from "./errors"
import type { Settings } from "./settings"

/** Messages can quote a query's values, so only the kind and the place are kept. */
function describeError(error: unknown): object {
    if (!(error instanceof Error)) return { type: typeof error }
    const { name, code, constraint } = rootCauseOf(error)
    const outage = error instanceof Outage ? error.message : undefined
    const frames = error.stack
        ?.slice(error.stack.indexOf(error.message) + error.message.length)
        .split("\n")
        .filter((line) => line.startsWith("    at "))
    return { type: name, code, constraint, outage, stack: frames?.join("\n") }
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
