import { commonErrors, type ErrorKind } from "@avalado/contract/core/errors"
import type { Localized } from "@avalado/contract/core/language"

/** A refusal that the caller may read. */
export class ApiError extends Error {
    constructor(
        readonly kind: ErrorKind,
        readonly fields?: Record<string, Localized>,
    ) {
        super(kind.code)
    }
}

/** A problem that stops a command, told to the operator in one line. */
export class OperatorError extends Error {}

/** The mail server, the SMS gateway or the file store failed. The caller gets a 503. */
export class Outage extends Error {}

export function invalidField(path: string, text: Localized): ApiError {
    return new ApiError(commonErrors.invalid_input, { [path]: text })
}

/** Missing and hidden things both answer 404. */
export function found<T>(value: T | null | undefined): T {
    if (value === null || value === undefined) {
        throw new ApiError(commonErrors.not_found)
    }
    return value
}
