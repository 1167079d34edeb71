import { LEGAL_DOCUMENTS } from "@avalado/contract/accounts/schemas"
import { commonErrors } from "@avalado/contract/core/errors"
import { publicPagePath } from "@avalado/contract/profiles/links"
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify"
import * as z from "zod"
import { checkLegalDocuments } from "../accounts/legal"
import type { Context } from "../platform/context"
import { ApiError } from "../platform/errors"
import type { Feature } from "../platform/feature"
import { describeFailure } from "../platform/http/errorReplies"
import { languageOf } from "../platform/http/language"
import { announceView } from "../profiles/profiles"
import { ASSETS } from "./assets"
import { robots, sitemap } from "./crawlers"
import { directoryQuery, frontPage } from "./frontPage"
import { contactPage, deletionPage, failurePage, legalPage } from "./infoPages"
import { INFO_PATHS, layout, type SitePage, type Visit } from "./layout"
import { profilePage } from "./profilePage"
import { readPublicProfile } from "./queries"
import { TEXTS } from "./texts"

const slugInput = z
    .string()
    .toLowerCase()
    .regex(/^[a-z0-9-]*$/)

function open(schema?: object): {
    config: { access: "public" }
    schema: object
} {
    return { config: { access: "public" }, schema: { ...schema, hide: true } }
}

/** Spanish unless English is asked for: crawlers ask for neither. */
function visitOf(context: Context, request: FastifyRequest): Visit {
    const mentionsEnglish = /\ben\b/i.test(
        request.headers["accept-language"] ?? "",
    )
    const language = mentionsEnglish ? languageOf(request) : "es"
    return { context, language, texts: TEXTS[language] }
}

/** Never cached, so that unlisting takes effect at once. */
function send(reply: FastifyReply, type: string, body: unknown): FastifyReply {
    return reply
        .type(`${type}; charset=utf-8`)
        .headers({ "cache-control": "no-store", vary: "accept-language" })
        .send(String(body))
}

function addPages(http: FastifyInstance, context: Context): void {
    type Render = (
        visit: Visit,
        request: FastifyRequest,
    ) => SitePage | Promise<SitePage>
    function page(path: string, render: Render, schema?: object): void {
        http.get(path, open(schema), async (request, reply) => {
            const visit = visitOf(context, request)
            return send(
                reply,
                "text/html",
                layout(visit, await render(visit, request)),
            )
        })
    }

    page(
        "/",
        (visit, { query }) =>
            frontPage(visit, query as z.output<typeof directoryQuery>),
        {
            querystring: directoryQuery,
        },
    )
    page(
        publicPagePath(":slug"),
        async (visit, { params, method }) => {
            const profile = await readPublicProfile(
                context.db,
                (params as { slug: string }).slug,
            )
            if (method === "GET")
                await announceView(context, profile.userId, null)
            return profilePage(visit, profile)
        },
        { params: z.object({ slug: slugInput }) },
    )
    for (const name of LEGAL_DOCUMENTS) {
        page(INFO_PATHS[name], (visit) => legalPage(visit, name))
    }
    page(INFO_PATHS.contact, contactPage)
    page(INFO_PATHS.deleteAccount, deletionPage)
    page("/*", () => {
        throw new ApiError(commonErrors.not_found)
    })

    http.setErrorHandler((error: Error, request, reply) => {
        // An unknown address is the API's to refuse, unless a browser asked.
        const isBrowser = request.headers.accept?.includes("text/html")
        if (request.routeOptions.url === "/*" && !isBrowser) throw error
        const visit = visitOf(context, request)
        const { status, body } = describeFailure(error, visit.language)
        if (status >= 500) request.log.error({ err: error }, "page failed")
        const failure = failurePage(visit, status, body.message)
        return send(reply.status(status), "text/html", layout(visit, failure))
    })
}

export const siteFeature: Feature = {
    async setUp({ http }, context) {
        await checkLegalDocuments(context.settings)
        await http.register(async (scope) => addPages(scope, context))
        http.get("/robots.txt", open(), (_request, reply) =>
            send(reply, "text/plain", robots(context)),
        )
        http.get<{ Querystring: { from?: string } }>(
            "/sitemap.xml",
            open({ querystring: z.object({ from: slugInput.optional() }) }),
            async ({ query }, reply) =>
                send(
                    reply,
                    "application/xml",
                    await sitemap(context, query.from),
                ),
        )
        for (const { path, type, load } of ASSETS) {
            http.get(path, open(), async (_request, reply) =>
                reply
                    .type(type)
                    .header("cache-control", "public, max-age=604800")
                    .send(await load()),
            )
        }
    },
}
