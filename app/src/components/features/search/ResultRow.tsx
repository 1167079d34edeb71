import {
    professionLabel,
    specialtyLabel,
} from "@avalado/contract/profiles/professions"
import type { Card } from "@avalado/contract/search/schemas"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { useLanguage } from "../../../hooks/useLanguage"
import { AppText } from "../../common/AppText"
import { Avatar } from "../../common/Avatar"
import { ListRow } from "../../common/ListRow"
import { RatingStars } from "../../common/RatingStars"
import { Row } from "../../common/Row"
import { Tag } from "../../common/Tag"
import { KIND_ICONS } from "../verification/kindIcons"
import { VerifiedMark } from "../verification/VerifiedMark"

interface ResultRowProps {
    card: Card
    onOpen: (userId: string) => void
}

export const ResultRow = memo(function ResultRow({
    card,
    onOpen,
}: ResultRowProps): ReactElement {
    const { t } = useTranslation("search")
    const language = useLanguage()
    const matched = card.matchedSpecialty
    const specialties = (matched ? [matched.name] : card.specialties)
        .map((name) => specialtyLabel(name, language))
        .join(", ")
    const profession = professionLabel(card.profession, language)
    return (
        <ListRow
            testID="search-result"
            title={card.displayName}
            subtitle={
                specialties ? `${profession} · ${specialties}` : profession
            }
            subtitleLines={2}
            leading={
                <Avatar
                    name={card.displayName}
                    path={card.photoUrl}
                    size={56}
                />
            }
            onPress={() => onOpen(card.userId)}
        >
            <Row wrap justify="space-between" gap="xs">
                <AppText variant="small" color="muted">
                    {card.cityName}
                </AppText>
                {card.ratingCount > 0 ? (
                    <RatingStars
                        isCompact
                        value={card.ratingAvg}
                        count={card.ratingCount}
                    />
                ) : (
                    <AppText variant="small" color="muted">
                        {t("card.noReviews")}
                    </AppText>
                )}
            </Row>
            <Row wrap gap="xs" style={styles.tags}>
                <VerifiedMark state={card.verifiedState} />
                {card.badges.map(({ kind }, at) => (
                    <Tag
                        key={at}
                        tone="accent"
                        icon={KIND_ICONS[kind]}
                        label={t(`card.${kind}`)}
                    />
                ))}
                {matched && (
                    <Tag
                        tone={matched.isBacked ? "success" : "neutral"}
                        label={t(
                            matched.isBacked ? "card.backed" : "card.notBacked",
                        )}
                    />
                )}
            </Row>
        </ListRow>
    )
})

const styles = StyleSheet.create({ tags: { marginTop: SPACE.xs } })
