import type { Availability } from "@avalado/contract/booking/availability"
import {
    datesBetween,
    mondayOf,
    shiftDate,
} from "@avalado/contract/booking/dates"
import { availabilityApi } from "@avalado/contract/booking/endpoints"
import { nameZone } from "@avalado/contract/booking/zones"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { APPOINTMENT_READS } from "../../../hooks/booking/appointmentReads"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useLanguage } from "../../../hooks/useLanguage"
import { useScreenForm } from "../../../hooks/useScreenForm"
import { goBack } from "../../../navigation/navigate"
import { showToast } from "../../../store/overlayStore"
import { AppText } from "../../common/AppText"
import { Screen } from "../../common/Screen"
import { Section } from "../../common/Section"
import { BlockedDates } from "./BlockedDates"
import { FormFooter } from "./FormFooter"
import { hoursInput } from "./hoursForm"
import { WeekdayHours } from "./WeekdayHours"

export function HoursEditor({
    availability,
}: {
    availability: Availability
}): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "hours" })
    const { t: common } = useTranslation()
    const zone = nameZone(availability.timeZone, useLanguage())
    const monday = mondayOf(availability.today)
    const save = useApiMutation(availabilityApi.save, {
        invalidates: [availabilityApi.read, ...APPOINTMENT_READS],
    })
    const form = useScreenForm({
        schema: hoursInput(availability.today),
        defaults: {
            rules: availability.rules,
            blockedDates: availability.blockedDates,
            newDate: "",
        },
        async onSubmit(body) {
            await save.run({ body })
            showToast(t("saved"))
            goBack()
        },
    })

    return (
        <Screen
            title={t("title")}
            footer={<FormFooter form={form} label={common("save")} />}
        >
            <Section title={t("weekly")}>
                <AppText variant="small" color="muted">
                    {t("explanation", { zone })}
                </AppText>
                {datesBetween(monday, shiftDate(monday, 6)).map((date) => (
                    <WeekdayHours key={date} form={form} date={date} />
                ))}
            </Section>
            <BlockedDates form={form} availability={availability} />
        </Screen>
    )
}
