import { publicPagePath } from "@avalado/contract/profiles/links"
import { html } from "hono/html"
import { MINUTE_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import { keepWhenLarge } from "../platform/keepWhenLarge"
import { INFO_PATHS, type Markup } from "./layout"
import { listPublicSlugs, listSitemapStarts, toPublicStarts } from "./queries"

const SCHEMA = "http://www.sitemaps.org/schemas/sitemap/0.9"

export function robots({ publicUrl }: Context): string {
    return `User-agent: *\nDisallow: /app/\nSitemap: ${publicUrl}/sitemap.xml\n`
}

// prettier-ignore
function urlSet(publicUrl: string, paths: string[]): Markup {
    const urls = paths.map((path) => html`<url><loc>${publicUrl + path}</loc></url>\n`)
    return html`<?xml version="1.0" encoding="UTF-8"?>\n<urlset xmlns="${SCHEMA}">\n${urls}</urlset>`
}

// prettier-ignore
function sitemapIndex(publicUrl: string, starts: string[]): Markup {
    const maps = starts.map((slug) => html`<sitemap><loc>${publicUrl}/sitemap.xml?from=${slug}</loc></sitemap>\n`)
    return html`<?xml version="1.0" encoding="UTF-8"?>\n<sitemapindex xmlns="${SCHEMA}">\n${maps}</sitemapindex>`
}

// A crawler reads the sitemaps later than their index anyway.
const sitemapStarts = keepWhenLarge(({ db }) => listSitemapStarts(db), {
    isLarge: (starts) => starts.length > 1,
    lifeMs: 10 * MINUTE_MS,
})

/** One sitemap while the profiles fit in it, and then an index of sitemaps. */
export async function sitemap(
    context: Context,
    from: string | undefined,
): Promise<Markup> {
    const { db, publicUrl } = context
    if (from === undefined) {
        const starts = await sitemapStarts(context)
        const later = await toPublicStarts(db, starts.slice(1))
        if (later.length > 0) return sitemapIndex(publicUrl, ["", ...later])
    }
    const pages = from ? [] : ["/", ...Object.values(INFO_PATHS)]
    const slugs = await listPublicSlugs(db, from ?? "")
    return urlSet(publicUrl, [...pages, ...slugs.map(publicPagePath)])
}
