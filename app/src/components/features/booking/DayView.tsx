import type { CalendarWeek } from "@avalado/contract/booking/appointments"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { goTo } from "../../../navigation/navigate"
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
    const { t } = useTranslation("booking")
    const day = week.days.find((other) => other.date === date)
    const hasHours = week.days.some(
        ({ hours, isBlocked }) => hours.length > 0 || isBlocked,
    )
    const askForHours = {
        detail: t("services.needsHours"),
        action: {
            label: t("services.setHours"),
            onPress: () => goTo("Availability"),
        },
    }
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
            {day?.appointments.length === 0 && (
                <EmptyState
                    icon="calendar-blank-outline"
                    message={t("calendar.emptyDay")}
                    {...(!hasHours && askForHours)}
                />
            )}
        </>
    )
}
