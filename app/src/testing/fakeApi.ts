import type { Endpoint } from "@avalado/contract/core/endpoint"
import { commonErrors, type ErrorKind } from "@avalado/contract/core/errors"
import { AxiosError, type InternalAxiosRequestConfig } from "axios"
import { http } from "../services/api/http"

interface FakeRequest {
    url: string
    query: Record<string, unknown>
    body: unknown
    headers: InternalAxiosRequestConfig["headers"]
}

let routes: { endpoint: Endpoint; handler: jest.Mock }[] = []

/**
 * Answers a route with a value, or with a function's result. The function may
 * throw one of the contract's errors, or `NO_REPLY`. The mock records each request.
 */
export function answer(endpoint: Endpoint, reply?: unknown) {
    const handler = jest.fn(
        typeof reply === "function"
            ? (reply as (request: FakeRequest) => unknown)
            : () => reply,
    )
    routes.unshift({ endpoint, handler })
    return handler
}

export function refuse(
    endpoint: Endpoint,
    kind: ErrorKind,
    fields?: Record<string, string>,
) {
    return answer(endpoint, () => Promise.reject({ ...kind, fields }))
}

export const NO_REPLY = new AxiosError("Network Error", "ERR_NETWORK")

async function adapter(config: InternalAxiosRequestConfig) {
    const { url = "", params: query = {}, headers, data } = config
    const route = routes.find(
        ({ endpoint }) =>
            endpoint.method.toLowerCase() === config.method &&
            new RegExp(`^${endpoint.path.replace(/:\w+/g, "[^/]+")}$`).test(
                url,
            ),
    )
    const response = { status: 200, statusText: "", headers: {}, config }
    try {
        if (!route) throw commonErrors.not_found
        const body = typeof data === "string" ? JSON.parse(data) : data
        return {
            ...response,
            data: await route.handler({ url, query, body, headers }),
        }
    } catch (error) {
        if (error instanceof Error) throw error
        const {
            status,
            code,
            en: message,
            fields,
        } = error as ErrorKind & { fields?: object }
        throw new AxiosError(message, "ERR_BAD_RESPONSE", config, null, {
            ...response,
            status,
            data: { code, message, fields },
        })
    }
}

export function resetFakeApi() {
    routes = []
    http.defaults.adapter = adapter
}
