import "./pluralRules"
import type { Language } from "@avalado/contract/core/language"
import { createInstance, type ResourceLanguage } from "i18next"
import { initReactI18next } from "react-i18next"
import { usePreferencesStore } from "../store/preferencesStore"
import { account } from "./locales/account"
import { auth } from "./locales/auth"
import { booking } from "./locales/booking"
import { chat } from "./locales/chat"
import { common } from "./locales/common"
import { media } from "./locales/media"
import { posts } from "./locales/posts"
import { profiles } from "./locales/profiles"
import { safety } from "./locales/safety"
import { search } from "./locales/search"
import { security } from "./locales/security"
import { staff } from "./locales/staff"
import { verification } from "./locales/verification"

const AREAS = {
    account,
    auth,
    booking,
    chat,
    common,
    media,
    posts,
    profiles,
    safety,
    search,
    security,
    staff,
    verification,
}

declare module "i18next" {
    interface CustomTypeOptions {
        defaultNS: "common"
        resources: { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]["es"] }
    }
}

function textsIn(language: Language): ResourceLanguage {
    return Object.fromEntries(
        Object.entries(AREAS).map(([area, texts]) => [area, texts[language]]),
    )
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
    lng: usePreferencesStore.getState().language,
    resources: { es: textsIn("es"), en: textsIn("en") },
    defaultNS: "common",
    initAsync: false,
    // React escapes what it draws.
    interpolation: { escapeValue: false },
})

usePreferencesStore.subscribe(
    ({ language }) => void i18n.changeLanguage(language),
)
