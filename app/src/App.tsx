import { loadAsync } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { type ReactElement, useEffect, useState } from "react"
import { AppRoot } from "./AppRoot"
import { FONT_FILES } from "./config/theme/fonts"
import { AppProviders } from "./context/AppProviders"
import { GestureRoot } from "./context/GestureRoot"
import { watchConnectivity } from "./services/api/connectivity"
import { startOfflineCache } from "./services/api/offlineCache"
// Draft files are erased at sign-out even if no screen that uses them has loaded.
import "./services/media/keptFiles"
import { startCrashReports } from "./services/monitoring/crashReports"
import { startPhone } from "./services/phone/startPhone"
import { usePreferencesStore } from "./store/preferencesStore"
import { restoreSession } from "./store/sessionStore"

void SplashScreen.preventAutoHideAsync()
startCrashReports()
startOfflineCache()
watchConnectivity()
startPhone()
const starting = Promise.allSettled([
    loadAsync(FONT_FILES),
    usePreferencesStore.persist.rehydrate(),
    restoreSession(),
])

export function App(): ReactElement | null {
    const [isReady, setIsReady] = useState(false)

    useEffect(() => {
        void starting.then(() => {
            setIsReady(true)
            SplashScreen.hide()
        })
    }, [])

    if (!isReady) return null
    return (
        <GestureRoot>
            <AppProviders>
                <AppRoot />
            </AppProviders>
        </GestureRoot>
    )
}
