import {
    professionLabel,
    specialtyLabel,
} from "@avalado/contract/profiles/professions"
import type { Card } from "@avalado/contract/search/schemas"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useLanguage } from "../../../hooks/useLanguage"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { AppText } from "../../common/AppText"
import { Avatar } from "../../common/Avatar"
import { ListRow } from "../../common/ListRow"
import { RatingStars } from "../../common/RatingStars"
import { Row } from "../../common/Row"
import { ResultTags } from "./ResultTags"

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
    const isCramped = useIsCramped()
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
                !isCramped && (
                    <Avatar
                        name={card.displayName}
                        path={card.photoUrl}
                        size={56}
                    />
                )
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
            <ResultTags
                isVerified={card.verifiedState === "verified"}
                hasIdentity={card.badges.some(
                    ({ kind }) => kind === "identity",
                )}
                licenses={
                    card.badges.filter(({ kind }) => kind === "license").length
                }
                isSpecialtyBacked={matched?.isBacked}
            />
        </ListRow>
    )
})
