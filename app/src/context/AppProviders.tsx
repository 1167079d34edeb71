import { QueryClientProvider } from "@tanstack/react-query"
import type { ReactElement, ReactNode } from "react"
import { I18nextProvider } from "react-i18next"
import {
    initialWindowMetrics,
    SafeAreaProvider,
} from "react-native-safe-area-context"
import { i18n } from "../i18n/i18n"
import { queryClient } from "../services/api/queryClient"
import { ThemeProvider } from "./ThemeContext"

export function AppProviders({
    children,
}: {
    children: ReactNode
}): ReactElement {
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <I18nextProvider i18n={i18n}>
                <QueryClientProvider client={queryClient}>
                    <ThemeProvider>{children}</ThemeProvider>
                </QueryClientProvider>
            </I18nextProvider>
        </SafeAreaProvider>
    )
}
