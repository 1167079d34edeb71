import type { Page } from "@playwright/test"
import type { Stop } from "../support/tour"

const press = (page: Page, name: RegExp) =>
    page.getByRole("button", { name }).click()

export const stops: Stop[] = [
    { name: "start", as: "client", path: "search" },
    {
        name: "results",
        as: "client",
        path: "search?q=psicóloga&city=09&verified=true",
        isInDocs: true,
    },
    {
        name: "typed city",
        as: "client",
        path: "search?q=sicologa en juarez",
        isInDocs: true,
    },
    {
        name: "city picker",
        as: "client",
        path: "search?q=abogado",
        isInDocs: true,
        async act(page) {
            await press(page, /Elegir ciudad|Choose a city/)
            await page.getByRole("dialog").getByRole("searchbox").fill("mty")
        },
    },
    {
        name: "filters",
        as: "client",
        path: "search?q=dentista&city=metro-guadalajara",
        act: (page) => press(page, /^(Filtros|Filters)/),
    },
    {
        name: "no match",
        as: "client",
        path: "search?q=dentista&city=31013&verified=true",
        isInDocs: true,
    },
]
