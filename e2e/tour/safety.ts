import type { Page } from "@playwright/test"
import { createClient } from "../../server/src/testing/people"
import { ok } from "../../server/src/testing/requests"
import type { Stop, TourTools } from "../support/tour"

const LONG_NAME = "María de los Ángeles Villarreal Domínguez"

const press = (page: Page, name: RegExp) =>
    page.getByRole("button", { name }).first().click()
const openMenu = (page: Page) =>
    press(page, /Reportar o bloquear|Report or block/)
const demoProfile = async ({ account }: TourTools) =>
    `pro/${(await account("professional")).id}`

export const stops: Stop[] = [
    { name: "reports", as: "staff", path: "staff/reports", isInDocs: true },
    { name: "staff menu", as: "staff", path: demoProfile, act: openMenu },
    {
        name: "suspended",
        as: "staff",
        async path({ server, account }) {
            const { id } = await createClient(server, {
                displayName: LONG_NAME,
            })
            const order = {
                targetType: "profile",
                targetId: id,
                action: "suspend",
            }
            await ok((await account("staff")).post("/staff/actions", order))
            return "staff/suspended"
        },
    },
    { name: "nobody blocked", as: "client", path: "settings/blocked" },
    {
        name: "blocked",
        path: "settings/blocked",
        async as({ server }) {
            const person = await createClient(server)
            const { id } = await createClient(server, {
                displayName: LONG_NAME,
            })
            await ok(person.put(`/blocks/${id}`))
            return person
        },
    },
    {
        name: "deletion",
        as: "client",
        path: "settings/delete-account",
        isInDocs: true,
    },
    {
        name: "report sheet",
        as: "client",
        path: demoProfile,
        isInDocs: true,
        async act(page) {
            await openMenu(page)
            await press(page, /Reportar perfil|Report profile/)
        },
    },
]
