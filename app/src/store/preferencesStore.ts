import type { Language } from "@avalado/contract/core/language"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { getLocales } from "expo-localization"
import { create } from "zustand"
import { createJSONStorage, persist } from "zustand/middleware"

export const THEME_CHOICES = ["system", "light", "dark"] as const
export type ThemeChoice = (typeof THEME_CHOICES)[number]

interface Preferences {
    theme: ThemeChoice
    language: Language
}

/** These belong to the device, and outlast a sign-out. */
export const usePreferencesStore = create<Preferences>()(
    persist(
        (): Preferences => ({
            theme: "system",
            language: getLocales()[0]?.languageCode === "en" ? "en" : "es",
        }),
        {
            name: "avalado.preferences",
            version: 1,
            storage: createJSONStorage(() => AsyncStorage),
            skipHydration: true,
        },
    ),
)
