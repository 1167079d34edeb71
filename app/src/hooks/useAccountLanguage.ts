import { accountApi } from "@avalado/contract/accounts/endpoints"
import type { User } from "@avalado/contract/accounts/schemas"
import { useEffect } from "react"
import { callApi } from "../services/api/client"
import { invalidate, queryClient } from "../services/api/queryClient"
import { createLogger } from "../services/monitoring/logger"
import { usePreferencesStore } from "../store/preferencesStore"
import { useIsOnline } from "./useIsOnline"
import { useLanguage } from "./useLanguage"

const log = createLogger("language")

/** Keeps mailed notices, and texts that the server writes, in the app's language. */
export function useAccountLanguage(user: User | undefined): void {
    const language = useLanguage()
    const isOnline = useIsOnline()
    const isBehind = !!user && user.language !== language

    useEffect(() => {
        if (!isBehind || !isOnline) return
        callApi(accountApi.setPreferences, { body: { language } })
            .then(() => invalidate(accountApi.me))
            .catch((error) => log.warn("Could not save the language", error))
    }, [isBehind, isOnline, language])

    useEffect(
        () =>
            usePreferencesStore.subscribe((now, before) => {
                if (now.language !== before.language)
                    void queryClient.invalidateQueries()
            }),
        [],
    )
}
