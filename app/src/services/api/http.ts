import type {
    Endpoint,
    RequestOf,
    ResponseOf,
} from "@avalado/contract/core/endpoint"
import axios, { type AxiosRequestConfig } from "axios"
import { SERVER_URL } from "../../config/environment"
import { i18n } from "../../i18n/i18n"
import { toApiError, unansweredError } from "./ApiError"

const TIMEOUT_MS = 15_000

export const http = axios.create({
    baseURL: SERVER_URL,
    timeout: TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
})

export interface CallOptions {
    signal?: AbortSignal
    idempotencyKey?: string
}

/** The full address of a path on the server, such as a media `url`. Other addresses pass through. */
export function serverUrl(path: string): string {
    return path.startsWith("/") ? SERVER_URL + path : path
}

/** One attempt, with no renewal of the token. */
export async function send<Data>(
    config: AxiosRequestConfig,
    accessToken?: string,
): Promise<Data> {
    const headers = {
        ...config.headers,
        "Accept-Language": i18n.language,
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    }
    const startedAt = Date.now()
    try {
        return (await http.request<Data>({ ...config, headers })).data
    } catch (error) {
        if (!axios.isAxiosError(error) || error.code === "ERR_CANCELED")
            throw error
        if (error.response?.status)
            throw toApiError(error.response.status, error.response.data)
        // Android reports a call that ran out of time as a network error.
        const hasRunOut =
            error.code === "ETIMEDOUT" ||
            Date.now() - startedAt >= (error.config?.timeout || Infinity)
        throw unansweredError(hasRunOut ? "timeout" : "network")
    }
}

export function sendTo<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    {
        signal,
        idempotencyKey,
        accessToken,
    }: CallOptions & { accessToken?: string } = {},
): Promise<ResponseOf<E>> {
    const { params, query, body } = request as {
        params?: Record<string, string>
        query?: object
        body?: unknown
    }
    const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
        encodeURIComponent(params?.[name] ?? ""),
    )
    // Without a body, axios would still announce a form.
    const headers = {
        "Idempotency-Key": idempotencyKey,
        "Content-Type": body === undefined ? false : "application/json",
    }
    return send(
        {
            method: endpoint.method,
            url,
            params: query,
            data: body,
            headers,
            signal,
        },
        accessToken,
    )
}
