import type { Stop } from "../support/tour"

export const stops: Stop[] = [
    { name: "reports", as: "staff", path: "staff/reports" },
    { name: "suspended", as: "staff", path: "staff/suspended" },
    { name: "blocked", as: "client", path: "settings/blocked" },
    { name: "deletion", as: "client", path: "settings/delete-account" },
    {
        name: "report sheet",
        as: "client",
        path: async ({ account }) =>
            `pro/${(await account("professional")).id}`,
        async act(page) {
            await page
                .getByRole("button", {
                    name: /Reportar o bloquear|Report or block/,
                })
                .click()
            await page
                .getByRole("button", { name: /Reportar perfil|Report profile/ })
                .click()
        },
    },
]
