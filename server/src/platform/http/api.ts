import type {
    Endpoint,
    ParsedRequestOf,
    ResponseOf,
} from "@avalado/contract/core/endpoint"
import { errorBodySchema } from "@avalado/contract/core/errors"
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify"
import * as z from "zod"
import type { Caller, ReadAlong } from "./caller"

export type Call<E extends Endpoint, Along = unknown> = ParsedRequestOf<E> & {
    caller: E["access"] extends "public" ? null : Caller & { along: Along }
    request: FastifyRequest
    reply: FastifyReply
}

type Handler<E extends Endpoint, Along> = (
    call: Call<E, Along>,
) => ResponseOf<E> | Promise<ResponseOf<E>>

export interface Api {
    route<E extends Endpoint, Along>(
        endpoint: E,
        handler: Handler<E, Along>,
        readAlong?: ReadAlong<Along>,
    ): void
    /** For files, pages and sockets. Such routes set `config.access`. */
    http: FastifyInstance
}

function describe(endpoint: Endpoint, status: number): object {
    const { summary, access, params, query, body, response } = endpoint
    return {
        summary,
        description: `Access: ${access}`,
        security: access === "public" ? [] : [{ bearer: [] }],
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: {
            [status]: response ?? z.undefined(),
            "4xx": errorBodySchema,
        },
    }
}

export function createApi(http: FastifyInstance): Api {
    function route<E extends Endpoint, Along>(
        endpoint: E,
        handler: Handler<E, Along>,
        readAlong?: ReadAlong<Along>,
    ): void {
        const status = endpoint.response ? (endpoint.status ?? 200) : 204
        http.route({
            method: endpoint.method,
            url: endpoint.path,
            config: { access: endpoint.access, readAlong },
            schema: describe(endpoint, status),
            async handler(request, reply) {
                const { caller, params, query, body } = request
                const call = { caller, params, query, body, request, reply }
                const result = await handler(call as unknown as Call<E, Along>)
                return reply
                    .status(status)
                    .header("cache-control", "no-store")
                    .send(endpoint.response && result)
            },
        })
    }
    return { http, route }
}
