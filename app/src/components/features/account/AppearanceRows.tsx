import { type Language, LANGUAGES } from "@avalado/contract/core/language"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import {
    THEME_CHOICES,
    usePreferencesStore,
} from "../../../store/preferencesStore"
import { OptionSheet } from "../../common/OptionSheet"
import { SettingsRow } from "../../common/SettingsRow"

// Each in its own language, for someone who cannot read the current one.
const LANGUAGE_NAMES: Record<Language, string> = {
    es: "Español",
    en: "English",
}

export function AppearanceRows(): ReactElement {
    const { t } = useTranslation("account")
    const { theme, language } = usePreferencesStore()
    const [open, setOpen] = useState<"theme" | "language">()
    const close = (): void => setOpen(undefined)
    return (
        <>
            <SettingsRow
                icon="theme-light-dark"
                label={t("theme")}
                value={t(`themes.${theme}`)}
                onPress={() => setOpen("theme")}
            />
            <SettingsRow
                icon="translate"
                label={t("language")}
                value={LANGUAGE_NAMES[language]}
                onPress={() => setOpen("language")}
            />
            <OptionSheet
                title={t("theme")}
                isOpen={open === "theme"}
                onClose={close}
                value={theme}
                options={THEME_CHOICES.map((value) => ({
                    value,
                    label: t(`themes.${value}`),
                }))}
                onChange={(value) =>
                    usePreferencesStore.setState({ theme: value })
                }
            />
            <OptionSheet
                title={t("language")}
                isOpen={open === "language"}
                onClose={close}
                value={language}
                options={LANGUAGES.map((value) => ({
                    value,
                    label: LANGUAGE_NAMES[value],
                }))}
                onChange={(value) =>
                    usePreferencesStore.setState({ language: value })
                }
            />
        </>
    )
}
