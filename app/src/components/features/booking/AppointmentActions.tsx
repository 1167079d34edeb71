import type { Appointment } from "@avalado/contract/booking/appointments"
import { allowedActions } from "@avalado/contract/booking/states"
import { reviewRefusalOf } from "@avalado/contract/reviews/rules"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { otherSideOf } from "../../../hooks/booking/useBookingTexts"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { Row } from "../../common/Row"
import { ActionButton } from "./ActionButton"

interface AppointmentActionsProps {
    appointment: Appointment
    /** In a list, a professional sees only the answer that is due. */
    isBrief?: boolean
}

export function AppointmentActions({
    appointment,
    isBrief,
}: AppointmentActionsProps): ReactElement | null {
    const { t } = useTranslation("booking")
    const isOnline = useIsOnline()
    const { id, side, isOtherSideVisible } = appointment
    const allowed = allowedActions(appointment, side)
    const isAnswerDue = isBrief && allowed.length > 1
    const actions = allowed.filter((one) => !isAnswerDue || one !== "cancel")
    const canReview = !reviewRefusalOf(appointment)
    const canMessage = isOtherSideVisible && !isAnswerDue
    if (!actions.length && !canReview && !canMessage) return null

    return (
        <Row wrap style={styles.row}>
            {canReview && (
                <Button
                    isCompact
                    variant="outlined"
                    icon="star-outline"
                    label={t("reviews.write")}
                    isDisabled={!isOnline}
                    onPress={() => goTo("ReviewForm", { appointmentId: id })}
                />
            )}
            {actions.map((action) => (
                <ActionButton
                    key={`${id} ${action}`}
                    appointment={appointment}
                    action={action}
                />
            ))}
            {canMessage && (
                <Button
                    variant="link"
                    icon="message-outline"
                    label={t("appointments.message")}
                    onPress={() =>
                        goTo("ChatThread", {
                            userId: otherSideOf(appointment).id,
                        })
                    }
                />
            )}
        </Row>
    )
}

const styles = StyleSheet.create({
    row: { columnGap: SPACE.side, rowGap: SPACE.xs },
})
