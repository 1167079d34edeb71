import { hashPassword } from "../server/src/accounts/passwords"
import { at, createPractice } from "../server/src/testing/booking"
import { publish } from "../server/src/testing/posts"
import type { TestServer } from "../server/src/testing/server"
import {
    createClient,
    createProfessional,
    createStaff,
    expect,
    ok,
    test,
} from "./support/fixtures"

// A Monday two to three weeks ahead, whatever today is.
function comingMonday(server: TestServer) {
    const day = server.clock.now()
    day.setUTCDate(day.getUTCDate() + 22 - day.getUTCDay())
    return day.toISOString().slice(0, 10)
}

test("Acceptance 8: a blocked professional leaves search and the feed, and cannot be booked", async ({
    server,
    open,
}) => {
    const { professional, client, book } = await createPractice(server)
    const name = "Bruno Quintanilla"
    await ok(
        professional.put("/me/profile", {
            displayName: name,
            profession: "psicologo",
            specialties: [],
            city: "09003",
            bio: "",
            training: [],
        }),
    )
    await publish(professional, { text: "Consejo de Bruno" })
    await ok(client.put(`/follows/${professional.id}`))
    const page = await open(client)
    await expect(page.getByText("Consejo de Bruno")).toBeVisible()
    await open(client, "search?q=quintanilla")
    await page.getByRole("button", { name }).click()

    await page.getByRole("button", { name: "Report or block" }).click()
    await page.getByRole("button", { name: "Block", exact: true }).click()
    await expect(page.getByText(`Block ${name}?`)).toBeVisible()
    await page
        .getByRole("button", { name: "Block", exact: true })
        .last()
        .click()
    await expect(page.getByText("No professionals match").first()).toBeVisible()
    await open(client)
    await expect(
        page.getByText("Follow professionals to see their posts"),
    ).toBeVisible()
    const startAt = at("09:00", comingMonday(server))
    expect((await book(client, startAt)).status).toBe(404)

    await open(client, "settings/blocked")
    await page.getByRole("button", { name: `Unblock: ${name}` }).click()
    await page.getByRole("button", { name: "Unblock", exact: true }).click()
    await expect(page.getByText("You have not blocked anyone")).toBeVisible()
    expect((await book(client, startAt)).status).toBe(201)
})

test("Acceptance 9: a second report is refused, and a removed post says so", async ({
    server,
    open,
    openAnother,
}) => {
    const author = await createProfessional(server)
    const post = await publish(author, { text: "Compra seguidores" })
    const page = await open(await createClient(server), `posts/${post.id}`)
    async function report() {
        await page.getByRole("button", { name: "Post options" }).click()
        await page.getByRole("button", { name: "Report post" }).click()
        await page.getByRole("radio", { name: "Spam" }).click()
        await page.getByRole("button", { name: "Send report" }).click()
    }
    await report()
    await expect(
        page.getByText("Our team will review your report"),
    ).toBeVisible()
    await report()
    await expect(page.getByText("You have already reported this")).toBeVisible()

    const desk = await openAnother(await createStaff(server), "staff/reports")
    const card = desk
        .getByTestId("report-group")
        .filter({ hasText: "Compra seguidores" })
    await card.getByRole("button", { name: "Remove content" }).click()
    await desk.getByRole("button", { name: "Remove", exact: true }).click()
    await expect(desk.getByText("You removed the content.")).toBeVisible()
    await page.reload()
    await expect(page.getByText("Content removed")).toBeVisible()
    await expect(page.getByText("Compra seguidores")).toHaveCount(0)
})

test("Acceptance 12: deletion ends sign-in, cancels appointments and leaves Former user", async ({
    server,
    open,
    openAnother,
}) => {
    const { professional, confirm } = await createPractice(server)
    const own = { email: "leaver@example.test", password: "una contraseña" }
    const client = await createClient(server, {
        email: own.email,
        passwordHash: await hashPassword(own.password),
    })
    await ok(server.anonymous.post("/auth/login", own))
    const monday = comingMonday(server)
    const past = await confirm(client, at("09:00", monday))
    const future = await confirm(client, at("10:00", monday))
    server.clock.set(at("09:30", monday))
    await ok(professional.post(`/appointments/${past.id}/complete`))
    await ok(
        client.post(`/appointments/${past.id}/review`, {
            stars: 5,
            text: "Muy buena atención",
        }),
    )

    const page = await open(client, "settings/delete-account")
    const remove = page.getByRole("button", { name: "Delete my account" })
    await remove.click()
    await expect(page.getByText("The word must be DELETE.")).toBeVisible()
    await page.getByLabel("Type DELETE to confirm").fill(" delete ")
    await remove.click()
    await expect(page.getByText(/account was deleted/)).toBeVisible()

    expect((await server.anonymous.post("/auth/login", own)).status).toBe(401)
    expect(
        (await ok(professional.get(`/appointments/${future.id}`))).state,
    ).toBe("cancelled")
    const profile = await openAnother(professional, `pro/${professional.id}`)
    await expect(profile.getByText("Former user")).toBeVisible()
    await expect(profile.getByText("Muy buena atención")).toBeVisible()
})

test("staff follow a report to its case, dismiss one, suspend on another and lift it", async ({
    server,
    open,
}) => {
    const name = "Fausto Impostor"
    const accused = await createProfessional(server, { displayName: name })
    const [reporter, staff] = [
        await createClient(server),
        await createStaff(server),
    ]
    const report = () =>
        ok(
            reporter.post("/reports", {
                targetType: "profile",
                targetId: accused.id,
                reason: "false_credentials",
            }),
        )
    await report()
    const page = await open(staff, "staff/reports")
    const card = page.getByTestId("report-group").filter({ hasText: name })
    await card.getByRole("button", { name: "Review their credentials" }).click()
    await expect(page).toHaveURL(new RegExp(`staff/cases/${accused.id}`))
    await open(staff, "staff/reports")
    await card.getByRole("button", { name: "Dismiss" }).click()
    await page.getByRole("button", { name: "Dismiss report" }).click()
    await expect(card).toHaveCount(0)

    await report()
    await page.reload()
    await card.getByRole("button", { name: "Suspend account" }).click()
    await page.getByRole("button", { name: "Suspend", exact: true }).click()
    await expect(page.getByText("Account suspended.")).toBeVisible()
    expect((await accused.get("/me")).status).toBe(403)
    await page.getByRole("button", { name: "Suspended accounts" }).click()
    await page.getByRole("button", { name: `Reinstate: ${name}` }).click()
    await page.getByRole("button", { name: "Reinstate", exact: true }).click()
    await expect(page.getByText("Account reinstated.")).toBeVisible()
    expect((await accused.get("/me")).status).toBe(200)
})

test("a profile stays readable after a restart with the server out of reach", async ({
    server,
    open,
}) => {
    const bio = "Atiendo también sin conexión."
    const professional = await createProfessional(server, { bio })
    const page = await open(
        await createClient(server),
        `pro/${professional.id}`,
    )
    await expect(page.getByText(bio)).toBeVisible()
    await expect
        .poll(() =>
            page.evaluate(() => JSON.stringify([localStorage, sessionStorage])),
        )
        .toContain(bio)
    await page.route(
        (url) => !url.pathname.startsWith("/app/"),
        (route) => route.abort(),
    )
    await page.reload()
    await expect(page.getByText(bio)).toBeVisible()
})
