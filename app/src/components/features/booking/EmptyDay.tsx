import type { CalendarWeek } from "@avalado/contract/booking/appointments"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useCatalog } from "../../../hooks/booking/useCatalog"
import { useUser } from "../../../hooks/useUser"
import { goTo } from "../../../navigation/navigate"
import { EmptyState } from "../../common/EmptyState"

const STEPS = {
    hours: { detail: "needsHours", label: "setHours", screen: "Availability" },
    service: { detail: "needsService", label: "add", screen: "ServiceEdit" },
} as const

/** Names what still keeps clients from booking. */
export function EmptyDay({ week }: { week: CalendarWeek }): ReactElement {
    const { t } = useTranslation("booking")
    const hasNoServices = useCatalog(useUser().id).data?.items.length === 0
    const hasHours = week.days.some(
        ({ hours, isBlocked }) => hours.length > 0 || isBlocked,
    )
    const serviceStep = hasNoServices ? STEPS.service : undefined
    const step = hasHours ? serviceStep : STEPS.hours
    return (
        <EmptyState
            icon="calendar-blank-outline"
            message={t("calendar.emptyDay")}
            detail={step && t(`services.${step.detail}`)}
            action={
                step && {
                    label: t(`services.${step.label}`),
                    onPress: () => goTo(step.screen),
                }
            }
        />
    )
}
