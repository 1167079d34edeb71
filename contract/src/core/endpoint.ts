import type * as z from "zod"

/**
 * Who may call a route. `signed_in` includes accounts that have not passed
 * Age & Terms; every level after it requires that step.
 */
export type Access =
    "public" | "signed_in" | "member" | "professional" | "staff"

/** A JSON route, declared once for the server's handler and the app's call. */
export interface Endpoint {
    method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE"
    /** With `:name` for each key of `params`. */
    path: string
    summary: string
    access: Access
    params?: z.ZodType
    query?: z.ZodType
    body?: z.ZodType
    /** Without it the route answers 204. */
    response?: z.ZodType
    /** 200 unless given. */
    status?: 201
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
    return endpoint
}

type Part = "params" | "query" | "body"

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = {
    [P in Part & keyof E]: z.input<E[P]>
}

/** What a handler receives, after validation. */
export type ParsedRequestOf<E extends Endpoint> = {
    [P in Part & keyof E]: z.output<E[P]>
}

export type ResponseOf<E extends Endpoint> = E extends { response: infer R }
    ? z.output<R>
    : void
