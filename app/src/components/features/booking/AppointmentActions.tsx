import type { Appointment } from "@avalado/contract/booking/appointments"
import {
    allowedActions,
    type AppointmentAction,
} from "@avalado/contract/booking/states"
import { reviewRefusalOf } from "@avalado/contract/reviews/rules"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { otherSideOf } from "../../../hooks/booking/useBookingTexts"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { ActionButton } from "./ActionButton"

interface AppointmentActionsProps {
    appointment: Appointment
    /** For a card: small buttons, and for a professional only the answer that is due. */
    isBrief?: boolean
}

export function AppointmentActions({
    appointment,
    isBrief,
}: AppointmentActionsProps): ReactElement | null {
    const { t } = useTranslation("booking")
    const isOnline = useIsOnline()
    const { id, side, isOtherSideVisible } = appointment
    const userId = otherSideOf(appointment).id
    const allowed = allowedActions(appointment, side)
    const answers = allowed.filter((action) => action !== "cancel")
    const isAnswerDue = isBrief && answers.length > 0
    const canReview = !reviewRefusalOf(appointment)
    if (!allowed.length && !canReview && !isOtherSideVisible) return null

    const renderAction = (action: AppointmentAction): ReactElement => (
        <ActionButton
            key={`${id} ${action}`}
            appointment={appointment}
            action={action}
            isCompact={isBrief}
            isQuiet={action === "cancel" && answers.length > 0}
        />
    )
    const buttons = (
        <>
            {answers.map(renderAction)}
            {canReview && (
                <Button
                    isCompact={isBrief}
                    variant={isBrief ? "outlined" : "filled"}
                    icon="star-outline"
                    label={t("reviews.write")}
                    isDisabled={!isOnline}
                    onPress={() => goTo("ReviewForm", { appointmentId: id })}
                />
            )}
            {!isAnswerDue && isOtherSideVisible && (
                <Button
                    variant={isBrief ? "link" : "outlined"}
                    icon="message-outline"
                    label={t("appointments.message")}
                    onPress={() => goTo("ChatThread", { userId })}
                />
            )}
            {!isAnswerDue &&
                allowed.includes("cancel") &&
                renderAction("cancel")}
        </>
    )
    if (!isBrief) return <Stack gap="ms">{buttons}</Stack>
    return (
        <Row wrap justify="space-between">
            {buttons}
        </Row>
    )
}
