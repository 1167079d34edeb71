import { createClient } from "../../server/src/testing/people"
import type { Stop, TourTools } from "../support/tour"

const newcomer = ({ server }: TourTools) =>
    createClient(server, {
        displayName: null,
        birthDate: null,
        termsAcceptedAt: null,
    })

export const stops: Stop[] = [
    { name: "welcome", path: "" },
    {
        name: "registration errors",
        path: "",
        async act(page) {
            await page
                .getByRole("button", {
                    name: /Crea una cuenta|Create an account/,
                })
                .click()
            await page
                .getByRole("button", { name: /Crear cuenta|Create account/ })
                .click()
        },
    },
    {
        name: "phone code",
        path: "",
        async act(page) {
            await page.getByRole("radio", { name: /Teléfono|Phone/ }).click()
            await page.getByRole("textbox").fill("55 1234 5678")
            await page
                .getByRole("button", { name: /Enviar código|Send code/ })
                .click()
        },
    },
    { name: "age and terms", as: newcomer, path: "" },
    {
        name: "role choice",
        as: newcomer,
        path: "",
        async act(page) {
            await page.getByLabel(/Nombre|Name/).fill("Ana López")
            await page.getByLabel(/nacimiento|birth/).fill("1990-05-17")
            await page.getByRole("checkbox").click()
            await page.getByRole("button", { name: /Continu/ }).click()
        },
    },
    { name: "me", as: "professional", path: "me" },
    { name: "me as staff", as: "staff", path: "me" },
    { name: "settings", as: "professional", path: "settings" },
    {
        name: "theme sheet",
        as: "client",
        path: "settings",
        act: (page) => page.getByRole("button", { name: /Tema|Theme/ }).click(),
    },
    {
        name: "sign out",
        as: "client",
        path: "settings",
        act: (page) =>
            page
                .getByRole("button", { name: /Cerrar sesión|Sign out/ })
                .click(),
    },
    { name: "privacy notice", path: "legal/privacy" },
]
