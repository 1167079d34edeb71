import type { Page } from "@playwright/test"
import {
    deskOf,
    freshLicenseNumber,
    sendIdentity,
    sendLicense,
} from "../server/src/testing/credentials"
import { makeImage } from "../server/src/testing/media"
import {
    createClient,
    createProfessional,
    createStaff,
    expect,
    ok,
    test,
} from "./support/fixtures"
import { approveLicense, button, fillIdentity, radio } from "./support/review"

async function choosePhoto(page: Page, side: string, width = 900) {
    const chooser = page.waitForEvent("filechooser")
    await button(page, `Choose photo: ${side}`).click()
    const buffer = await makeImage(width, Math.round(width * 0.63))
    await (
        await chooser
    ).setFiles({ name: "ine.jpg", mimeType: "image/jpeg", buffer })
}

test("Acceptance 2: an approved license puts a profile among the verified, with two badges", async ({
    server,
    open,
    openAnother,
}) => {
    const person = await createProfessional(server, {
        displayName: "Iris Quintanar Vela",
    })
    const staff = await createStaff(server)
    await ok(
        deskOf(staff).approve(await ok(sendIdentity(person)), {
            legalName: "QUINTANAR VELA IRIS",
        }),
    )
    await ok(sendLicense(person, { licenseNumber: "8123456" }))

    const client = await open(await createClient(server), "search?q=Quintanar")
    const result = client.getByTestId("search-result")
    await expect(result).toContainText("Not verified")
    await client.getByText("Verified only").first().click()
    await expect(client.getByText("No professionals match")).toBeVisible()

    await approveLicense(await openAnother(staff, `staff/cases/${person.id}`))
    await client.reload()
    await expect(client).toHaveURL(/verified=true/)
    await result.click()
    await expect(client.getByTestId("badge")).toHaveCount(2)
    await client.getByTestId("badge").last().click()
    await expect(client.getByRole("dialog")).toContainText(/8123456.*UNAM/)
})

test("Acceptance 3: a license that does not match the registry cannot be approved", async ({
    server,
    open,
}) => {
    const [person, staff] = [
        await createProfessional(server),
        await createStaff(server),
    ]
    const desk = deskOf(staff)
    await ok(desk.approve(await ok(sendIdentity(person))))
    const license = await ok(sendLicense(person))
    const message =
        "A license that does not match the registry cannot be approved."

    const page = await open(staff, `staff/cases/${person.id}`)
    await radio(page, "No match").click()
    await expect(page.getByText(message)).toBeVisible()
    await expect(button(page, "Approve license")).toBeDisabled()
    await page.keyboard.press("Control+Enter")
    expect(await desk.approve(license)).toMatchObject({
        status: 409,
        body: { message },
    })
    expect((await desk.open(person.id)).credentials[1].state).toBe("pending")
})

for (const width of [390, 1280]) {
    test(`rejection, resubmission, approval and revocation at ${width} wide`, async ({
        server,
        open,
        openAnother,
    }) => {
        const [person, staff] = [
            await createProfessional(server),
            await createStaff(server),
        ]
        const licenseNumber = freshLicenseNumber()
        await ok(sendIdentity(person))
        await ok(sendLicense(person))
        const viewport = { width, height: 844 }
        const desk = await openAnother(staff, `staff/cases/${person.id}`, {
            viewport,
        })
        const openCase = () =>
            desk.goto(`${server.url}/app/staff/cases/${person.id}`)

        await expect(desk.getByRole("img", { name: "Front" })).toBeVisible()
        const photo = desk.getByRole("img", { name: "Front" })
        const whole = (await photo.boundingBox())!
        await button(desk, "Zoom in: Front").click()
        const zoomed = (await photo.boundingBox())!
        expect(zoomed.width).toBeCloseTo(whole.width * 1.6, 0)
        await desk.mouse.move(whole.x + 100, whole.y + 100)
        await desk.mouse.down()
        await desk.mouse.move(whole.x + 150, whole.y + 100, { steps: 5 })
        await desk.mouse.up()
        expect((await photo.boundingBox())!.x).toBeGreaterThan(zoomed.x + 30)
        await desk.keyboard.press("f")
        expect(
            await desk.getByRole("img", { name: "Back" }).boundingBox(),
        ).toEqual(whole)
        await fillIdentity(desk)
        await button(desk, "Approve identity").click()
        await desk
            .getByRole("heading", { name: "What the registry shows" })
            .waitFor()
        if (width > 900) await desk.keyboard.press("r")
        else await button(desk, "Reject").click()
        await radio(desk, "The number is not in the registry").click()
        await desk
            .getByLabel("Message to the applicant")
            .fill("Falta un dígito")
        await desk.getByLabel("Private note").fill("Solo para el equipo")
        await button(desk, "Confirm rejection").click()
        await expect(desk).not.toHaveURL(new RegExp(person.id))

        const page = await open(person, "verification")
        await page.setViewportSize(viewport)
        const card = page.getByTestId("credential-license")
        await expect(card).toContainText(
            /Rejected.*not in the registry.*Falta un dígito/s,
        )
        await expect(card).not.toContainText("Solo para el equipo")
        await button(page, "Correct and resend").click()
        await expect(page.getByLabel("Institution")).toHaveValue("UNAM")
        await page.getByLabel("License number").fill(`Céd. ${licenseNumber}`)
        await button(page, "Send for review").click()
        await expect(card).toContainText(
            new RegExp(`License ${licenseNumber}.*Under review`),
        )

        await openCase()
        await expect(
            desk.getByText(/Earlier rejections: The number is not/),
        ).toBeVisible()
        await approveLicense(desk)
        await page.reload()
        await expect(page.getByText("Your profile is verified")).toBeVisible()

        await openCase()
        await desk.getByRole("tab", { name: /^License/ }).click()
        await button(desk, "Revoke").click()
        await radio(desk, "The registry shows a sanction").click()
        await button(desk, "Confirm revocation").click()
        await expect(desk).not.toHaveURL(new RegExp(person.id))
        await page.reload()
        await expect(card).toContainText("Revoked")
        await expect(
            page.getByText("Your profile is not verified yet"),
        ).toBeVisible()
    })
}

test("ID photos outlast a failed upload and a restart, and leave the device once sent", async ({
    server,
    open,
    pageErrors,
}) => {
    const page = await open(
        await createProfessional(server),
        "verification/identity",
    )
    await button(page, "Agree and continue").click()
    await choosePhoto(page, "Front", 400)
    await expect(page.getByRole("alert")).toContainText("300")
    await choosePhoto(page, "Front")
    await expect(page.getByText("Photo needed: back")).toBeVisible()
    await expect(button(page, "Send for review")).toBeDisabled()
    await choosePhoto(page, "Back")
    await expect(button(page, "Retake: Back")).toBeVisible()

    await page.route("**/media", (route) => route.abort())
    await button(page, "Send for review").click()
    await expect(button(page, "Retry")).toBeVisible()
    await page.unroute("**/media")
    pageErrors.length = 0
    await page.reload()
    await expect(button(page, "Retake: Back")).toBeVisible()
    await button(page, "Send for review").click()
    await expect(page.getByTestId("credential-identity")).toContainText(
        "Under review",
    )

    await button(page, "Withdraw").click()
    await page
        .getByRole("dialog")
        .getByRole("button", { name: "Withdraw" })
        .click()
    await button(page, "Send ID").click()
    await button(page, "Agree and continue").click()
    await expect(button(page, "Take photo: Front")).toBeVisible()
})
