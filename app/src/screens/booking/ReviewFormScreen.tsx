import type { Appointment } from "@avalado/contract/booking/appointments"
import { appointmentApi } from "@avalado/contract/booking/endpoints"
import { reviewRefusalOf } from "@avalado/contract/reviews/rules"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { Screen } from "../../components/common/Screen"
import { Awaiting } from "../../components/features/booking/Awaiting"
import { ReviewEditor } from "../../components/features/booking/ReviewEditor"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useLanguage } from "../../hooks/useLanguage"
import { goTo, useParams } from "../../navigation/navigate"

export function ReviewFormScreen(): ReactElement {
    const { t } = useTranslation("booking")
    const language = useLanguage()
    const params = { id: useParams<"ReviewForm">().appointmentId }
    const query = useApiQuery(appointmentApi.read, { params })

    // Also after a lost reply: the review is there, so no form asks to be sent or discarded.
    function renderReview(appointment: Appointment): ReactElement {
        const refusal = reviewRefusalOf(appointment)
        if (!refusal) return <ReviewEditor appointment={appointment} />
        const { reviewId, professionalId } = appointment
        return (
            <Screen title={t("reviews.write")}>
                <EmptyState
                    icon={reviewId ? "star-check-outline" : "star-off-outline"}
                    message={refusal[language]}
                    action={{
                        label: t("reviews.read"),
                        onPress: () => goTo("Reviews", { professionalId }),
                    }}
                />
            </Screen>
        )
    }

    return (
        <Awaiting title={t("reviews.write")} query={query}>
            {renderReview}
        </Awaiting>
    )
}
