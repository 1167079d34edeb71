import { professionLabel } from "@avalado/contract/profiles/professions"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import type { Desk } from "../../../hooks/staff/useCaseDesk"
import { useShortcuts } from "../../../hooks/staff/useShortcuts"
import { useIsWide } from "../../../hooks/useIsWide"
import { useLanguage } from "../../../hooks/useLanguage"
import { usePress } from "../../../hooks/usePress"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { IconButton } from "../../common/IconButton"
import { InlineAlert } from "../../common/InlineAlert"
import { Row } from "../../common/Row"
import { Screen } from "../../common/Screen"
import { SCROLL_PROPS } from "../../common/scrollProps"
import { Stack } from "../../common/Stack"
import { CaseNotices } from "./CaseNotices"
import { CasePast } from "./CasePast"
import { CredentialTabs } from "./CredentialTabs"
import { formatWaitSince } from "./waiting"

interface CaseLayoutProps {
    desk: Desk
    /** What is being checked: on top, or in the left pane. */
    evidence: ReactNode
    /** What the reviewer records. */
    children?: ReactNode
    footer?: ReactNode
}

export function CaseLayout({
    desk,
    evidence,
    children,
    footer,
}: CaseLayoutProps): ReactElement {
    const { t } = useTranslation("staff")
    const language = useLanguage()
    const isWide = useIsWide()
    // With large text on a phone, pinned tabs and buttons would leave no room for the evidence.
    const isPinned = !useIsCramped()
    const { staffCase } = desk
    const { professionalId: userId, waitingSince, verifiedState } = staffCase
    const next = usePress(desk.moveOn)
    useShortcuts({ n: next.press })

    const standing = waitingSince
        ? t("case.waited", { time: formatWaitSince(waitingSince) })
        : t(`state.${verifiedState}`)
    const tabs = desk.selected && <CredentialTabs desk={desk} />
    const decision =
        desk.lock === "changed" ? (
            <InlineAlert
                tone="warning"
                message={t("case.changed")}
                action={
                    <Button
                        variant="link"
                        label={t("case.acknowledge")}
                        onPress={desk.acceptChange}
                    />
                }
            />
        ) : (
            footer
        )
    const panes = [
        <>
            {!isPinned && tabs}
            <CaseNotices desk={desk} />
            {evidence}
        </>,
        <>
            {children}
            {!isPinned && decision}
            <CasePast staffCase={staffCase} />
        </>,
    ]
    return (
        <Screen
            title={staffCase.displayName}
            subtitle={`${professionLabel(staffCase.profession, language)} · ${standing}`}
            width={isWide ? "wide" : "column"}
            isFixed={isWide}
            actions={
                <>
                    {isWide && (
                        <IconButton
                            icon="account-outline"
                            label={t("case.profile")}
                            onPress={() => goTo("Profile", { userId })}
                        />
                    )}
                    <IconButton
                        icon="skip-next-outline"
                        label={t("case.next")}
                        onPress={next.press}
                    />
                </>
            }
            toolbar={isPinned && tabs}
            footer={isPinned && decision}
        >
            {isWide ? (
                <Row grow gap="xl" align="stretch">
                    {panes.map((pane, index) => (
                        <ScrollView
                            key={index}
                            {...SCROLL_PROPS}
                            style={styles.pane}
                            contentContainerStyle={styles.content}
                        >
                            {pane}
                        </ScrollView>
                    ))}
                </Row>
            ) : (
                panes.map((pane, index) => <Stack key={index}>{pane}</Stack>)
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    pane: { flex: 1 },
    content: { gap: SPACE.md, paddingBottom: SPACE.xl },
})
