import { appointmentApi } from "@avalado/contract/booking/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Awaiting } from "../../components/features/booking/Awaiting"
import { ReviewEditor } from "../../components/features/booking/ReviewEditor"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useParams } from "../../navigation/navigate"

export function ReviewFormScreen(): ReactElement {
    const { t } = useTranslation("booking")
    const params = { id: useParams<"ReviewForm">().appointmentId }
    const query = useApiQuery(appointmentApi.read, { params })
    return (
        <Awaiting title={t("reviews.write")} query={query}>
            {(appointment) => <ReviewEditor appointment={appointment} />}
        </Awaiting>
    )
}
