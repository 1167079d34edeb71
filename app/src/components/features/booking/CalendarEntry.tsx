import { appointmentApi } from "@avalado/contract/booking/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { KEEP_CURRENT } from "../../../hooks/booking/appointmentReads"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { goTo } from "../../../navigation/navigate"
import { Icon } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"

/** A professional who opens their own bookings is often after their clients'. */
export function CalendarEntry(): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "calendar" })
    const week = useApiQuery(appointmentApi.week, { query: {} }, KEEP_CURRENT)
    const count = week.data?.pendingCount
    return (
        <ListRow
            title={t("entry")}
            subtitle={count ? t("waiting", { count }) : undefined}
            leading={<Icon name="calendar-month-outline" color="accent" />}
            trailing={<Icon name="chevron-right" color="muted" />}
            onPress={() =>
                goTo("Calendar", count ? { view: "pending" } : undefined)
            }
        />
    )
}
