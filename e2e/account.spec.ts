import { DEMO_CODE } from "@avalado/contract/accounts/schemas"
import type { Page } from "@playwright/test"
import { addDays, format, subYears } from "date-fns"
import { eq } from "drizzle-orm"
import { ACCESS_LIFE_MS } from "../server/src/accounts/sessions"
import { users } from "../server/src/accounts/tables"
import { button } from "./support/controls"
import {
    createClient,
    createProfessional,
    expect,
    test,
} from "./support/fixtures"

const PASSWORD = "una frase larga"
const newEmail = () => `${crypto.randomUUID()}@example.test`
const heading = (page: Page, name: string) =>
    page.getByRole("heading", { name, exact: true })

async function register(page: Page, email: string) {
    await button(page, /Create an account/).click()
    await page.getByLabel("Email", { exact: true }).fill(email)
    await page.getByLabel("Password", { exact: true }).fill(PASSWORD)
    await button(page, "Create account").click()
}

async function acceptTerms(page: Page, name: string, birthDate = "1990-05-17") {
    await page.getByLabel("Name").fill(name)
    await page.getByLabel("Date of birth").fill(birthDate)
    await page.getByRole("checkbox").click()
    await button(page, "Continue").click()
}

test("Acceptance 1: a 17-year-old is refused, and nothing about them is stored", async ({
    server,
    open,
}) => {
    const email = newEmail()
    const stored = () =>
        server.db.select().from(users).where(eq(users.email, email))
    const page = await open(null)
    await register(page, email)
    await expect(heading(page, "Before you start")).toBeVisible()
    expect(await stored()).toHaveLength(1)

    await acceptTerms(
        page,
        "Menor de Edad",
        format(addDays(subYears(new Date(), 18), 2), "yyyy-MM-dd"),
    )

    await expect(
        page.getByText("Avalado is only for people aged 18 or over."),
    ).toBeVisible()
    expect(await stored()).toEqual([])
    expect(
        (
            await server.anonymous.post("/auth/login", {
                email,
                password: PASSWORD,
            })
        ).status,
    ).toBe(401)
    await page.reload()
    await expect(button(page, "Sign in")).toBeVisible()
})

test("a link opened while signed out opens after registering, and Back leads to the tabs", async ({
    server,
    open,
}) => {
    const professional = await createProfessional(server, {
        displayName: "Elena Enlace Ruiz",
    })
    const page = await open(null, `pro/${professional.id}`)
    await register(page, newEmail())
    await page.getByLabel("Name").fill("Ana")
    await button(page, "Privacy notice").click()
    await button(page, "Back").click()
    await expect(page.getByLabel("Name")).toHaveValue("Ana")
    await acceptTerms(page, "Ana López")
    await expect(heading(page, "How will you use Avalado?")).toBeVisible()
    await button(page, "Continue").click()

    await expect(heading(page, "Elena Enlace Ruiz")).toBeVisible()
    await expect(page).toHaveURL(`${server.url}/app/pro/${professional.id}`)
    await button(page, "Back").click()
    await expect(
        page.getByRole("tab", { name: "Home", selected: true }),
    ).toBeVisible()
})

test("a phone signs in with a pasted code, and a professional goes on to their profile", async ({
    open,
}) => {
    const page = await open(null)
    await page.getByRole("radio", { name: "Phone" }).click()
    await page.getByLabel("Mobile number").fill("55 12")
    await button(page, "Send code").click()
    await expect(page.getByLabel("Mobile number")).toHaveAttribute(
        "aria-invalid",
        "true",
    )
    await page.getByLabel("Mobile number").fill("044 55 8765 4321")
    await page.keyboard.press("Enter")

    await expect(page.getByLabel(/Enter the code/)).toBeFocused()
    await page.keyboard.type("654321")
    await expect(
        page.getByText("The code is wrong or has expired."),
    ).toBeVisible()
    await page.keyboard.insertText(
        `${DEMO_CODE.slice(0, 3)} ${DEMO_CODE.slice(3)}`,
    )

    await acceptTerms(page, "Pilar Prado")
    await page
        .getByRole("radio", { name: /I am a professional/ })
        .press("Space")
    await button(page, "Continue").click()
    await expect(page).toHaveURL(/\/app\/me\/profile$/)
})

test("an expired token is refreshed once; a suspension signs out with its message", async ({
    server,
    open,
    page,
}) => {
    const client = await createClient(server)
    server.clock.advance(ACCESS_LIFE_MS + 60_000)
    const refreshes: string[] = []
    page.on(
        "request",
        (request) =>
            request.url().endsWith("/auth/refresh") &&
            refreshes.push(request.url()),
    )
    const answered = page.waitForResponse(
        (response) => response.url() === `${server.url}/me` && response.ok(),
    )
    await open(client)
    await answered
    await page.getByRole("tab", { name: "Me", exact: true }).click()
    await expect(heading(page, "Carla Cliente")).toBeVisible()
    expect(refreshes).toHaveLength(1)

    // Closed meanwhile, so that no request in flight meets the suspension first.
    await page.goto("about:blank")
    await server.db
        .update(users)
        .set({ status: "suspended", closedAt: new Date() })
        .where(eq(users.id, client.id))
    await page.goto(`${server.url}/app/me`)
    await expect(page.getByText(/Your account is suspended/)).toBeVisible()
    await expect(button(page, "Sign in")).toBeVisible()
})

test("theme and language outlast a sign-out, and the account's data does not", async ({
    server,
    open,
}) => {
    const client = await createClient(server)
    const page = await open(client, "settings")
    const accountKeys = () =>
        page.evaluate(() =>
            Object.keys(localStorage).filter((key) =>
                key.startsWith("avalado.user."),
            ),
        )
    await button(page, /Theme/).click()
    await page.getByRole("radio", { name: "Dark" }).click()
    await button(page, /Language/).click()
    await page.getByRole("radio", { name: "Español" }).click()
    await expect
        .poll(async () => (await client.get("/me")).body.language)
        .toBe("es")
    await expect.poll(accountKeys).not.toEqual([])

    await button(page, "Cerrar sesión").click()
    await page
        .getByRole("dialog")
        .getByRole("button", { name: "Cerrar sesión" })
        .click()
    await expect.poll(async () => (await client.get("/me")).status).toBe(401)
    await page.reload()

    await expect(button(page, "Iniciar sesión")).toBeVisible()
    await expect(page.getByRole("main")).toHaveCSS(
        "background-color",
        "rgb(50, 50, 50)",
    )
    expect(await accountKeys()).toEqual([])
})

test("a wrong code is typed over, and a double tap on Continue does not skip the role", async ({
    open,
}) => {
    const page = await open(null)
    await page.getByRole("radio", { name: "Phone" }).click()
    await page.getByLabel("Mobile number").fill("999 765 4321")
    await page.keyboard.press("Enter")
    await page.getByLabel(/Enter the code/).pressSequentially("654321")
    await expect(page.getByRole("alert")).toBeVisible()
    await page.keyboard.type("123456")

    await acceptTerms(page, "Ana López")
    const role = page.getByRole("radio", { name: /I am a professional/ })
    await expect(role).toBeVisible()
    await page.mouse.down({ clickCount: 2 })
    await page.mouse.up({ clickCount: 2 })
    await role.click()
    await expect(role).toBeChecked()
})
