import { defineConfig } from "vitest/config"

export default defineConfig({
    test: {
        globalSetup: "./src/testing/globalSetup.ts",
        testTimeout: 60_000,
        hookTimeout: 120_000,
        // Each file builds its own server, so they can share loaded modules.
        isolate: false,
    },
})
