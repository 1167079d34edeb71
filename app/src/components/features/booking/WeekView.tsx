import type {
    Appointment,
    CalendarWeek,
} from "@avalado/contract/booking/appointments"
import type { ReactElement } from "react"
import { useBookingTexts } from "../../../hooks/booking/useBookingTexts"
import { goTo } from "../../../navigation/navigate"
import { Icon } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { Tag } from "../../common/Tag"
import { DayHeading } from "./DayHeading"
import { STATE_LOOKS } from "./looks"

export function WeekView({ week }: { week: CalendarWeek }): ReactElement {
    const texts = useBookingTexts()

    function renderRow(item: Appointment): ReactElement {
        return (
            <ListRow
                key={item.id}
                title={item.clientName}
                subtitle={`${texts.hours(item)} · ${item.serviceName}`}
                subtitleLines={2}
                trailing={<Icon name="chevron-right" color="muted" />}
                onPress={() => goTo("Appointment", { appointmentId: item.id })}
            >
                <Row>
                    <Tag
                        {...STATE_LOOKS[item.state]}
                        label={texts.state(item)}
                    />
                </Row>
            </ListRow>
        )
    }

    return (
        <>
            {week.days.map((day) => (
                <Stack key={day.date} gap="none">
                    <DayHeading day={day} today={week.today} />
                    {day.appointments.map(renderRow)}
                </Stack>
            ))}
        </>
    )
}
