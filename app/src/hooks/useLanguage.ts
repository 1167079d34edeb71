import type { Language } from "@avalado/contract/core/language"
import { usePreferencesStore } from "../store/preferencesStore"

export function useLanguage(): Language {
    return usePreferencesStore((state) => state.language)
}
