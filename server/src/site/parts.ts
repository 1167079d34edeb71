import { thumbnailOf } from "@avalado/contract/media/urls"
import { nameWordsOf } from "@avalado/contract/verification/names"
import { html } from "hono/html"
import type { NamedProfile } from "../profiles/profiles"
import type { Markup, Visit } from "./layout"

/** A shield with a tick cut out of it, on a grid of 24. */
export const SHIELD =
    "M12 1.5 4 4.8v6.2c0 5.2 3.3 9.4 8 11.5 4.7-2.1 8-6.3 8-11.5V4.8zM7.2 12.2l1.5-1.5 2.1 2.1 4.5-4.5 1.5 1.5-6 6z"

export const shieldIcon = html`<svg viewBox="0 0 24 24" aria-hidden="true">
    <path fill-rule="evenodd" d="${SHIELD}" />
</svg>`

export function avatar({ photoUrl, displayName }: NamedProfile): Markup {
    if (photoUrl)
        return html`<img
            class="avatar"
            src="${thumbnailOf(photoUrl)}"
            alt=""
        />`
    const initials = nameWordsOf(displayName)
        .slice(0, 2)
        .map(([letter]) => letter?.toUpperCase())
    return html`<span class="avatar" aria-hidden="true">${initials}</span>`
}

/** Every public profile is verified. */
export function standing(
    { texts }: Visit,
    { ratingAvg, ratingCount }: NamedProfile,
): Markup {
    const reviews = ratingCount === 1 ? texts.review : texts.reviews
    return html`<p class="tags">
        <span class="tag checked">${shieldIcon}${texts.verified}</span>
        ${ratingCount > 0 && html`<span class="muted">★ ${ratingAvg.toFixed(1)} · ${ratingCount} ${reviews}</span>`}
    </p>`
}
