import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "../../common/AppText"
import { Icon } from "../../common/Icon"
import { Row } from "../../common/Row"
import { Section } from "../../common/Section"
import { Stack } from "../../common/Stack"
import type { ProfileSlotProps } from "./ProfileSlotProps"

export function TrainingSection({
    profile,
}: ProfileSlotProps): ReactElement | null {
    const { t } = useTranslation("profiles")
    if (profile.training.length === 0) return null
    return (
        <Section title={t("training")}>
            {profile.training.map(({ degree, institution, year }, index) => (
                <Row key={index} gap="ms" align="flex-start">
                    <Icon name="school-outline" />
                    <Stack gap="none" grow>
                        <AppText variant="strong">{degree}</AppText>
                        <AppText variant="small" color="muted">
                            {year} · {institution}
                        </AppText>
                    </Stack>
                </Row>
            ))}
            <AppText variant="caption" color="muted">
                {t("trainingNote")}
            </AppText>
        </Section>
    )
}
