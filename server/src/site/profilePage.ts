import { FORMAT_NAMES, type Service } from "@avalado/contract/booking/services"
import {
    appProfilePath,
    publicPagePath,
} from "@avalado/contract/profiles/links"
import {
    professionLabel,
    specialtyLabel,
} from "@avalado/contract/profiles/professions"
import type { Badge } from "@avalado/contract/verification/badges"
import { html } from "hono/html"
import { listServices } from "../booking/services"
import { findMunicipality } from "../places/places"
import { HOME_ZONE } from "../platform/clock"
import type { NamedProfile } from "../profiles/profiles"
import type { Markup, SitePage, Visit } from "./layout"
import { avatar, shieldIcon, standing } from "./parts"
import { describePerson } from "./structuredData"

const LONG_DATE = { dateStyle: "long", timeZone: HOME_ZONE } as const
const DATES = {
    es: new Intl.DateTimeFormat("es-MX", LONG_DATE),
    en: new Intl.DateTimeFormat("en-US", LONG_DATE),
}

const MONEY = { style: "currency", currency: "MXN" } as const
const PESOS = new Intl.NumberFormat("es-MX", {
    ...MONEY,
    maximumFractionDigits: 0,
})
const CENTS = new Intl.NumberFormat("es-MX", MONEY)

function section(
    title: string,
    items: Markup[],
    listClass = "",
    note?: string,
): Markup | null {
    if (items.length === 0) return null
    return html`<section>
        <h2>${title}</h2>
        <ul class="${listClass}">
            ${items}
        </ul>
        ${note && html`<p class="muted">${note}</p>`}
    </section>`
}

function badgeCard({ context, texts, language }: Visit, badge: Badge): Markup {
    const facts = [
        badge.profession && professionLabel(badge.profession, language),
        badge.specialty && specialtyLabel(badge.specialty, language),
        badge.institution,
    ].filter(Boolean)
    return html`<li class="card">
        ${shieldIcon}
        <div>
            <b>${texts[badge.kind]} ${badge.licenseNumber}</b>
            ${facts.length > 0 && html`<p>${facts.join(" · ")}</p>`}
            <p class="muted">
                ${texts.reviewedOn}
                ${DATES[language].format(new Date(badge.reviewedAt))}
            </p>
            ${badge.licenseNumber && html`<a class="lookup" href="${context.settings.REGISTRY_URL}" rel="noreferrer">${texts.lookUp}</a>`}
        </div>
    </li>`
}

function specialtyTag(
    { texts, language }: Visit,
    specialty: string,
    badges: Badge[],
): Markup {
    const label = specialtyLabel(specialty, language)
    return badges.some((badge) => badge.specialty === specialty)
        ? html`<li class="tag checked">
              ${shieldIcon}${label} · ${texts.backed}
          </li>`
        : html`<li class="tag">${label}</li>`
}

function serviceRow({ language }: Visit, service: Service): Markup {
    const { name, durationMin, format, priceMxn } = service
    const price = (Number.isInteger(priceMxn) ? PESOS : CENTS).format(priceMxn)
    return html`<li class="row">
        <div>
            <b>${name}</b>
            <p class="muted">
                ${durationMin} min · ${FORMAT_NAMES[format][language]}
            </p>
        </div>
        <b>${price} MXN</b>
    </li>`
}

export async function profilePage(
    visit: Visit,
    profile: NamedProfile,
): Promise<SitePage> {
    const { texts, language } = visit
    const { displayName, bio, badges } = profile
    const services = await listServices(visit.context.db, profile.userId)
    const profession = professionLabel(profile.profession, language)
    const city = findMunicipality(profile.city)!.label
    const summary = `${profession} ${texts.inPlace} ${city}`
    const specialties = profile.specialties.map((text) =>
        specialtyTag(visit, text, badges),
    )
    const training = profile.training.map(
        ({ degree, institution, year }) =>
            html`<li class="row">
                <div>
                    <b>${degree}</b>
                    <p class="muted">${year} · ${institution}</p>
                </div>
            </li>`,
    )
    return {
        title: `${displayName}, ${summary}`,
        description: bio || `${summary}. ${texts.promise}`,
        path: publicPagePath(profile.slug),
        imagePath: profile.photoUrl,
        structuredData: describePerson(visit, profile, services),
        body: html`<div class="head">
                ${avatar(profile)}
                <h1>${displayName}</h1>
                <p>${summary}</p>
                ${standing(visit, profile)}
            </div>
            <a class="button" href="${appProfilePath(profile.userId)}"
                >${texts.book}</a
            >
            ${section(
                texts.credentials,
                badges.map((badge) => badgeCard(visit, badge)),
            )}
            ${
                bio &&
                html`<section>
                    <h2>${texts.about}</h2>
                    <p class="written">${bio}</p>
                </section>`
            }
            ${section(texts.specialties, specialties, "tags", texts.specialtiesNote)}
            ${section(texts.training, training, "", texts.trainingNote)}
            ${section(
                texts.services,
                services.map((service) => serviceRow(visit, service)),
            )}`,
    }
}
