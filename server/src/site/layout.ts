import type { Language } from "@avalado/contract/core/language"
import { html, raw } from "hono/html"
import type { Context } from "../platform/context"
import { STYLES_PATH } from "./styles"
import type { Texts } from "./texts"

/** `html` escapes every value that is not itself markup. */
export type Markup = ReturnType<typeof html>

export interface Visit {
    context: Context
    language: Language
    texts: Texts
}

export interface SitePage {
    title: string
    description?: string
    /** The canonical path. Without it, search engines are told to skip the page. */
    path?: string
    imagePath?: string | null
    structuredData?: object
    body: Markup
}

export const INFO_PATHS = {
    terms: "/terms",
    privacy: "/privacy",
    contact: "/contact",
    deleteAccount: "/delete-account",
} as const

export const ICON_PATH = "/site/icon.svg"
export const PREVIEW_PATH = "/site/preview.png"

/** Entities are not decoded inside a script element, so JSON's own escape keeps it closed. */
function dataBlock(data: object): Markup {
    const json = JSON.stringify(data).replaceAll("<", "\\u003c")
    return html`<script type="application/ld+json">
        ${raw(json)}
    </script>`
}

function head({ context, language, texts }: Visit, page: SitePage): Markup {
    const { title, description = texts.promise, path, structuredData } = page
    const { publicUrl, settings } = context
    const isIndexed = path && settings.mode !== "demo"
    return html`<meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Avalado</title>
        <meta name="description" content="${description}" />
        ${!isIndexed && html`<meta name="robots" content="noindex" />`}
        ${
            path &&
            html`<link rel="canonical" href="${publicUrl + path}" />
                <meta property="og:url" content="${publicUrl + path}" />`
        }
        <meta property="og:site_name" content="Avalado" />
        <meta property="og:type" content="website" />
        <meta
            property="og:locale"
            content="${language === "es" ? "es_MX" : "en_US"}"
        />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        <meta
            property="og:image"
            content="${publicUrl + (page.imagePath ?? PREVIEW_PATH)}"
        />
        <meta name="twitter:card" content="summary" />
        <link rel="icon" href="${ICON_PATH}" />
        <link rel="stylesheet" href="${STYLES_PATH}" />
        ${structuredData && dataBlock(structuredData)}`
}

export function layout(visit: Visit, page: SitePage): Markup {
    const { context, language, texts } = visit
    const infoPages = Object.keys(INFO_PATHS) as (keyof typeof INFO_PATHS)[]
    return html`<!doctype html>
        <html lang="${language}">
            <head>
                ${head(visit, page)}
            </head>
            <body>
                <header>
                    <a class="brand" href="/"
                        ><img src="${ICON_PATH}" alt="" />Avalado</a
                    >
                    <a class="button outlined" href="/app/">${texts.openApp}</a>
                    ${context.settings.mode === "demo" && html`<p class="notice">${texts.demoNotice}</p>`}
                </header>
                <main>${page.body}</main>
                <footer>
                    <nav>
                        ${infoPages.map((name) => html`<a href="${INFO_PATHS[name]}">${texts[name]}</a>`)}
                    </nav>
                    <p>
                        ${context.settings.OPERATOR_NAME} ·
                        ${texts.placesCredit}
                    </p>
                </footer>
            </body>
        </html>`
}
