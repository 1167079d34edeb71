import type { CalendarWeek } from "@avalado/contract/booking/appointments"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Stack } from "../../common/Stack"
import { AppointmentCard } from "./AppointmentCard"
import { DayGrid } from "./DayGrid"
import { DayHeading } from "./DayHeading"
import { EmptyDay } from "./EmptyDay"

interface DayViewProps {
    week: CalendarWeek
    date: string
    onChange: (date: string) => void
}

export function DayView({ week, date, onChange }: DayViewProps): ReactElement {
    const { t } = useTranslation("booking")
    const day = week.days.find((other) => other.date === date)
    return (
        <>
            <DayGrid
                days={week.days.map((other) => {
                    const count = other.appointments.length
                    const mark = count
                        ? t("calendar.count", { count })
                        : undefined
                    return { date: other.date, mark }
                })}
                today={week.today}
                value={date}
                onChange={onChange}
            />
            {day && (
                <Stack gap="ms">
                    <DayHeading day={day} today={week.today} />
                    {day.appointments.map((item) => (
                        <AppointmentCard
                            key={item.id}
                            appointment={item}
                            isDateHidden
                        />
                    ))}
                </Stack>
            )}
            {day?.appointments.length === 0 && <EmptyDay week={week} />}
        </>
    )
}
