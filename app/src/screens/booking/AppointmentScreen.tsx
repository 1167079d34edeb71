import type { Appointment } from "@avalado/contract/booking/appointments"
import { appointmentApi } from "@avalado/contract/booking/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { OfflineNotice } from "../../components/common/OfflineNotice"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { StatusCard } from "../../components/common/StatusCard"
import { AppointmentActions } from "../../components/features/booking/AppointmentActions"
import { Fact } from "../../components/features/booking/Fact"
import { STATE_LOOKS } from "../../components/features/booking/looks"
import { VisitFacts } from "../../components/features/booking/VisitFacts"
import { KEEP_CURRENT } from "../../hooks/booking/appointmentReads"
import {
    otherSideOf,
    useBookingTexts,
} from "../../hooks/booking/useBookingTexts"
import { useApiQuery } from "../../hooks/useApiQuery"
import { goTo, useParams } from "../../navigation/navigate"

export function AppointmentScreen(): ReactElement {
    const { t } = useTranslation("booking")
    const texts = useBookingTexts()
    const params = { id: useParams<"Appointment">().appointmentId }
    const query = useApiQuery(appointmentApi.read, { params }, KEEP_CURRENT)

    function explain(appointment: Appointment): string | undefined {
        const { state, side, hasStarted, cancelledBy, reviewId } = appointment
        const { id, name } = otherSideOf(appointment)
        if (state === "requested") return t("appointments.waiting")
        if (cancelledBy) {
            const who = cancelledBy === id ? "them" : "you"
            return t(`appointments.cancelledBy.${who}`, { name })
        }
        if (side === "client")
            return reviewId ? t("reviews.written") : undefined
        const isAhead = state === "confirmed" && !hasStarted
        return isAhead ? t("appointments.closeLater") : undefined
    }

    function renderAppointment(appointment: Appointment): ReactElement {
        const { state, side, note, isOtherSideVisible } = appointment
        const other = otherSideOf(appointment)
        const hasProfile = side === "client" && isOtherSideVisible
        return (
            <>
                <StatusCard
                    {...STATE_LOOKS[state]}
                    title={other.name}
                    subtitle={explain(appointment)}
                    status={texts.state(appointment)}
                    onPress={
                        hasProfile
                            ? () => goTo("Profile", { userId: other.id })
                            : undefined
                    }
                />
                <VisitFacts
                    slot={appointment}
                    serviceName={appointment.serviceName}
                    terms={appointment}
                >
                    {!!note && (
                        <Fact
                            icon="note-text-outline"
                            text={t("book.note")}
                            detail={note}
                        />
                    )}
                </VisitFacts>
                <OfflineNotice />
                <AppointmentActions appointment={appointment} />
            </>
        )
    }

    return (
        <Screen title={t("appointments.one")}>
            <QueryState query={query}>{renderAppointment}</QueryState>
        </Screen>
    )
}
