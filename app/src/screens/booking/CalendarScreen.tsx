import { appointmentApi } from "@avalado/contract/booking/endpoints"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { IconButton } from "../../components/common/IconButton"
import { Screen } from "../../components/common/Screen"
import { SegmentedControl } from "../../components/common/SegmentedControl"
import { AppointmentCards } from "../../components/features/booking/AppointmentCards"
import { CalendarWeeks } from "../../components/features/booking/CalendarWeeks"
import { useApiQuery } from "../../hooks/useApiQuery"
import { goTo, useParams, useSetParams } from "../../navigation/navigate"

const VIEWS = ["day", "week", "pending"] as const

export function CalendarScreen(): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "calendar" })
    const params = useParams<"Calendar">()
    const setParams = useSetParams<"Calendar">()
    const view = VIEWS.find((known) => known === params?.view) ?? "day"
    const [date, setDate] = useState<string>()
    const thisWeek = useApiQuery(appointmentApi.week, { query: {} })
    const count = thisWeek.data?.pendingCount
    const isList = view === "pending"

    return (
        <Screen
            title={t("title")}
            isFixed={isList}
            isFlush={isList}
            actions={
                <>
                    {!isList && (
                        <IconButton
                            icon="calendar-today-outline"
                            label={t("goToToday")}
                            onPress={() => setDate(undefined)}
                        />
                    )}
                    <IconButton
                        icon="clock-edit-outline"
                        label={t("editHours")}
                        onPress={() => goTo("Availability")}
                    />
                </>
            }
            toolbar={
                <SegmentedControl
                    label={t("view")}
                    options={VIEWS.map((value) => ({
                        value,
                        label:
                            value === "pending" && count
                                ? `${t(value)} (${count})`
                                : t(value),
                    }))}
                    value={view}
                    onChange={(next) => setParams({ view: next })}
                />
            }
        >
            {isList ? (
                <AppointmentCards
                    side="professional"
                    list="pending"
                    empty={
                        <EmptyState
                            icon="calendar-check-outline"
                            message={t("nothingPending")}
                        />
                    }
                />
            ) : (
                <CalendarWeeks
                    isWholeWeek={view === "week"}
                    date={date}
                    onChange={setDate}
                />
            )}
        </Screen>
    )
}
