import type { Page } from "@playwright/test"
import {
    deskOf,
    sendIdentity,
    sendLicense,
} from "../../server/src/testing/credentials"
import {
    createProfessional,
    createStaff,
} from "../../server/src/testing/people"
import { ok } from "../../server/src/testing/requests"
import type { Stop, TourTools } from "../support/tour"

const press = (page: Page, name: RegExp) =>
    page.getByRole("button", { name }).first().click()
const newcomer = ({ server }: TourTools) => createProfessional(server)

/** The demo queue's case at this place, oldest first. */
const queued =
    (index: number) =>
    async ({ account }: TourTools) => {
        const { items } = await ok((await account("staff")).get("/staff/cases"))
        return `staff/cases/${items[index].professionalId}`
    }

const ofDemoProfessional =
    (start: string) =>
    async ({ account }: TourTools) =>
        `${start}/${(await account("professional")).id}`

export const stops: Stop[] = [
    {
        name: "nothing sent",
        as: newcomer,
        path: "verification",
        isInDocs: true,
    },
    {
        name: "status",
        isInDocs: true,
        path: "verification",
        async as(tools) {
            const person = await newcomer(tools)
            const desk = deskOf(await createStaff(tools.server))
            await ok(desk.approve(await ok(sendIdentity(person))))
            const license = await ok(
                sendLicense(person, { licenseNumber: "99887766" }),
            )
            await ok(
                desk.reject(license, {
                    reason: "state_license",
                    message: "Es de Jalisco.",
                }),
            )
            return person
        },
    },
    {
        name: "waiting",
        path: "verification",
        async as(tools) {
            const person = await newcomer(tools)
            await ok(sendIdentity(person))
            await ok(sendLicense(person))
            return person
        },
    },
    { name: "verified", as: "professional", path: "verification" },
    { name: "privacy notice", as: newcomer, path: "verification/identity" },
    {
        name: "capture",
        isInDocs: true,
        as: newcomer,
        path: "verification/identity",
        act: (page) => press(page, /Aceptar|Agree/),
    },
    {
        name: "license form",
        as: newcomer,
        path: "verification/license",
        act: (page) =>
            page.getByLabel(/Instituci[oó]n|Institution/).fill("auto baja"),
    },
    {
        name: "badge",
        as: "client",
        isInDocs: true,
        path: ofDemoProfessional("pro"),
        act: (page) => page.getByTestId("badge").last().click(),
    },
    {
        name: "specialty sheet",
        as: newcomer,
        path: "verification/license",
        act: (page) => press(page, /^(Especialidad|Specialty)/),
    },
    { name: "queue", as: "staff", path: "staff/cases", isInDocs: true },
    {
        name: "queue filters",
        as: "staff",
        path: "staff/cases",
        act: (page) => press(page, /Filtros|Filters/),
    },
    { name: "identity", as: "staff", path: queued(0), isInDocs: true },
    { name: "license", as: "staff", path: queued(1), isInDocs: true },
    { name: "desk", as: "staff", path: queued(2), width: 1280, isInDocs: true },
    { name: "license at a desk", as: "staff", path: queued(9), width: 1280 },
    { name: "no ID", as: "staff", path: queued(7) },
    {
        name: "reasons",
        as: "staff",
        path: queued(4),
        act: (page) => press(page, /^(Rechazar|Reject)$/),
    },
    {
        name: "history",
        as: "staff",
        path: ofDemoProfessional("staff/cases"),
        act: (page) => press(page, /Ver todo|See all/),
    },
    {
        name: "rejection",
        as: "staff",
        path: queued(3),
        isInDocs: true,
        async act(page) {
            await press(page, /^(Rechazar|Reject)$/)
            await page
                .getByRole("radio", {
                    name: /otra profesión|another profession/,
                })
                .click()
        },
    },
    {
        name: "decided case",
        as: "staff",
        path: ofDemoProfessional("staff/cases"),
    },
]
