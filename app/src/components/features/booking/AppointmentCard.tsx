import type { Appointment } from "@avalado/contract/booking/appointments"
import type { ReactElement } from "react"
import {
    otherSideOf,
    useBookingTexts,
} from "../../../hooks/booking/useBookingTexts"
import { useTextRoom } from "../../../hooks/useTextRoom"
import { goTo } from "../../../navigation/navigate"
import { capitalize } from "../../../utils/format"
import { AppText } from "../../common/AppText"
import { StatusCard } from "../../common/StatusCard"
import { AppointmentActions } from "./AppointmentActions"
import { STATE_LOOKS } from "./looks"

// With less, the line would break inside the hours.
const ONE_LINE_ROOM = 360

interface AppointmentCardProps {
    appointment: Appointment
    /** Beneath its day's heading. */
    isDateHidden?: boolean
}

export function AppointmentCard({
    appointment,
    isDateHidden,
}: AppointmentCardProps): ReactElement {
    const texts = useBookingTexts()
    const { id, state, serviceName, side, note } = appointment
    const separator = useTextRoom() < ONE_LINE_ROOM ? "\n" : undefined
    const when = isDateHidden
        ? texts.hours(appointment)
        : capitalize(texts.when(appointment, separator))
    return (
        <StatusCard
            {...STATE_LOOKS[state]}
            testID="appointment"
            title={otherSideOf(appointment).name}
            subtitle={`${when}\n${serviceName}`}
            status={texts.state(appointment)}
            onPress={() => goTo("Appointment", { appointmentId: id })}
        >
            {side === "professional" && !!note && (
                <AppText variant="small" numberOfLines={3}>
                    {`“${note}”`}
                </AppText>
            )}
            <AppointmentActions appointment={appointment} isBrief />
        </StatusCard>
    )
}
