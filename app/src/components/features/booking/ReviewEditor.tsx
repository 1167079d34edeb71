import type { Appointment } from "@avalado/contract/booking/appointments"
import { reviewApi } from "@avalado/contract/reviews/endpoints"
import { REVIEW_LENGTH, reviewInput } from "@avalado/contract/reviews/schemas"
import { searchProfessionals } from "@avalado/contract/search/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { APPOINTMENT_READS } from "../../../hooks/booking/appointmentReads"
import { useBookingTexts } from "../../../hooks/booking/useBookingTexts"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useScreenForm } from "../../../hooks/useScreenForm"
import { goBack } from "../../../navigation/navigate"
import { showToast } from "../../../store/overlayStore"
import { AppText } from "../../common/AppText"
import { Screen } from "../../common/Screen"
import { Stack } from "../../common/Stack"
import { TextField } from "../../common/TextField"
import { FormFooter } from "./FormFooter"
import { StarsField } from "./StarsField"

export function ReviewEditor({
    appointment,
}: {
    appointment: Appointment
}): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "reviews" })

    const texts = useBookingTexts()
    const write = useApiMutation(reviewApi.write, {
        invalidates: [
            ...APPOINTMENT_READS,
            reviewApi.list,
            searchProfessionals,
        ],
    })
    const form = useScreenForm({
        schema: reviewInput,
        defaults: { stars: 0, text: "" },
        async onSubmit(body) {
            await write.run({ params: { id: appointment.id }, body })
            showToast(t("published"))
            goBack()
        },
    })

    return (
        <Screen
            title={t("write")}
            footer={<FormFooter form={form} label={t("publish")} />}
        >
            <Stack gap="xs">
                <AppText variant="heading">
                    {appointment.professionalName}
                </AppText>
                <AppText variant="small" color="muted">
                    {`${appointment.serviceName} · ${texts.when(appointment)}`}
                </AppText>
            </Stack>
            <StarsField {...form.field("stars")} label={t("stars")} />
            <TextField
                {...form.field("text")}
                label={t("text")}
                hint={t("textHint", { least: REVIEW_LENGTH.least })}
                limit={REVIEW_LENGTH.most}
                multiline
            />
        </Screen>
    )
}
