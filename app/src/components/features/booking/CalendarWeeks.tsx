import { mondayOf, shiftDate } from "@avalado/contract/booking/dates"
import { appointmentApi } from "@avalado/contract/booking/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { KEEP_CURRENT } from "../../../hooks/booking/appointmentReads"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { QueryState } from "../../common/QueryState"
import { Stack } from "../../common/Stack"
import { DayView } from "./DayView"
import { RangeStepper } from "./RangeStepper"
import { WeekView } from "./WeekView"

interface CalendarWeeksProps {
    isWholeWeek: boolean
    /** The professional's today, unless given. */
    date: string | undefined
    onChange: (date: string) => void
}

export function CalendarWeeks({
    isWholeWeek,
    date,
    onChange,
}: CalendarWeeksProps): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "calendar" })
    const query = useApiQuery(
        appointmentApi.week,
        { query: { date: date && mondayOf(date) } },
        KEEP_CURRENT,
    )
    const shown = date ?? query.data?.today

    function renderStepper(from: string): ReactElement {
        const step = (days: number) => () => onChange(shiftDate(from, days))
        return (
            <RangeStepper
                from={mondayOf(from)}
                to={shiftDate(mondayOf(from), 6)}
                back={{ label: t("previous"), onPress: step(-7) }}
                forward={{ label: t("next"), onPress: step(7) }}
            />
        )
    }

    return (
        <Stack grow gap="md">
            {!!shown && renderStepper(shown)}
            <QueryState query={query}>
                {(week) =>
                    isWholeWeek ? (
                        <WeekView week={week} />
                    ) : (
                        <DayView
                            week={week}
                            date={date ?? week.today}
                            onChange={onChange}
                        />
                    )
                }
            </QueryState>
        </Stack>
    )
}
