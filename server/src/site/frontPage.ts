import { LANGUAGES } from "@avalado/contract/core/language"
import { tidyLine } from "@avalado/contract/core/text"
import { publicPagePath } from "@avalado/contract/profiles/links"
import {
    findProfession,
    professionLabel,
    PROFESSIONS,
    specialtyLabel,
} from "@avalado/contract/profiles/professions"
import { html } from "hono/html"
import * as z from "zod"
import { findMunicipality, findPlace, type Place } from "../places/places"
import { suggestPlaces } from "../places/suggestions"
import type { NamedProfile } from "../profiles/profiles"
import type { Markup, SitePage, Visit } from "./layout"
import { avatar, standing } from "./parts"
import { listPublicProfiles } from "./queries"

const typed = z.string().max(200).overwrite(tidyLine).default("")
export const directoryQuery = z.object({
    profession: typed,
    city: typed,
    shown: typed,
    cursor: typed,
})
type DirectoryQuery = z.output<typeof directoryQuery>

const PROFESSION_CHOICES = Object.fromEntries(
    LANGUAGES.map((language) => [
        language,
        PROFESSIONS.map(({ id }) => ({
            id,
            label: professionLabel(id, language),
        })).sort((a, b) => a.label.localeCompare(b.label, language)),
    ]),
)

function pathTo(query: Record<string, string | null | undefined>): string {
    const given = Object.entries(query).filter(
        (pair): pair is [string, string] => !!pair[1],
    )
    return given.length > 0 ? `/?${new URLSearchParams(given)}` : "/"
}

function nameOf({ kind, name, label }: Place): string {
    return kind === "metro" ? `Zona metropolitana de ${name}` : label
}

/** From an id or a typed name, the likeliest first. */
function readPlaces({ city, shown }: DirectoryQuery): Place[] {
    if (!city) return []
    // Places share names, so the form also sends the id of the one it was showing.
    const kept = findPlace(shown)
    const place = kept && nameOf(kept) === city ? kept : findPlace(city)
    return place ? [place] : suggestPlaces({ q: city, limit: 4 }).items
}

function form(
    { texts, language }: Visit,
    professionId: string | undefined,
    place: Place | undefined,
    typedCity: string,
): Markup {
    const options = PROFESSION_CHOICES[language]!.map(
        ({ id, label }) =>
            html`<option value="${id}" ${id === professionId && "selected"}>
                ${label}
            </option>`,
    )
    return html`<form action="/" role="search">
        <label
            >${texts.profession}
            <select name="profession">
                <option value="">${texts.anyProfession}</option>
                ${options}
            </select>
        </label>
        <label
            >${texts.city}
            <input
                name="city"
                value="${place ? nameOf(place) : typedCity}"
                placeholder="${texts.anyCity}"
                maxlength="100"
            />
        </label>
        <input type="hidden" name="shown" value="${place?.id}" />
        <button class="button">${texts.search}</button>
    </form>`
}

function row(visit: Visit, profile: NamedProfile): Markup {
    const trade = [
        professionLabel(profile.profession, visit.language),
        // Beside "Verified", a specialty that no license backs would mislead.
        ...profile.badges
            .flatMap(({ specialty }) => specialty ?? [])
            .map((text) => specialtyLabel(text, visit.language)),
    ]
    return html`<li>
        <a class="row" href="${publicPagePath(profile.slug)}">
            ${avatar(profile)}
            <div>
                <b>${profile.displayName}</b>
                <p class="muted">${trade.join(" · ")}</p>
                <p class="muted">${findMunicipality(profile.city)?.label}</p>
                ${standing(visit, profile)}
            </div>
        </a>
    </li>`
}

export async function frontPage(
    visit: Visit,
    query: DirectoryQuery,
): Promise<SitePage> {
    const { context, texts, language } = visit
    const profession = findProfession(query.profession)?.id
    const [place, ...otherPlaces] = readPlaces(query)
    const problem =
        (query.profession && !profession && texts.unknownProfession) ||
        (query.city && !place && texts.unknownCity)
    const { items, nextCursor } = problem
        ? { items: [], nextCursor: null }
        : await listPublicProfiles(context.db, {
              profession,
              place,
              cursor: query.cursor,
          })
    const filter = { profession, city: place?.id }
    const subject = profession
        ? professionLabel(profession, language)
        : texts.tagline
    const title = place
        ? `${subject} ${texts.inPlace} ${nameOf(place)}`
        : subject
    const alternatives = otherPlaces.map(
        (other) =>
            html`<a href="${pathTo({ profession, city: other.id })}"
                >${nameOf(other)}</a
            >`,
    )
    const outcome =
        items.length > 0
            ? html`<ul>
                  ${items.map((profile) => row(visit, profile))}
              </ul>`
            : html`<p class="${problem && "error"}" role="status">
                      ${problem || texts.noMatch}
                  </p>
                  <a class="button outlined" href="/">${texts.clearFilters}</a>`
    return {
        title,
        path: items.length > 0 && !query.cursor ? pathTo(filter) : undefined,
        body: html`<h1>${title}</h1>
            <p class="muted">${texts.promise}</p>
            ${form(visit, profession, place, query.city)}
            ${alternatives.length > 0 && html`<nav class="muted" aria-label="${texts.otherPlaces}">${texts.otherPlaces} ${alternatives}</nav>`}
            ${outcome}
            ${nextCursor && html`<a class="button outlined" rel="next" href="${pathTo({ ...filter, cursor: nextCursor })}">${texts.nextPage}</a>`}`,
    }
}
