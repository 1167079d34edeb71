import type { LegalDocumentName } from "@avalado/contract/accounts/schemas"
import { html } from "hono/html"
import * as z from "zod"
import { readLegalDocument } from "../accounts/legal"
import { INFO_PATHS, type Markup, type SitePage, type Visit } from "./layout"

export async function legalPage(
    { context, language }: Visit,
    name: LegalDocumentName,
): Promise<SitePage> {
    const { title, blocks } = await readLegalDocument(
        context.settings,
        name,
        language,
    )
    const body = blocks.map(({ isHeading, text }) =>
        isHeading ? html`<h2>${text}</h2>` : html`<p>${text}</p>`,
    )
    return {
        title,
        path: INFO_PATHS[name],
        body: html`<h1>${title}</h1>
            ${body}`,
    }
}

function contactLine({ context }: Visit, lead: string): Markup {
    const contact = context.settings.OPERATOR_CONTACT
    const isEmail = z.regexes.html5Email.test(contact)
    return html`<p>
        ${lead}
        ${isEmail ? html`<a href="mailto:${contact}">${contact}</a>` : contact}
    </p>`
}

export function contactPage(visit: Visit): SitePage {
    const { texts, context } = visit
    return {
        title: texts.contact,
        path: INFO_PATHS.contact,
        body: html`<h1>${texts.contact}</h1>
            <p>${texts.operatedBy} <b>${context.settings.OPERATOR_NAME}</b></p>
            ${contactLine(visit, texts.writeTo)}`,
    }
}

export function deletionPage(visit: Visit): SitePage {
    const { texts } = visit
    return {
        title: texts.deleteAccount,
        path: INFO_PATHS.deleteAccount,
        body: html`<h1>${texts.deleteAccount}</h1>
            <ol>
                ${texts.deleteSteps.map((step) => html`<li>${step}</li>`)}
            </ol>
            <p>${texts.deleteEffects}</p>
            ${contactLine(visit, texts.deleteHelp)}`,
    }
}

export function failurePage(
    { texts }: Visit,
    status: number,
    message: string,
): SitePage {
    const title = status === 404 ? texts.notFound : texts.failed
    return {
        title,
        body: html`<h1>${title}</h1>
            ${status !== 422 && html`<p>${message}</p>`}
            <a class="button" href="/">${texts.toDirectory}</a>`,
    }
}
