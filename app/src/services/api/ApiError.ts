import type { ErrorBody } from "@avalado/contract/core/errors"
import { i18n } from "../../i18n/i18n"

/** The server's refusal, or `network` and `timeout` with status 0. The message is fit to show. */
export class ApiError extends Error {
    readonly status: number
    readonly code: string
    readonly fields: Record<string, string>

    constructor(status: number, body: ErrorBody) {
        super(body.message)
        this.name = "ApiError"
        this.status = status
        this.code = body.code
        this.fields = body.fields ?? {}
    }
}

/** For any HTTP answer that is not a success, including a proxy's own error page. */
export function toApiError(status: number, body: unknown): ApiError {
    const isOurs =
        typeof body === "object" &&
        body !== null &&
        "code" in body &&
        "message" in body
    return new ApiError(
        status,
        isOurs
            ? (body as ErrorBody)
            : { code: "internal", message: i18n.t("errors.unexpected") },
    )
}

export function unansweredError(code: "network" | "timeout"): ApiError {
    return new ApiError(0, { code, message: i18n.t(`errors.${code}`) })
}

export function hasCode(error: unknown, code: string): error is ApiError {
    return error instanceof ApiError && error.code === code
}

/** The thing is missing, hidden or forbidden, so trying again is of no use. */
export function isOutOfReach(error: unknown): boolean {
    return (
        error instanceof ApiError &&
        (error.status === 403 || error.status === 404)
    )
}

export function describeError(error: unknown): string {
    return error instanceof ApiError
        ? error.message
        : i18n.t("errors.unexpected")
}
