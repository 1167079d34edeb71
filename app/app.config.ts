import type { ExpoConfig } from "expo/config"

const config: ExpoConfig = {
    name: "Avalado",
    slug: "avalado",
    scheme: "avalado",
    version: "0.1.0",
    userInterfaceStyle: "automatic",
    web: { bundler: "metro", output: "single", lang: "es" },
    experiments: { baseUrl: "/app" },
    plugins: ["@sentry/react-native/expo"],
}

export default config
