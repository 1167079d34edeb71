import { AxeBuilder } from "@axe-core/playwright"
import { PHONE } from "./support/browser"
import { expect, test } from "./support/fixtures"
import {
    findOverflow,
    goToStop,
    loadStops,
    reloadWithLargeText,
} from "./support/tour"

const NARROWEST = 320

// Spanish texts are the longer ones.
test.use({ locale: "es-MX", contextOptions: { reducedMotion: "reduce" } })

for (const stop of await loadStops()) {
    test(`tour ${stop.feature}: ${stop.name}`, async ({ page, demoServer }) => {
        await page.setViewportSize({
            ...PHONE.viewport,
            width: stop.width ?? PHONE.viewport.width,
        })
        await goToStop(page, demoServer, stop)

        for (const colorScheme of ["light", "dark"] as const) {
            await page.emulateMedia({ colorScheme })
            await page.evaluate(
                () =>
                    new Promise((resolve) =>
                        requestAnimationFrame(() => setTimeout(resolve, 50)),
                    ),
            )
            const axe = new AxeBuilder({ page })
                .setLegacyMode()
                .options({ resultTypes: ["violations"] })
            // Only colours differ between the themes.
            const { violations } = await (
                colorScheme === "dark" ? axe.withRules("color-contrast") : axe
            ).analyze()
            const serious = violations
                .filter(
                    ({ impact }) =>
                        impact === "serious" || impact === "critical",
                )
                .flatMap(({ id, nodes }) =>
                    nodes.map(
                        (node) =>
                            `${id}: ${node.html.replace(/ class=".*?"/g, "")} ${node.failureSummary}`,
                    ),
                )
            expect.soft(serious, `axe, ${colorScheme}`).toEqual([])
        }

        expect.soft(await findOverflow(page), "overflow").toEqual([])
        if (stop.width) return
        await page.setViewportSize({ ...PHONE.viewport, width: NARROWEST })
        await expect
            .poll(() => findOverflow(page), {
                message: `overflow at ${NARROWEST}`,
                timeout: 3000,
            })
            .toEqual([])

        // The app reads the text size as it starts, and a reload would undo a stop's action.
        if (stop.act) return
        await reloadWithLargeText(page)
        expect(await findOverflow(page), "overflow at 200%").toEqual([])
    })
}
