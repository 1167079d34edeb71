import fastifyStatic from "@fastify/static"
import type { FastifyInstance } from "fastify"
import { WEB_APP_FOLDER } from "../paths"

const OPTIONS = {
    config: { access: "public" },
    schema: { hide: true },
} as const
const HASHED_FILE = /^(_expo|assets)\//
const FILE = /\.[a-z0-9]+$/

/** Serves the web build. Any path that is not a file is one of the app's screens. */
export async function serveWebApp(http: FastifyInstance): Promise<void> {
    await http.register(fastifyStatic, {
        root: WEB_APP_FOLDER,
        serve: false,
        preCompressed: true,
        suppressWarning: true,
    })
    http.get("/app", OPTIONS, (_request, reply) => reply.redirect("/app/"))
    http.get<{ Params: { "*": string } }>(
        "/app/*",
        OPTIONS,
        (request, reply) => {
            const path = request.params["*"]
            return HASHED_FILE.test(path)
                ? reply.sendFile(path, { immutable: true, maxAge: "1y" })
                : reply.sendFile(FILE.test(path) ? path : "index.html")
        },
    )
}
