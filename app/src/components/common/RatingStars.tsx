import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useFormat } from "../../hooks/useFormat"
import { AppText } from "./AppText"
import { Icon, type IconName } from "./Icon"
import { Row } from "./Row"

const STARS = [1, 2, 3, 4, 5]

interface RatingStarsProps {
    value: number
    /** How many reviews. With it, the average is written too. */
    count?: number
    /** One star and the number, for a list row. */
    isCompact?: boolean
    size?: number
}

function iconFor(star: number, value: number): IconName {
    if (value >= star - 0.25) return "star"
    return value >= star - 0.75 ? "star-half-full" : "star-outline"
}

export const RatingStars = memo(function RatingStars({
    value,
    count,
    isCompact,
    size = 16,
}: RatingStarsProps): ReactElement {
    const { t } = useTranslation()
    const format = useFormat()
    const label = t("rating", {
        value: format.number(value, Number.isInteger(value) ? 0 : 1),
    })
    return (
        <Row
            gap="xs"
            accessible
            role="img"
            aria-label={count === undefined ? label : `${label} (${count})`}
        >
            {isCompact ? (
                <Icon name="star" size={size} color="star" />
            ) : (
                <Row gap="none">
                    {STARS.map((star) => (
                        <Icon
                            key={star}
                            name={iconFor(star, value)}
                            size={size}
                            color="star"
                        />
                    ))}
                </Row>
            )}
            {(isCompact || count !== undefined) && (
                <AppText variant="label">{format.number(value, 1)}</AppText>
            )}
            {count !== undefined && (
                <AppText variant="small" color="muted">
                    ({format.number(count)})
                </AppText>
            )}
        </Row>
    )
})
