import {
    commonErrors,
    type ErrorBody,
    type ErrorKind,
} from "@avalado/contract/core/errors"
import { localizeFields } from "@avalado/contract/core/issues"
import type { Language } from "@avalado/contract/core/language"
import type { FastifyReply, FastifyRequest } from "fastify"
import { isOutage } from "../database/failures"
import { ApiError } from "../errors"
import { languageOf } from "./language"

function kindOf(error: Error & { statusCode?: number }): ErrorKind {
    if (error instanceof ApiError) return error.kind
    const status = error.statusCode ?? 500
    if (status >= 500) {
        return isOutage(error)
            ? commonErrors.unavailable
            : commonErrors.internal
    }
    const kinds = Object.values(commonErrors)
    return (
        kinds.find((kind) => kind.status === status) ?? commonErrors.bad_request
    )
}

/** The one error format, for routes and sockets alike. */
export function describeFailure(
    error: Error,
    language: Language,
): { status: number; body: ErrorBody } {
    const kind = kindOf(error)
    const body: ErrorBody = { code: kind.code, message: kind[language] }
    if (error instanceof ApiError && error.fields) {
        body.fields = localizeFields(error.fields, language)
    }
    return { status: kind.status, body }
}

export function replyWithError(
    error: Error,
    request: FastifyRequest,
    reply: FastifyReply,
): void {
    const { status, body } = describeFailure(error, languageOf(request))
    if (status >= 500) request.log.error({ err: error }, "request failed")
    void reply
        .status(status)
        .type("application/json")
        .header("cache-control", "no-store")
        .send(body)
}
