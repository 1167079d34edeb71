import {
    professionLabel,
    specialtyLabel,
} from "@avalado/contract/profiles/professions"
import type { Badge } from "@avalado/contract/verification/badges"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useLanguage } from "../../../hooks/useLanguage"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { Icon } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"
import { Section } from "../../common/Section"
import type { ProfileSlotProps } from "../profiles/ProfileSlotProps"
import { BadgeSheet } from "./BadgeSheet"
import { KIND_ICONS } from "./kindIcons"

export function BadgesSection({
    profile,
}: ProfileSlotProps): ReactElement | null {
    const { t } = useTranslation("verification")
    const language = useLanguage()
    const isCramped = useIsCramped()
    const [opened, setOpened] = useState<Badge>()
    if (profile.badges.length === 0) return null

    function titleOf({ profession, specialty }: Badge): string {
        if (!profession) return t("badge.identity")
        const name = professionLabel(profession, language)
        return specialty
            ? `${name} · ${specialtyLabel(specialty, language)}`
            : name
    }

    return (
        <Section title={t("badge.section")}>
            <View>
                {profile.badges.map((badge) => (
                    <ListRow
                        key={badge.licenseNumber ?? badge.kind}
                        testID="badge"
                        leading={
                            !isCramped && (
                                <Icon
                                    name={KIND_ICONS[badge.kind]}
                                    size={32}
                                    color="success"
                                />
                            )
                        }
                        title={titleOf(badge)}
                        subtitle={
                            badge.licenseNumber
                                ? `${t("numbered", { number: badge.licenseNumber })} · ${badge.institution}`
                                : t("badge.identityLine")
                        }
                        trailing={<Icon name="chevron-right" color="muted" />}
                        onPress={() => setOpened(badge)}
                    />
                ))}
            </View>
            {opened && (
                <BadgeSheet
                    badge={opened}
                    onClose={() => setOpened(undefined)}
                />
            )}
        </Section>
    )
}
