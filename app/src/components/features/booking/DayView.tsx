import type { CalendarWeek } from "@avalado/contract/booking/appointments"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../common/EmptyState"
import { Stack } from "../../common/Stack"
import { AppointmentCard } from "./AppointmentCard"
import { DayGrid } from "./DayGrid"
import { DayHeading } from "./DayHeading"

interface DayViewProps {
    week: CalendarWeek
    date: string
    onChange: (date: string) => void
}

export function DayView({ week, date, onChange }: DayViewProps): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "calendar" })
    const day = week.days.find((other) => other.date === date)
    return (
        <>
            <DayGrid
                days={week.days.map((other) => {
                    const count = other.appointments.length
                    const mark = count ? t("count", { count }) : undefined
                    return { date: other.date, mark }
                })}
                today={week.today}
                value={date}
                onChange={onChange}
            />
            {day && (
                <Stack gap="ms">
                    <DayHeading day={day} />
                    {day.appointments.map((item) => (
                        <AppointmentCard key={item.id} appointment={item} />
                    ))}
                </Stack>
            )}
            {day?.appointments.length === 0 && (
                <EmptyState
                    icon="calendar-blank-outline"
                    message={t("emptyDay")}
                />
            )}
        </>
    )
}
