const { availableParallelism } = require("node:os")

// West of UTC, as the app's users are.
process.env.TZ = "America/Mexico_City"

// These ship as ES modules or with JSX.
const UNCOMPILED =
    "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@sentry|@shopify|standard-navigation"

module.exports = {
    testTimeout: 60_000,
    // The default leaves a core idle.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: ["ios", "android"].map((platform) => ({
        preset: `jest-expo/${platform}`,
        displayName: platform,
        roots: ["<rootDir>/src"],
        testMatch: ["**/*.test.ts?(x)"],
        resolver: "react-native-worklets/jest/resolver",
        setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
        moduleNameMapper: {
            "^@avalado/contract/(.*)$": "<rootDir>/../contract/src/$1",
        },
        transformIgnorePatterns: [
            `/node_modules/(?!${UNCOMPILED})`,
            "/node_modules/react-native-worklets/plugin/",
        ],
    })),
}
