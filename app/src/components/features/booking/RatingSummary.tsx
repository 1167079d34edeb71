import type { ReviewPage } from "@avalado/contract/reviews/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { AppText } from "../../common/AppText"
import { RatingStars } from "../../common/RatingStars"
import { Stack } from "../../common/Stack"

export function RatingSummary({ page }: { page: ReviewPage }): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "reviews" })
    return (
        <Stack gap="xs" style={styles.summary}>
            {page.ratingCount > 0 ? (
                <RatingStars
                    value={page.ratingAvg}
                    count={page.ratingCount}
                    size={22}
                />
            ) : (
                <AppText color="muted">{t("none")}</AppText>
            )}
            <AppText variant="small" color="muted">
                {t("rule")}
            </AppText>
        </Stack>
    )
}

const styles = StyleSheet.create({ summary: { paddingBottom: SPACE.sm } })
