import type { Page } from "@playwright/test"
import { makeImage } from "../server/src/testing/media"
import {
    createClient,
    createProfessional,
    expect,
    ok,
    test,
} from "./support/fixtures"

const button = (page: Page, name: string | RegExp) =>
    page.getByRole("button", { name, exact: true })

async function copyLink(page: Page) {
    await page.context().grantPermissions(["clipboard-read", "clipboard-write"])
    await button(page, "Copy link").click()
    await expect(page.getByText("Link copied")).toBeVisible()
    return page.evaluate(() => navigator.clipboard.readText())
}

test("Acceptance 10: turning off the public listing takes the public page down", async ({
    server,
    open,
    openAnother,
}) => {
    const name = "Lucía <b>Paz</b> & Ríos"
    const professional = await createProfessional(server, {
        displayName: name,
        profession: "actuario",
        city: "31050",
        verifiedState: "verified",
    })
    const page = await open(professional, "settings")
    const listing = page.getByRole("switch", {
        name: /Show on the public site/,
    })
    await listing.click()
    await expect(listing).toBeChecked()

    const visitor = await openAnother(null, "../", { javaScriptEnabled: false })
    await visitor
        .getByLabel("Profession", { exact: false })
        .first()
        .selectOption("actuario")
    await visitor.getByLabel("City or state").fill("merida")
    await button(visitor, "Search").click()
    await visitor.getByRole("link", { name }).click()
    await expect(visitor.getByRole("heading", { level: 1 })).toHaveText(name)
    const client = await openAnother(
        await createClient(server),
        `pro/${professional.id}`,
    )
    expect(await copyLink(client)).toBe(visitor.url())

    await listing.click()
    await expect(listing).not.toBeChecked()
    expect((await visitor.reload())?.status()).toBe(404)
    await expect(visitor.getByRole("heading", { level: 1 })).toHaveText(
        "Page not found",
    )
    await client.reload()
    await expect
        .poll(() => copyLink(client))
        .toBe(`${server.url}/app/pro/${professional.id}`)
})

test("a shared in-app link opens the profile after sign-in", async ({
    server,
    open,
}) => {
    const professional = await createProfessional(server)
    const account = {
        email: `${professional.id}@link.test`,
        password: "una clave larga",
    }
    const { accessToken } = await ok(
        server.anonymous.post("/auth/register", account),
    )
    const terms = {
        displayName: "Ana López",
        birthDate: "1990-05-17",
        accepted: true,
    }
    await ok(
        server.anonymous.put("/me/terms", terms, {
            authorization: `Bearer ${accessToken}`,
        }),
    )
    const { shareUrl } = await ok(professional.get("/me/profile"))

    const page = await open(null, shareUrl.split("/app/")[1])
    await page.getByLabel("Email", { exact: true }).last().fill(account.email)
    await page.getByLabel("Password", { exact: true }).fill(account.password)
    await button(page, "Sign in").click()
    await expect(
        page.getByRole("heading", { name: "Pablo Pérez Luna" }),
    ).toBeVisible()
    await expect(page.getByText("Not verified", { exact: true })).toBeVisible()
})

test("editing keeps what was typed through a refusal and a failed upload", async ({
    server,
    open,
}) => {
    const professional = await createProfessional(server)
    const page = await open(professional, `pro/${professional.id}`)
    await button(page, "Edit profile").click()
    const chooser = page.waitForEvent("filechooser")
    await button(page, "Add photo").click()
    await (
        await chooser
    ).setFiles({
        name: "yo.jpg",
        mimeType: "image/jpeg",
        buffer: await makeImage(),
    })
    await expect(button(page, "Remove photo")).toBeVisible()
    await button(page, "Couples therapy").click()
    await page.getByLabel("Specialties").fill("tanatologia, Insomnio")
    await button(page, "Add training").click()
    await page.getByLabel("Degree").fill("Licenciatura en Psicología")
    await page.getByLabel("Institution").fill("UNAM")
    await page.getByLabel("Year").fill("2099")

    await page.route("**/media", (route) => route.abort(), { times: 1 })
    await button(page, "Save").click()
    await expect(page.getByText("We could not connect")).toBeVisible()
    await button(page, "Save").click()
    await expect(page.getByText("That year is in the future.")).toBeVisible()
    await page.getByLabel("Year").fill("2012")
    await button(page, "Save").click()

    await expect(page.getByText("2012 · UNAM")).toBeVisible()
    expect(await ok(professional.get("/me/profile"))).toMatchObject({
        specialties: ["Terapia de pareja", "Tanatología", "Insomnio"],
        photoUrl: expect.stringMatching(/^\/media\//),
    })
})
