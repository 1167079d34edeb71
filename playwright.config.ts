import { defineConfig } from "@playwright/test"
import { LAUNCH_OPTIONS, PHONE } from "./e2e/support/browser"

export default defineConfig({
    testDir: "e2e",
    testMatch: "*.spec.ts",
    fullyParallel: true,
    forbidOnly: !!process.env.CI,
    workers: process.env.CI ? 2 : 1,
    // A test that passes only the second time is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: "list",
    use: {
        ...PHONE,
        launchOptions: LAUNCH_OPTIONS,
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
    },
})
