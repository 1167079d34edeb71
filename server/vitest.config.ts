import { availableParallelism } from "node:os"
import { defineConfig } from "vitest/config"

export default defineConfig({
    test: {
        globalSetup: "./src/testing/globalSetup.ts",
        testTimeout: 60_000,
        hookTimeout: 120_000,
        // Each file builds its own server, so they can share loaded modules.
        isolate: false,
        // The default leaves a core idle, which on two cores doubles the time.
        maxWorkers: Math.min(availableParallelism(), 4),
    },
})
