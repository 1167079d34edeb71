import type { Page } from "@playwright/test"
import { at, createPractice, MONDAY } from "../server/src/testing/booking"
import { TEST_START } from "../server/src/testing/clock"
import { button, loseReply } from "./support/controls"
import {
    createClient,
    createProfessional,
    expect,
    ok,
    test,
} from "./support/fixtures"

// Monday 1 February 2027, 06:00: that morning's slots are the first on offer.
test.beforeEach(({ server }) => server.clock.set(TEST_START))

const times = (page: Page) =>
    page.getByRole("radiogroup", { name: "Times" }).getByRole("radio")
const card = (page: Page) => page.getByTestId("appointment")

test("Acceptance 4: the hours give two slots, and a booking leaves one", async ({
    server,
    open,
    openAnother,
}) => {
    const professional = await createProfessional(server)
    const desk = await open(professional, "services")
    await button(desk, "Add a service").click()
    await desk.getByLabel("Service name").fill("Consulta")
    await desk.getByLabel("Price in pesos").fill("1.200")
    await button(desk, "Save").click()
    await expect(desk.getByText(/unclear whether the dot/)).toBeVisible()
    await desk.getByLabel("Price in pesos").fill("$1,200.50")
    await button(desk, "Save").click()
    await button(desk, "Set hours").click()
    await button(desk, "Add hours on Monday").click()
    await desk.getByLabel("Monday, hours 1, to").fill("11")
    await button(desk, "Save").click()
    await expect(desk.getByText("Hours saved")).toBeVisible()

    const [first, second] = [
        await createClient(server),
        await createClient(server),
    ]
    const phone = await openAnother(first, `pro/${professional.id}`)
    await button(phone, "Book").click()
    await expect(times(phone)).toHaveText(["09:00", "10:00"])
    await times(phone).first().click()
    await expect(
        phone.getByText(/has not completed the check/).last(),
    ).toBeInViewport()
    await phone.getByLabel("Note").fill("Primera vez")
    await button(phone, "Confirm booking").dblclick()
    await expect(card(phone)).toHaveText([/09:00–10:00.*Consulta.*Requested/s])
    expect((await ok(first.get("/appointments"))).items).toMatchObject([
        { note: "Primera vez", priceMxn: 1200.5 },
    ])

    await desk.goto(`${server.url}/app/notifications`)
    await expect(button(desk, /Carla Cliente.*February 1.*09:00/)).toBeVisible()

    const other = await openAnother(second, `pro/${professional.id}/book`)
    await expect(times(other)).toHaveText(["10:00"])
})

test("Acceptance 5: of two clients at one slot, one is told it is gone", async ({
    server,
    open,
    openAnother,
}) => {
    const { professional, client } = await createPractice(server)
    const path = `pro/${professional.id}/book`
    const pages = [
        await open(client, path),
        await openAnother(await createClient(server), path),
    ]
    for (const page of pages) {
        await times(page).first().click()
        await page.getByLabel("Note").fill("Me urge")
    }
    const statuses = await Promise.all(
        pages.map(async (page) => {
            const reply = page.waitForResponse(/\/appointments$/)
            await button(page, "Confirm booking").click()
            return (await reply).status()
        }),
    )
    expect(statuses.toSorted()).toEqual([201, 409])
    const [winner, loser] = [201, 409].map((s) => pages[statuses.indexOf(s)])
    await expect(card(winner)).toContainText("Requested")
    await expect(
        loser.getByText("That time is no longer available"),
    ).toBeVisible()
    await expect(times(loser)).toHaveText(["10:00"])
    await times(loser).click()
    await expect(loser.getByLabel("Note")).toHaveValue("Me urge")
})

test("Acceptance 6: a review is offered after completion, and only once", async ({
    server,
    open,
    openAnother,
}) => {
    const { professional, client, book } = await createPractice(server)
    const { id } = await ok(book(client, at("09:00", "2027-02-01")))
    const desk = await open(professional, "calendar")
    await button(desk, "Accept").click()
    await expect(card(desk)).toContainText("Confirmed")
    await expect(button(desk, "Mark completed")).toBeHidden()
    const phone = await openAnother(client, "appointments")
    await expect(card(phone)).toContainText("Confirmed")
    await expect(button(phone, "Write a review")).toBeHidden()

    server.clock.set(at("10:00", "2027-02-01"))
    await desk.reload()
    await button(desk, "Mark completed").click()
    await expect(card(desk)).toContainText("Completed")
    await phone.getByRole("radio", { name: "Past" }).click()
    await button(phone, "Write a review").click()
    await phone.getByRole("radio", { name: "4 stars" }).click()
    await phone.getByLabel("Your experience").fill("Muy atento y puntual.")
    await button(phone, "Publish review").click()
    await expect(card(phone)).toBeVisible()
    await expect(button(phone, "Write a review")).toBeHidden()

    await phone.goto(`${server.url}/app/appointments/${id}/review`)
    await expect(phone.getByText(/already reviewed/)).toBeVisible()
    await expect(button(phone, "Publish review")).toBeHidden()
    await phone.goto(`${server.url}/app/pro/${professional.id}`)
    await expect(phone.getByTestId("review")).toContainText("Muy atento")
})

test("a client in Cancún reads Tijuana's time, and a lost reply books once", async ({
    server,
    openAnother,
}) => {
    const { professional, client } = await createPractice(server, {
        city: "02004",
        start: "22:00",
        end: "23:00",
    })
    const page = await openAnother(client, `pro/${professional.id}/book`, {
        timezoneId: "America/Cancun",
    })
    await page.getByRole("radio", { name: /February 8/ }).click()
    await expect(page.getByText("Times are in Tijuana time.")).toBeVisible()
    await times(page).click()
    await page.context().setOffline(true)
    await expect(page.getByText(/need a connection/)).toBeVisible()
    await expect(button(page, "Confirm booking")).toBeDisabled()
    await page.context().setOffline(false)

    await loseReply(page, /\/appointments$/)
    await button(page, "Confirm booking").click()
    await expect(page.getByText(/could not connect/)).toBeVisible()
    await button(page, "Confirm booking").click()
    await expect(card(page)).toHaveText([/Feb 8.*22:00–23:00 \(Tijuana time\)/])
    await button(page, "Message").click()
    await expect(page).toHaveURL(new RegExp(`chats/${professional.id}`))
})

test("a late answer says why, and blocking a booked date warns", async ({
    server,
    open,
}) => {
    const { professional, client, book, confirm, times } =
        await createPractice(server)
    await confirm(client, at("09:00"))
    const { id } = await ok(book(client, at("10:00")))
    const page = await open(professional, `appointments/${id}`)
    await button(page, "Decline").click()
    await ok(client.post(`/appointments/${id}/cancel`))
    await button(page, "Decline").last().click()
    await expect(page.getByText(/already cancelled/)).toBeVisible()
    await expect(page.getByText("Carla Cliente cancelled it.")).toBeVisible()

    await page.goto(`${server.url}/app/availability`)
    await page.getByLabel("Date to block").fill("2027-01-31")
    await button(page, "Save").click()
    await expect(page.getByLabel("Date to block")).toBeFocused()
    await expect(page.getByText("That date has passed.")).toBeVisible()
    await page.getByLabel("Date to block").fill(MONDAY)
    await expect(
        page.getByText(/You have 1 appointment that day/),
    ).toBeVisible()
    await button(page, "Save").click()
    await expect(page.getByText("Hours saved")).toBeVisible()
    expect(await times(client)).toEqual([])
})

test("a price changed under a client is shown before booking, and deleting keeps the appointment", async ({
    server,
    open,
    openAnother,
}) => {
    const { professional, client } = await createPractice(server)
    const phone = await openAnother(client, `pro/${professional.id}`)
    await button(phone, "10:00").click()
    await expect(button(phone, "Confirm booking")).toBeEnabled()
    const desk = await open(professional, "services")
    await desk.getByRole("button", { name: /Consulta/ }).click()
    await desk.getByLabel("Price in pesos").fill("1 200")
    await button(desk, "Save").click()
    await expect(desk.getByRole("button", { name: /1,200/ })).toBeVisible()

    await button(phone, "Confirm booking").click()
    await expect(phone.getByText(/service has just changed/)).toBeVisible()
    await expect(phone.getByRole("radio", { name: /1,200/ })).toBeVisible()
    await times(phone).last().click()
    await button(phone, "Confirm booking").click()
    await expect(card(phone)).toContainText("10:00–11:00")

    await desk.getByRole("button", { name: /Consulta/ }).click()
    await desk.getByLabel("Service name").fill("A medias")
    await button(desk, "Delete service").click()
    await button(desk, "Delete service").last().click()
    await expect(desk.getByText("You offer no services yet")).toBeVisible()
    await phone.reload()
    await expect(card(phone)).toContainText("Consulta")
})

test("only a time in view can be confirmed, and choosing one shows its summary", async ({
    server,
    open,
}) => {
    const { professional, client } = await createPractice(server)
    const page = await open(client, `pro/${professional.id}/book`)
    await page.setViewportSize({ width: 320, height: 480 })
    for (const leave of [
        page.getByRole("radio", { name: /February 8/ }),
        button(page, "Later days"),
    ]) {
        await times(page).first().click()
        await expect(button(page, "Confirm booking")).toBeEnabled()
        await leave.click()
        await expect(button(page, "Choose a time")).toBeDisabled()
    }
    await page.emulateMedia({ reducedMotion: "reduce" })
    await times(page).first().click()
    await expect(page.getByText("Monday, February 15, 2027")).toBeInViewport()
    await expect(
        page.getByRole("heading", { name: "Your appointment" }),
    ).toBeInViewport()
})

test("a review whose reply is lost is shown as written", async ({
    server,
    open,
}) => {
    const { professional, client, confirm } = await createPractice(server)
    const { id } = await confirm(client, at("09:00", "2027-02-01"))
    server.clock.set(at("10:00", "2027-02-01"))
    await ok(professional.post(`/appointments/${id}/complete`))
    const page = await open(client, `appointments/${id}/review`)
    await page.getByRole("radio", { name: "5 stars" }).click()
    await page.getByLabel("Your experience").fill("Muy atento y puntual.")
    await loseReply(page, /\/review$/)
    await button(page, "Publish review").click()
    await button(page, "See reviews").click()
    await expect(page.getByTestId("review")).toContainText("Muy atento")
})
