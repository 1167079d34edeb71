import { reviewApi } from "@avalado/contract/reviews/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { PagedList } from "../../components/common/PagedList"
import { Screen } from "../../components/common/Screen"
import { RatingSummary } from "../../components/features/booking/RatingSummary"
import { ReviewRow } from "../../components/features/booking/ReviewRow"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { useParams } from "../../navigation/navigate"

export function ReviewsScreen(): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "reviews" })
    const params = { id: useParams<"Reviews">().professionalId }
    const query = usePagedQuery(reviewApi.list, { params, query: {} })
    const page = query.firstPage
    return (
        <Screen title={t("title")} isFixed isFlush>
            <PagedList
                query={query}
                keyOf={({ id }) => id}
                header={
                    page?.ratingCount ? (
                        <RatingSummary page={page} />
                    ) : undefined
                }
                renderItem={(review) => <ReviewRow review={review} />}
                empty={
                    <EmptyState
                        icon="star-outline"
                        message={t("none")}
                        detail={t("rule")}
                    />
                }
            />
        </Screen>
    )
}
