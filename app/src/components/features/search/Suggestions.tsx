import {
    professionLabel,
    PROFESSIONS,
} from "@avalado/contract/profiles/professions"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useLanguage } from "../../../hooks/useLanguage"
import { useSearchStore } from "../../../store/searchStore"
import { Button } from "../../common/Button"
import { Chip } from "../../common/Chip"
import { ChipStrip } from "../../common/ChipStrip"
import { OptionSheet } from "../../common/OptionSheet"
import { Stack } from "../../common/Stack"

const SHOWN_PROFESSIONS = 5

/** What the empty box offers: this person's recent searches, then the professions. */
export function Suggestions({
    onChoose,
}: {
    onChoose: (text: string) => void
}): ReactElement {
    const { t } = useTranslation("search")
    const language = useLanguage()
    const { recent, forgetTexts } = useSearchStore()
    const [isOpen, setIsOpen] = useState(false)
    const labels = PROFESSIONS.map(({ id }) => professionLabel(id, language))
    return (
        <Stack gap="none">
            {recent.length > 0 && (
                <ChipStrip label={t("recent")}>
                    {recent.map((text) => (
                        <Chip
                            key={text}
                            icon="history"
                            label={text}
                            onPress={() => onChoose(text)}
                        />
                    ))}
                    <Button
                        variant="link"
                        label={t("forgetRecent")}
                        onPress={forgetTexts}
                    />
                </ChipStrip>
            )}
            <ChipStrip label={t("professions")}>
                <Chip
                    icon="format-list-bulleted"
                    label={t("professions")}
                    onPress={() => setIsOpen(true)}
                />
                {labels.slice(0, SHOWN_PROFESSIONS).map((label) => (
                    <Chip
                        key={label}
                        label={label}
                        onPress={() => onChoose(label)}
                    />
                ))}
            </ChipStrip>
            <OptionSheet
                title={t("professions")}
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                options={[...labels]
                    .sort((a, b) => a.localeCompare(b, language))
                    .map((label) => ({ value: label, label }))}
                onChange={onChoose}
            />
        </Stack>
    )
}
