import type { Page } from "@playwright/test"
import { beginEnrolment } from "../../server/src/accounts/secondFactor"
import { findUserByEmail } from "../../server/src/accounts/users"
import type { Stop, TourTools } from "../support/tour"

/** A demo asks for no second factor, so these two answers come from outside its routes. */
async function challenge(
    page: Page,
    { server, account }: TourTools,
    code: string,
) {
    const { session } = await account("staff")
    const settings = { ...server.context.settings, mode: "real" as const }
    const staff = await findUserByEmail(server.db, session.user.email)
    const json = await beginEnrolment({ ...server.context, settings }, staff)
    await page.route("**/auth/login", (route) =>
        route.fulfill({ status: 401, json: { code, message: code } }),
    )
    await page.route("**/auth/totp/enrol", (route) => route.fulfill({ json }))
    await page.getByRole("textbox", { name: /Correo|Email/ }).fill(staff.email)
    await page.getByLabel(/^(Contraseña|Password)$/).fill("cualquiera")
    await page
        .getByRole("button", { name: /^(Iniciar sesión|Sign in)$/ })
        .click()
}

export const stops: Stop[] = [
    { name: "reset request", path: "reset-password" },
    { name: "new password", path: "reset-password?token=x" },
    { name: "confirm email", path: "confirm-email?token=x" },
    {
        name: "authenticator enrolment",
        path: "",
        act: (page, tools) => challenge(page, tools, "totp_enrolment_required"),
    },
    {
        name: "authenticator code",
        path: "",
        act: (page, tools) => challenge(page, tools, "totp_required"),
    },
]
