import { availabilityApi } from "@avalado/contract/booking/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Awaiting } from "../../components/features/booking/Awaiting"
import { HoursEditor } from "../../components/features/booking/HoursEditor"
import { useApiQuery } from "../../hooks/useApiQuery"

export function AvailabilityScreen(): ReactElement {
    const { t } = useTranslation("booking")
    const query = useApiQuery(availabilityApi.read, {})
    return (
        <Awaiting title={t("hours.title")} query={query}>
            {(availability) => (
                // Saving replaces everything, so an older cached answer must not be edited.
                <HoursEditor
                    key={JSON.stringify([
                        availability.rules,
                        availability.blockedDates,
                    ])}
                    availability={availability}
                />
            )}
        </Awaiting>
    )
}
