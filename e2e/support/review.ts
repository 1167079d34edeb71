import { expect, type Page } from "@playwright/test"

export const button = (page: Page, name: string) =>
    page.getByRole("button", { name, exact: true })
export const radio = (page: Page, name: string) =>
    page.getByRole("radio", { name, exact: true })

export async function fillIdentity(page: Page) {
    await button(page, "Same as the profile’s").click()
    await page.getByLabel("Valid through (year)").fill("2099")
    for (const box of await page.getByRole("checkbox").all()) await box.click()
}

export async function approveLicense(page: Page) {
    await button(page, "Same as on the ID").click()
    await expect(button(page, "Approve license")).toBeDisabled()
    await radio(page, "Matches").click()
    await button(page, "Approve license").click()
    await expect(page).not.toHaveURL(page.url())
}
