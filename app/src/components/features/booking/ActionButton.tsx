import type { Appointment } from "@avalado/contract/booking/appointments"
import { actionEndpoint } from "@avalado/contract/booking/endpoints"
import type { AppointmentAction } from "@avalado/contract/booking/states"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { APPOINTMENT_READS } from "../../../hooks/booking/appointmentReads"
import {
    otherSideOf,
    useBookingTexts,
} from "../../../hooks/booking/useBookingTexts"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { askToConfirm, showToast } from "../../../store/overlayStore"
import { Button } from "../../common/Button"

interface ActionButtonProps {
    appointment: Appointment
    action: AppointmentAction
}

/** A refusal is shown as a toast, and reloads whatever shows the appointment. */
export function ActionButton({
    appointment,
    action,
}: ActionButtonProps): ReactElement {
    const { t } = useTranslation("booking")
    const texts = useBookingTexts()
    const isOnline = useIsOnline()
    const mutation = useApiMutation(actionEndpoint(action), {
        invalidates: APPOINTMENT_READS,
    })
    const isWelcome = action === "accept" || action === "complete"

    async function act(): Promise<void> {
        const isSure =
            isWelcome ||
            (await askToConfirm({
                title: t(`questions.${action}`),
                message: t("questions.detail", {
                    name: otherSideOf(appointment).name,
                    when: texts.when(appointment),
                }),
                confirmLabel: t(`actions.${action}`),
                cancelLabel: t("questions.keep"),
                isDestructive: true,
            }))
        if (!isSure) return
        await mutation.run({ params: { id: appointment.id } })
        showToast(t(`outcomes.${action}`))
    }

    return (
        <Button
            isCompact
            variant={isWelcome ? "outlined" : "dangerLink"}
            label={t(`actions.${action}`)}
            isDisabled={!isOnline}
            onPress={act}
        />
    )
}
