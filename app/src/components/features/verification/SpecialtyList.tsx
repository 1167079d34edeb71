import { foldText } from "@avalado/contract/core/text"
import { specialtyLabel } from "@avalado/contract/profiles/professions"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useLanguage } from "../../../hooks/useLanguage"
import { AppText } from "../../common/AppText"
import { Row } from "../../common/Row"
import { Section } from "../../common/Section"
import { Stack } from "../../common/Stack"
import { Tag } from "../../common/Tag"
import type { ProfileSlotProps } from "../profiles/ProfileSlotProps"

export function SpecialtyList({
    profile,
}: ProfileSlotProps): ReactElement | null {
    const { t } = useTranslation("verification")
    const language = useLanguage()
    const backed = [
        ...new Set(profile.badges.flatMap(({ specialty }) => specialty ?? [])),
    ]
    const declared = profile.specialties.filter(
        (name) => !backed.some((other) => foldText(other) === foldText(name)),
    )
    if (backed.length + declared.length === 0) return null
    const groups = [
        {
            caption: t("badge.backed"),
            names: backed,
            look: { tone: "success", icon: "check-decagram" },
        },
        { caption: t("badge.declared"), names: declared, look: {} },
    ] as const
    return (
        <Section title={t("badge.specialties")}>
            {groups
                .filter(({ names }) => names.length > 0)
                .map(({ caption, names, look }) => (
                    <Stack key={caption} gap="xs">
                        <AppText variant="small" color="muted">
                            {caption}
                        </AppText>
                        <Row wrap>
                            {names.map((name) => (
                                <Tag
                                    key={name}
                                    label={specialtyLabel(name, language)}
                                    {...look}
                                />
                            ))}
                        </Row>
                    </Stack>
                ))}
        </Section>
    )
}
