// Stand-ins for native modules. A test file may replace any of them with its own jest.mock.
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
)
jest.mock("@sentry/react-native", () => ({
    init: jest.fn(),
    captureException: jest.fn(),
}))
jest.mock("expo-localization", () => ({
    getLocales: () => [{ languageCode: "en" }],
    getCalendars: () => [{ timeZone: "America/Mexico_City" }],
}))
jest.mock("expo-crypto", () => ({
    randomUUID: require("node:crypto").randomUUID,
}))
jest.mock("expo-linking", () => ({
    createURL: (path) => `avalado://${path}`,
    getInitialURL: jest.fn(async () => null),
    openSettings: jest.fn(),
    openURL: jest.fn(),
}))
jest.mock("expo-image", () => ({
    Image: Object.assign(
        (props) => require("react").createElement("ExpoImage", props),
        {
            clearMemoryCache: jest.fn(),
            clearDiskCache: jest.fn(),
            prefetch: jest.fn(),
        },
    ),
}))
jest.mock("expo-file-system", () => require("./fakeDisk"))
jest.mock("expo-image-picker", () => ({
    ...jest.requireActual("expo-image-picker/src/ImagePicker.types"),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestMediaLibraryPermissionsAsync: jest.fn(async () => ({
        granted: true,
    })),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}))
jest.mock("expo-keep-awake", () => ({
    activateKeepAwakeAsync: jest.fn(async () => undefined),
    deactivateKeepAwake: jest.fn(async () => undefined),
}))
jest.mock("react-native-pdf", () => "Pdf")

jest.mock("../components/common/Glyph", () => ({ Glyph: "Glyph" }))

jest.mock("expo-secure-store", () => {
    const items = new Map()
    return {
        getItemAsync: async (key) => items.get(key) ?? null,
        setItemAsync: async (key, value) => void items.set(key, value),
        deleteItemAsync: async (key) => void items.delete(key),
    }
})

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}))

jest.mock("expo-video", () => ({
    VideoView: "VideoView",
    createVideoPlayer: jest.fn(),
    useVideoPlayer: jest.fn(() => ({
        play: jest.fn(),
        pause: jest.fn(),
        addListener: () => ({ remove: jest.fn() }),
    })),
}))

jest.mock("expo-notifications", () => ({
    AndroidImportance: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(async () => ({
        granted: false,
        canAskAgain: true,
        status: "undetermined",
    })),
    requestPermissionsAsync: jest.fn(async () => ({
        granted: true,
        canAskAgain: true,
        status: "granted",
    })),
    scheduleNotificationAsync: jest.fn(async () => "id"),
    dismissAllNotificationsAsync: jest.fn(async () => undefined),
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    addNotificationReceivedListener: () => ({ remove: jest.fn() }),
}))

// The real sheet waits for a layout, which Jest never makes.
jest.mock("react-native-actions-sheet", () => ({
    ScrollView: require("react-native").ScrollView,
    __esModule: true,
    default: function Sheet({
        children,
        ExtraOverlayComponent,
        onRequestClose,
    }) {
        const { createElement, useRef } = require("react")
        // Like the real one, a swipe calls the handler of the first render.
        const onSwipe = useRef(onRequestClose).current
        return createElement(
            "ActionSheet",
            { testID: "sheet", onSwipe },
            createElement("View", null, children),
            ExtraOverlayComponent,
        )
    },
}))

jest.mock("@shopify/flash-list", () => ({
    FlashList: require("react-native").FlatList,
}))
