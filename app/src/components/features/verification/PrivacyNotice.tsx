import { PHOTO_RETENTION_DAYS } from "@avalado/contract/verification/rules"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { goTo } from "../../../navigation/navigate"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { Icon } from "../../common/Icon"
import { Row } from "../../common/Row"
import { Section } from "../../common/Section"
import { Stack } from "../../common/Stack"

const POINTS = [
    ["purpose", "account-check-outline"],
    ["access", "lock-outline"],
    ["retention", "delete-clock-outline"],
] as const

export function PrivacyNotice(): ReactElement {
    const { t } = useTranslation("verification")
    return (
        <Section title={t("capture.privacyTitle")}>
            <Stack gap="side" align="flex-start">
                {POINTS.map(([point, icon]) => (
                    <Row
                        key={point}
                        gap="md"
                        align="flex-start"
                        style={styles.point}
                    >
                        <Icon name={icon} size={28} />
                        <AppText>
                            {t(`capture.privacy.${point}`, {
                                days: PHOTO_RETENTION_DAYS,
                            })}
                        </AppText>
                    </Row>
                ))}
                <Button
                    variant="link"
                    label={t("capture.fullNotice")}
                    onPress={() => goTo("Legal", { name: "privacy" })}
                />
            </Stack>
        </Section>
    )
}

const styles = StyleSheet.create({ point: { alignSelf: "stretch" } })
