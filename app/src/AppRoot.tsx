import { StatusBar } from "expo-status-bar"
import type { ReactElement } from "react"
import { ErrorBoundary } from "./components/common/ErrorBoundary"
import { ErrorState } from "./components/common/ErrorState"
import { useSystemChrome } from "./hooks/useSystemChrome"
import { useTheme } from "./hooks/useTheme"
import { AppNavigation } from "./navigation/AppNavigation"

export function AppRoot(): ReactElement {
    const { isDark } = useTheme()
    useSystemChrome()
    return (
        <ErrorBoundary
            renderFallback={(retry) => (
                <ErrorState error={undefined} onRetry={retry} />
            )}
        >
            <StatusBar style={isDark ? "light" : "dark"} />
            <AppNavigation />
        </ErrorBoundary>
    )
}
