import { reviewApi } from "@avalado/contract/reviews/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { QueryState } from "../../common/QueryState"
import { Section } from "../../common/Section"
import { Stack } from "../../common/Stack"
import type { ProfileSlotProps } from "../profiles/ProfileSlotProps"
import { RatingSummary } from "./RatingSummary"
import { ReviewRow } from "./ReviewRow"

const NEWEST = { limit: 3 }

export function ReviewsSection({
    profile: { userId },
}: ProfileSlotProps): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "reviews" })
    const query = useApiQuery(
        reviewApi.list,
        { params: { id: userId }, query: NEWEST },
        { persist: true },
    )
    return (
        <Section
            title={t("title")}
            action={
                !!query.data?.nextCursor && (
                    <Button
                        variant="link"
                        label={t("all")}
                        onPress={() =>
                            goTo("Reviews", { professionalId: userId })
                        }
                    />
                )
            }
        >
            <QueryState query={query} isInline>
                {(page) => (
                    <Stack gap="none">
                        <RatingSummary page={page} />
                        {page.items.map((review) => (
                            <ReviewRow key={review.id} review={review} />
                        ))}
                    </Stack>
                )}
            </QueryState>
        </Section>
    )
}
