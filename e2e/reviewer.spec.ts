import {
    deskOf,
    editProfile,
    sendIdentity,
    sendLicense,
} from "../server/src/testing/credentials"
import {
    createProfessional,
    createStaff,
    expect,
    ok,
    test,
} from "./support/fixtures"
import { button, fillIdentity, radio } from "./support/review"

test("a held or changed case cannot be decided, and warnings are put to the reviewer", async ({
    server,
    open,
    openAnother,
}) => {
    const [person, staff] = [
        await createProfessional(server),
        await createStaff(server),
    ]
    await ok(sendIdentity(person))
    const page = await open(staff, `staff/cases/${person.id}`)
    await expect(page.getByText("Case claimed")).toBeVisible()
    await fillIdentity(page)

    const second = await openAnother(
        await createStaff(server),
        `staff/cases/${person.id}`,
    )
    await expect(second.getByText(/Sara Revisora has this case/)).toBeVisible()
    await expect(button(second, "Reject")).toBeDisabled()

    await editProfile(person, { displayName: "Otro Nombre Distinto" })
    await page.keyboard.press("Control+Enter")
    await button(page, "Approve anyway").click()
    await button(page, "Review it again").click()
    await expect(page.getByLabel("Legal name")).toHaveValue("Pablo Pérez Luna")
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCount(0)
    await expect(
        page.getByText("The legal name differs from the profile’s."),
    ).toBeVisible()
    expect((await deskOf(staff).open(person.id)).credentials[0].state).toBe(
        "pending",
    )
})

test("a reviewer rotates a photo, visits the registry without losing what was typed, and postpones", async ({
    server,
    open,
}) => {
    const person = await createProfessional(server)
    const staff = await createStaff(server)
    const identity = await ok(sendIdentity(person))
    const { licenseNumber } = await ok(sendLicense(person))
    const registryUrl = `${server.url}/robots.txt`
    server.context.settings.REGISTRY_URL = registryUrl

    const page = await open(staff, `staff/cases/${person.id}`)
    await page.context().grantPermissions(["clipboard-read", "clipboard-write"])
    await page
        .getByRole("button", { name: /^Rotate/ })
        .first()
        .click()
    await expect(page.locator('[style*="rotate(90deg)"]')).toHaveCount(1)

    await ok(deskOf(staff).approve(identity))
    await page.reload()
    await button(page, "Same as on the ID").click()
    await page.getByRole("button", { name: /^Copy/ }).click()
    await expect
        .poll(() => page.evaluate(() => navigator.clipboard.readText()))
        .toBe(licenseNumber)
    const tab = page.context().waitForEvent("page")
    await page.getByRole("button", { name: /^Open.*registry/ }).click()
    await expect(await tab).toHaveURL(registryUrl)
    await (await tab).close()
    await expect(page.getByRole("textbox").first()).toHaveValue(
        "PÉREZ LUNA PABLO",
    )
    await button(page, "The registry is down: postpone").click()
    await expect(
        page.getByText(/Case postponed for .*end of the queue/),
    ).toBeVisible()
})

test("skipping walks down the queue, and never back to a skipped case", async ({
    server,
    open,
}) => {
    const ids: string[] = []
    for (let count = 0; count < 3; count++) {
        const person = await createProfessional(server, {
            profession: "urbanista",
        })
        await ok(sendIdentity(person))
        ids.push(person.id)
    }
    const page = await open(await createStaff(server), "staff/cases")
    await button(page, "Filters").click()
    await button(page, "Profession: Any").click()
    await radio(page, "Urban planner").click()
    await button(page, "Show cases").click()
    await button(page, "Review the next case").click()
    for (const id of ids) {
        await expect(page).toHaveURL(new RegExp(id))
        await button(page, "Next case").click()
    }
    await expect(
        page.getByText("You have reached the end of the queue"),
    ).toBeVisible()
    await button(page, "Review the next case").click()
    await expect(page).toHaveURL(new RegExp(ids[0]!))
})

test("revoking an impostor from a hint leads back to the true holder's case", async ({
    server,
    open,
}) => {
    const staff = await createStaff(server)
    const desk = deskOf(staff)
    const impostor = await createProfessional(server, {
        displayName: "Fausto Impostor",
    })
    const { licenseNumber } = (await desk.verify(impostor)).license
    const holder = await createProfessional(server)
    await ok(desk.approve(await ok(sendIdentity(holder))))
    await ok(sendLicense(holder, { licenseNumber }))

    const page = await open(staff, `staff/cases/${holder.id}`)
    await button(page, "Same as on the ID").click()
    await button(page, "Open the case of Fausto Impostor").click()
    await page.getByRole("tab", { name: /^License.*Approved/ }).click()
    await button(page, "Revoke").click()
    await radio(page, "It could not be confirmed as genuine").click()
    await button(page, "Confirm revocation").click()

    await expect(page).toHaveURL(new RegExp(holder.id))
    await radio(page, "Matches").click()
    // The next case is slow to come, and Revoke must not take a second tap meanwhile.
    await page.route("**/staff/queue/next", () => undefined)
    await button(page, "Approve license").click()
    await button(page, "Approve anyway").click()
    await expect(button(page, "Revoke")).toBeDisabled()
    expect((await desk.open(holder.id)).verifiedState).toBe("verified")
})
