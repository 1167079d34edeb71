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
import { usePress } from "../../../hooks/usePress"
import { askToConfirm, showToast } from "../../../store/overlayStore"
import { Button } from "../../common/Button"

interface ActionButtonProps {
    appointment: Appointment
    action: AppointmentAction
    isCompact?: boolean
    /** Drawn as a link, where another red button stands above it. */
    isQuiet?: boolean
}

// An answered card leaves its list, and the next one's button slides under the finger.
const DOUBLE_TAP_MS = 700
let answeredAt = 0

function isSecondTap(): boolean {
    const now = Date.now()
    if (Math.abs(now - answeredAt) < DOUBLE_TAP_MS) return true
    answeredAt = now
    return false
}

/** A refusal is shown as a toast, and reloads whatever shows the appointment. */
export function ActionButton({
    appointment,
    action,
    isCompact,
    isQuiet,
}: ActionButtonProps): ReactElement {
    const { t } = useTranslation("booking")
    const texts = useBookingTexts()
    const isOnline = useIsOnline()
    const mutation = useApiMutation(actionEndpoint(action), {
        invalidates: APPOINTMENT_READS,
    })
    const isWelcome = action === "accept" || action === "complete"

    async function act(): Promise<void> {
        if (isWelcome && isSecondTap()) return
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

    // The spinner is for the request, not for the question before it.
    const { press } = usePress(act)
    const welcome = isCompact ? "outlined" : "filled"
    const unwelcome = isCompact || isQuiet ? "dangerLink" : "dangerOutlined"

    return (
        <Button
            isCompact={isCompact}
            variant={isWelcome ? welcome : unwelcome}
            label={t(`actions.${action}`)}
            isDisabled={!isOnline}
            isLoading={mutation.isPending}
            onPress={press}
        />
    )
}
