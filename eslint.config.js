import js from "@eslint/js"
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript"
import importX from "eslint-plugin-import-x"
import react from "eslint-plugin-react"
import reactHooks from "eslint-plugin-react-hooks"
import reactNative from "eslint-plugin-react-native"
import globals from "globals"
import tseslint from "typescript-eslint"
import { hermesRules } from "./eslint.hermes.js"

// A server folder may import only the folders listed before it.
const SERVER_LAYERS = [
    "platform",
    "accounts",
    "places",
    "media",
    "realtime",
    "notifications",
    "profiles",
    "verification",
    "search",
    "booking",
    "reviews",
    "posts",
    "stats",
    "chat",
    "site",
    "moderation",
    "demo",
    "cli",
]

const TESTS = ["**/*.test.*", "**/__tests__/**", "**/testing/**", "e2e/**"]

const boundaries = [
    ...SERVER_LAYERS.slice(0, -1).map((layer, index) => ({
        target: `./server/src/${layer}`,
        from: SERVER_LAYERS.slice(index + 1).map((up) => `./server/src/${up}`),
    })),
    { target: "./contract", from: ["./app", "./server"] },
    { target: "./app", from: "./server" },
    { target: "./server", from: "./app" },
]

export default tseslint.config(
    {
        ignores: [
            "**/dist/",
            "**/.expo/",
            "**/.cache/",
            "**/.data/",
            "**/*.generated.*",
            "app/android/",
            "app/ios/",
            "test-results/",
            "playwright-report/",
        ],
    },
    js.configs.recommended,
    tseslint.configs.recommended,
    { languageOptions: { globals: globals.node } },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: TESTS,
        plugins: { "import-x": importX },
        settings: {
            "import-x/extensions": [".ts", ".tsx"],
            "import-x/ignore": ["node_modules"],
            "import-x/parsers": {
                "@typescript-eslint/parser": [".ts", ".tsx"],
            },
            "import-x/resolver-next": [
                createTypeScriptImportResolver({
                    project: "{app,contract,server}/tsconfig.json",
                    noWarnOnMultipleProjects: true,
                }),
            ],
        },
        rules: {
            // Following every import is too slow for the commit hook.
            "import-x/no-cycle": [
                process.env.npm_lifecycle_event === "lint" ? "error" : "off",
                { ignoreExternal: true },
            ],
            "import-x/no-restricted-paths": [
                "error",
                { basePath: import.meta.dirname, zones: boundaries },
            ],
            "@typescript-eslint/explicit-function-return-type": [
                "error",
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ["app/**/*.{ts,tsx}"],
        extends: [
            react.configs.flat.recommended,
            react.configs.flat["jsx-runtime"],
        ],
        plugins: { "react-native": reactNative, "react-hooks": reactHooks },
        settings: { react: { version: "19.2" } },
        rules: {
            "react/prop-types": "off",
            "react-hooks/rules-of-hooks": "error",
            "react-hooks/exhaustive-deps": "error",
            "react-native/no-color-literals": "error",
            "react-native/no-inline-styles": "error",
            "react-native/no-raw-text": ["error", { skip: ["AppText"] }],
            "react-native/no-single-element-style-arrays": "error",
            "react-native/no-unused-styles": "error",
            // Metro finds fonts and images only through require.
            "@typescript-eslint/no-require-imports": "off",
        },
    },
    {
        files: ["{app,contract}/src/**/*.{ts,tsx}"],
        ignores: [...TESTS, "**/*.web.*"],
        rules: hermesRules,
    },
    {
        files: ["app/*.js", "app/**/testing/**", "app/**/__tests__/**"],
        languageOptions: { globals: globals.jest },
        rules: { "@typescript-eslint/no-require-imports": "off" },
    },
)
