import type { Access } from "@avalado/contract/core/endpoint"
import { commonErrors } from "@avalado/contract/core/errors"
import { check } from "@avalado/contract/core/issues"
import swagger from "@fastify/swagger"
import Fastify, {
    type FastifyBaseLogger,
    type FastifyInstance,
    LogController,
} from "fastify"
import { jsonSchemaTransform } from "fastify-type-provider-zod"
import * as z from "zod"
import { MINUTE_MS } from "../clock"
import type { Context } from "../context"
import { ApiError } from "../errors"
import { limitAddresses } from "./addressLimit"
import "./caller"
import { replyWithError } from "./errorReplies"
import { addSecurityHeaders } from "./securityHeaders"

export interface DeclaredRoute {
    method: string
    path: string
    access: Access
}

const BODY_LIMIT_BYTES = 64 * 1024

function useZod(http: FastifyInstance): void {
    http.setSerializerCompiler<z.ZodType>(({ schema }) => {
        // Compiled on first use, which keeps the start quick.
        let compiled: z.ZodType | undefined
        return (data) =>
            JSON.stringify((compiled ??= z.compile(schema)).parse(data))
    })
    http.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
        const result = check(schema, input ?? {})
        if (result.isValid) return { value: result.value }
        // A malformed id names nothing, just as an unknown one does.
        const error =
            httpPart === "params"
                ? new ApiError(commonErrors.not_found)
                : new ApiError(commonErrors.invalid_input, result.fields)
        return { error }
    })
    // Many clients send the JSON type on a POST that has no body.
    const parseJson = http.getDefaultJsonParser("error", "error")
    http.removeAllContentTypeParsers()
    http.addContentTypeParser<string>(
        "application/json",
        { parseAs: "string" },
        (request, text, done) =>
            text ? parseJson(request, text, done) : done(null, undefined),
    )
}

function collectRoutes(http: FastifyInstance): DeclaredRoute[] {
    const routes: DeclaredRoute[] = []
    http.addHook("onRoute", ({ method, url, config }) => {
        if (!config?.access) {
            throw new Error(`${method} ${url} does not declare its access`)
        }
        routes.push({
            method: String(method),
            path: url,
            access: config.access,
        })
    })
    return routes
}

/** The route's pattern is logged, never its address: that can hold what a person typed. */
function logRequests(http: FastifyInstance): void {
    http.addHook("onResponse", (request, reply, done) => {
        request.log.info({
            method: request.method,
            route: request.routeOptions.url,
            status: reply.statusCode,
            ms: Math.round(reply.elapsedTime),
        })
        done()
    })
}

export async function createHttpServer(
    context: Context,
): Promise<{ http: FastifyInstance; routes: DeclaredRoute[] }> {
    const { settings, log } = context
    const http = Fastify({
        loggerInstance: log as FastifyBaseLogger,
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: BODY_LIMIT_BYTES,
        // Room for the largest video on a slow line, but not forever.
        requestTimeout: 30 * MINUTE_MS,
        trustProxy: settings.TRUST_PROXY ?? false,
        frameworkErrors: replyWithError,
    })
    const routes = collectRoutes(http)
    http.decorateRequest("caller", null)
    useZod(http)
    logRequests(http)
    http.setErrorHandler(replyWithError)
    http.setNotFoundHandler(() => {
        throw new ApiError(commonErrors.not_found)
    })
    addSecurityHeaders(http, settings)
    await limitAddresses(http, context)
    await http.register(swagger, {
        openapi: {
            openapi: "3.1.0",
            info: { title: "Avalado", version: "1" },
            components: {
                securitySchemes: { bearer: { type: "http", scheme: "bearer" } },
            },
        },
        transform: jsonSchemaTransform,
    })
    return { http, routes }
}
