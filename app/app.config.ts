import type { ExpoConfig } from "expo/config"
import { withEntitlementsPlist } from "expo/config-plugins"

const APP_ID = process.env.APP_ID || "mx.avalado.app"
const serverUrl = process.env.EXPO_PUBLIC_API_URL
if (serverUrl && !/^https?:\/\/[^/\s]+\/*$/.test(serverUrl)) {
    throw new Error(
        "EXPO_PUBLIC_API_URL must be an address such as https://avalado.example",
    )
}

// Shared and mailed links open the app once this host vouches for it.
const linkHost = serverUrl?.startsWith("https:")
    ? new URL(serverUrl).hostname
    : undefined

// Expo reads this file alone, so these repeat the theme's `fill` and `page`.
const TEAL = "#27758A"
const PAGE = { light: "#FFFFFF", dark: "#323232" }
const brand = (name: string): string => `./src/assets/brand/${name}.png`

const PERMISSION_TEXTS = {
    es: {
        NSMicrophoneUsageDescription:
            "Avalado usa el micrófono solo cuando grabas un video para publicarlo.",
        NSCameraUsageDescription:
            "Avalado usa la cámara para fotografiar tu identificación y para las fotos que decidas compartir.",
        NSPhotoLibraryUsageDescription:
            "Avalado usa las fotos y los videos que elijas para tu identificación, tu perfil, tus publicaciones y tus mensajes.",
    },
    en: {
        NSMicrophoneUsageDescription:
            "Avalado uses the microphone only when you record a video to publish.",
        NSCameraUsageDescription:
            "Avalado uses the camera to photograph your ID and for the photos you choose to share.",
        NSPhotoLibraryUsageDescription:
            "Avalado uses the photos and videos you choose for your ID, profile, posts and messages.",
    },
}

// Expo's template and some libraries ask for these, and the app uses none.
const UNUSED_PERMISSIONS = [
    "DOWNLOAD_WITHOUT_NOTIFICATION",
    "READ_MEDIA_IMAGES",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
]

const config: ExpoConfig = {
    name: "Avalado",
    slug: "avalado",
    scheme: "avalado",
    version: "0.1.0",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: brand("icon"),
    locales: {
        es: { ios: PERMISSION_TEXTS.es },
        en: { ios: PERMISSION_TEXTS.en },
    },
    ios: {
        bundleIdentifier: APP_ID,
        supportsTablet: true,
        associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
        infoPlist: { CFBundleDevelopmentRegion: "es" },
    },
    android: {
        package: APP_ID,
        // Chats and drafts stay out of the phone's cloud backup.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: brand("adaptive"),
            monochromeImage: brand("adaptive"),
            backgroundColor: TEAL,
        },
        intentFilters: linkHost
            ? [
                  {
                      action: "VIEW",
                      autoVerify: true,
                      category: ["BROWSABLE", "DEFAULT"],
                      data: {
                          scheme: "https",
                          host: linkHost,
                          pathPrefix: "/app/",
                      },
                  },
              ]
            : undefined,
        blockedPermissions: UNUSED_PERMISSIONS.map(
            (name) => `android.permission.${name}`,
        ),
    },
    web: {
        bundler: "metro",
        output: "single",
        lang: "es",
        favicon: brand("favicon"),
    },
    experiments: { baseUrl: "/app" },
    plugins: [
        // It makes a release build upload source maps, which fails without Sentry.
        ...(process.env.EXPO_PUBLIC_SENTRY_DSN
            ? ["@sentry/react-native/expo"]
            : []),
        [
            "expo-image-picker",
            {
                cameraPermission: PERMISSION_TEXTS.es.NSCameraUsageDescription,
                photosPermission:
                    PERMISSION_TEXTS.es.NSPhotoLibraryUsageDescription,
                microphonePermission:
                    PERMISSION_TEXTS.es.NSMicrophoneUsageDescription,
            },
        ],
        ["expo-secure-store", { faceIDPermission: false }],
        ["expo-notifications", { icon: brand("notification"), color: TEAL }],
        [
            "expo-splash-screen",
            {
                image: brand("splash"),
                imageWidth: 120,
                backgroundColor: PAGE.light,
                dark: {
                    image: brand("splash-dark"),
                    backgroundColor: PAGE.dark,
                },
            },
        ],
    ],
}

// Notifications are local, and a free Apple account cannot sign an app that asks for remote ones.
export default withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"]
    return entitlements
})
