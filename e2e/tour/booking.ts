import { createPractice } from "../../server/src/testing/booking"
import { createProfessional } from "../../server/src/testing/people"
import { ok } from "../../server/src/testing/requests"
import type { Page } from "@playwright/test"
import type { Stop, TourTools } from "../support/tour"

const profilePath = async ({ account }: TourTools) =>
    `pro/${(await account("professional")).id}`

const newProfessional = ({ server }: TourTools) => createProfessional(server)

const pickTime = (page: Page) =>
    page
        .getByRole("radio", { name: /^\d\d:\d\d$/ })
        .first()
        .click()

async function newestOf({ account }: TourTools, list: string) {
    const client = await account("client")
    return (await ok(client.get(`/appointments?list=${list}`))).items[0].id
}

export const stops: Stop[] = [
    { name: "services", as: "professional", path: "services" },
    {
        name: "service",
        as: "professional",
        path: "services",
        act: (page) => page.getByText("Terapia individual").click(),
    },
    { name: "no services", as: newProfessional, path: "services" },
    {
        name: "wrong service",
        as: newProfessional,
        path: "services/edit",
        async act(page) {
            await page.getByLabel(/Precio|Price/).fill("1.200")
            await page.getByRole("button", { name: /Guardar|Save/ }).click()
        },
    },
    {
        name: "durations",
        as: newProfessional,
        path: "services/edit",
        act: (page) =>
            page.getByRole("button", { name: /Duraci|Duration/ }).click(),
    },
    { name: "hours", as: "professional", path: "availability" },
    {
        name: "blocked dates",
        as: "professional",
        path: "availability",
        async act(page, { account }) {
            const professional = await account("professional")
            const { bookedDates } = await ok(
                professional.get("/me/availability"),
            )
            await page.getByLabel(/Fecha por|Date to/).fill(bookedDates[0].date)
            await page
                .getByRole("button", { name: /Bloquear fecha|Block date/ })
                .click()
            await page
                .getByText(/no las? cancela|does not cancel/)
                .scrollIntoViewIfNeeded()
        },
    },
    {
        name: "profile sections",
        as: "client",
        path: profilePath,
        act: (page) =>
            page
                .getByRole("heading", { name: /^(Servicios|Services)$/ })
                .evaluate((heading) => heading.scrollIntoView()),
    },
    {
        name: "slots",
        as: "client",
        path: async (tools) => `${await profilePath(tools)}/book`,
        act: (page) => page.getByText("Terapia individual").click(),
        isInDocs: true,
    },
    {
        name: "confirmation",
        as: "client",
        async path({ server }) {
            const { professional } = await createPractice(server, {
                city: "02004",
            })
            return `pro/${professional.id}/book`
        },
        act: pickTime,
    },
    { name: "appointments", as: "client", path: "appointments" },
    { name: "past", as: "client", path: "appointments?list=past" },
    { name: "no appointments", as: "professional", path: "appointments" },
    {
        name: "cancel",
        as: "client",
        path: async (tools) =>
            `appointments/${await newestOf(tools, "upcoming")}`,
        act: (page) => page.getByRole("button", { name: /^Cancel/ }).click(),
    },
    {
        name: "appointment",
        as: "professional",
        path: "calendar?view=pending",
        act: (page) =>
            page
                .getByText(/Por confirmar|Requested/)
                .first()
                .click(),
    },
    { name: "calendar", as: "professional", path: "calendar", isInDocs: true },
    { name: "requests", as: "professional", path: "calendar?view=pending" },
    { name: "empty calendar", as: newProfessional, path: "calendar" },
    { name: "week", as: "professional", path: "calendar?view=week" },
    {
        name: "review form",
        as: "client",
        path: async (tools) =>
            `appointments/${await newestOf(tools, "past")}/review`,
        act: (page) => page.getByRole("radio", { name: /^4/ }).click(),
    },
    {
        name: "review refused",
        as: "client",
        path: async (tools) =>
            `appointments/${await newestOf(tools, "upcoming")}/review`,
    },
    {
        name: "reviews",
        as: "client",
        path: async (tools) => `${await profilePath(tools)}/reviews`,
    },
]
