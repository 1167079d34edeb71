import type { Page } from "@playwright/test"
import { makeImage } from "../server/src/testing/media"
import { expect, test } from "./support/fixtures"

const NAME = "Ximena Balcázar Tun"

const button = (page: Page, name: string | RegExp) =>
    page.getByRole("button", { name, exact: true })
const radio = (page: Page, name: string | RegExp) =>
    page.getByRole("radio", { name, exact: true })
const field = (page: Page, name: string) =>
    page.getByRole("textbox", { name, exact: true })
const tab = (page: Page, name: string) => page.getByRole("tab", { name })

async function join(page: Page, name: string, role: RegExp) {
    await button(page, /Create an account/).click()
    await field(page, "Email").fill(`${crypto.randomUUID()}@example.test`)
    await page.getByLabel("Password", { exact: true }).fill("una frase larga")
    await button(page, "Create account").click()
    await field(page, "Name").fill(name)
    await page.getByLabel("Date of birth").fill("1988-05-17")
    await page.getByRole("checkbox").click()
    await button(page, "Continue").click()
    await radio(page, role).click()
    await button(page, "Continue").click()
}

async function chooseCity(page: Page, typed: string, name: RegExp) {
    const sheet = page.getByRole("dialog")
    await sheet.getByLabel(/^City.*municipality/).fill(typed)
    await sheet.getByRole("radio", { name }).first().click()
}

test("the main path: register, get verified, be found by city and be booked", async ({
    demoServer,
    page,
    openAnother,
}) => {
    test.slow()
    const start = `${demoServer.url}/app/`
    async function anotherDevice() {
        const device = await openAnother(null)
        await device.goto(start)
        return device
    }

    await test.step("a professional sets up and sends credentials", async () => {
        await page.goto(start)
        await join(page, NAME, /I am a professional/)
        await button(page, /^Profession/).click()
        await page
            .getByRole("dialog")
            .getByPlaceholder("Search")
            .fill("sicologa")
        await radio(page, "Psychologist").click()
        await button(page, /^City/).click()
        await chooseCity(page, "merida", /Mérida/)
        await button(page, "Save and continue").click()

        await button(page, "Send ID").click()
        await button(page, "Agree and continue").click()
        for (const side of ["Front", "Back"]) {
            const chooser = page.waitForEvent("filechooser")
            await button(page, `Choose photo: ${side}`).click()
            const buffer = await makeImage(900, side === "Front" ? 570 : 580)
            await (
                await chooser
            ).setFiles({ name: "ine.jpg", mimeType: "image/jpeg", buffer })
            await expect(button(page, `Retake: ${side}`)).toBeVisible()
        }
        await button(page, "Send for review").click()
        await button(page, "Add license").click()
        await field(page, "License number").fill("99 887 766")
        await field(page, "Institution").fill("UADY")
        await button(page, "Send for review").click()
        await expect(page.getByTestId("credential-license")).toContainText(
            "Under review",
        )
    })

    await test.step("she adds a service and hours", async () => {
        await button(page, "Back").click()
        await tab(page, "Me").last().click()
        await button(page, "Services").click()
        await button(page, "Add a service").click()
        await field(page, "Service name").fill("Terapia individual")
        await field(page, "Price in pesos").fill("$750")
        await button(page, "Save").click()
        await button(page, "Set hours").click()
        await button(page, "Add hours on Monday").click()
        await button(page, "Save").click()
        await expect(page.getByText("Hours saved")).toBeVisible()
    })

    const client = await anotherDevice()
    const result = client.getByTestId("search-result").filter({ hasText: NAME })
    await test.step("she is not yet among the verified", async () => {
        await join(client, "Raúl Pech", /I need a professional/)
        await tab(client, "Search").click()
        await button(client, "Choose a city").click()
        await chooseCity(client, "merida", /Mérida/)
        await client
            .getByPlaceholder("Name, profession or specialty")
            .fill("ximena balcazar")
        await client.keyboard.press("Enter")
        await expect(result).toContainText("Not verified")
        await client.getByText("Verified only").first().click()
        await expect(result).toBeHidden()
    })

    await test.step("staff approve the identity, then the license", async () => {
        const desk = await anotherDevice()
        await button(desk, "Staff").click()
        await tab(desk, "Me").last().click()
        await button(desk, "Verification queue").click()
        await desk.getByPlaceholder("Name or license number").fill("Balcázar")
        await button(desk, new RegExp(NAME)).click()
        await expect(desk.getByRole("img", { name: "Front" })).toBeVisible()
        await button(desk, "Same as the profile’s").click()
        await desk.getByLabel("Valid through (year)").fill("2099")
        for (const box of await desk.getByRole("checkbox").all())
            await box.click()
        await button(desk, "Approve identity").click()
        await button(desk, "Same as on the ID").click()
        await radio(desk, "Matches").click()
        const caseUrl = desk.url()
        await button(desk, "Approve license").click()
        await expect(desk).not.toHaveURL(caseUrl)
    })

    await test.step("the client finds her among the verified and books", async () => {
        await client.reload()
        await expect(client).toHaveURL(/city=31050/)
        await expect(client).toHaveURL(/verified=true/)
        await result.click()
        await expect(client.getByTestId("badge")).toHaveCount(2)
        await button(client, "Book").click()
        await client
            .getByRole("radiogroup", { name: "Times" })
            .getByRole("radio")
            .first()
            .click()
        await button(client, "Confirm booking").click()
        await expect(client.getByTestId("appointment")).toHaveText([
            /Terapia individual.*Requested/s,
        ])
    })
})
