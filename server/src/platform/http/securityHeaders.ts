import { IncomingMessage, ServerResponse } from "node:http"
import { Socket } from "node:net"
import type { FastifyInstance } from "fastify"
import helmet from "helmet"
import type { Settings } from "../settings"

/** Helmet's headers are the same for every request, so they are worked out once. */
export function addSecurityHeaders(
    http: FastifyInstance,
    { EXPO_PUBLIC_SENTRY_DSN: dsn }: Settings,
): void {
    const sentry = dsn ? [new URL(dsn).origin] : []
    const sample = new ServerResponse(new IncomingMessage(new Socket()))
    helmet({
        contentSecurityPolicy: {
            directives: {
                imgSrc: ["'self'", "data:", "blob:"],
                mediaSrc: ["'self'", "blob:"],
                connectSrc: ["'self'", "data:", "blob:", ...sentry],
                // It would break a server that is reached without TLS.
                upgradeInsecureRequests: null,
            },
        },
    })(sample.req, sample, () => undefined)
    const headers = sample.getHeaders()
    http.addHook("onRequest", (_request, reply, done) => {
        void reply.headers(headers)
        done()
    })
}
