import type { Case } from "@avalado/contract/verification/cases"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { Divider } from "../../common/Divider"
import { Section } from "../../common/Section"
import { FindingsCard } from "./FindingsCard"
import { HistoryEntry } from "./HistoryEntry"
import { HistorySheet } from "./HistorySheet"

const ENTRIES_SHOWN = 5

export function CasePast({
    staffCase,
}: {
    staffCase: Case
}): ReactElement | null {
    const { t } = useTranslation("staff")
    const [isOpen, setIsOpen] = useState(false)
    const { history, earlierCredentials, isOwn } = staffCase
    if (isOwn) return null
    const hasMore = history.items.length > ENTRIES_SHOWN
    return (
        <>
            <Divider />
            {earlierCredentials.length > 0 && (
                <Section title={t("history.earlier")}>
                    {earlierCredentials.map((credential) => (
                        <FindingsCard
                            key={credential.id}
                            credential={credential}
                        />
                    ))}
                </Section>
            )}
            <Section
                title={t("history.title")}
                action={
                    hasMore && (
                        <Button
                            variant="link"
                            label={t("history.all")}
                            onPress={() => setIsOpen(true)}
                        />
                    )
                }
            >
                {history.items.length === 0 && (
                    <AppText color="muted">{t("history.empty")}</AppText>
                )}
                {history.items.slice(0, ENTRIES_SHOWN).map((entry) => (
                    <HistoryEntry
                        key={entry.id}
                        entry={entry}
                        staffCase={staffCase}
                    />
                ))}
            </Section>
            {isOpen && (
                <HistorySheet
                    staffCase={staffCase}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    )
}
