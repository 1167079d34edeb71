import {
    availabilityApi,
    serviceApi,
} from "@avalado/contract/booking/endpoints"
import {
    DURATION_MIN,
    FORMAT_NAMES,
    type Service,
    SERVICE_FORMATS,
    serviceInput,
} from "@avalado/contract/booking/services"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useFormat } from "../../../hooks/useFormat"
import { useLanguage } from "../../../hooks/useLanguage"
import { useScreenForm } from "../../../hooks/useScreenForm"
import { goBack } from "../../../navigation/navigate"
import { showToast } from "../../../store/overlayStore"
import { AppText } from "../../common/AppText"
import { ChoiceTiles } from "../../common/ChoiceTiles"
import { Screen } from "../../common/Screen"
import { SelectField } from "../../common/SelectField"
import { TextField } from "../../common/TextField"
import { DeleteServiceButton } from "./DeleteServiceButton"
import { FormFooter } from "./FormFooter"
import { FORMAT_ICONS } from "./looks"

const DURATIONS = Array.from(
    {
        length:
            (DURATION_MIN.most - DURATION_MIN.least) / DURATION_MIN.step + 1,
    },
    (_, steps) => DURATION_MIN.least + steps * DURATION_MIN.step,
)
const CHANGES_OFFER = { invalidates: [serviceApi.list, availabilityApi.slots] }

/** Without a service it adds one. */
export function ServiceForm({ service }: { service?: Service }): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "services" })
    const { t: common } = useTranslation()
    const format = useFormat()
    const language = useLanguage()
    const add = useApiMutation(serviceApi.add, CHANGES_OFFER)
    const edit = useApiMutation(serviceApi.edit, CHANGES_OFFER)
    const form = useScreenForm({
        schema: serviceInput,
        defaults: {
            name: service?.name ?? "",
            priceMxn: service?.priceMxn.toFixed(2).replace(".00", "") ?? "",
            durationMin: service?.durationMin ?? 60,
            format: service?.format ?? "in_person",
        },
        async onSubmit(body) {
            if (service) await edit.run({ params: { id: service.id }, body })
            else await add.run({ body })
            showToast(t("saved"))
            goBack()
        },
    })

    return (
        <Screen
            title={t(service ? "edit" : "add")}
            footer={<FormFooter form={form} label={common("save")} />}
        >
            <TextField
                {...form.field("name")}
                label={t("name")}
                placeholder={t("nameExample")}
                returnKeyType="next"
                onSubmitEditing={() => form.focus("priceMxn")}
            />
            <TextField
                {...form.field("priceMxn")}
                label={t("price")}
                hint={t("priceHint")}
                inputMode="decimal"
            />
            <SelectField
                {...form.field("durationMin")}
                label={t("duration")}
                options={DURATIONS.map((value) => ({
                    value,
                    label: format.duration(value),
                }))}
            />
            <ChoiceTiles
                {...form.field("format")}
                label={t("format")}
                options={SERVICE_FORMATS.map((value) => ({
                    value,
                    label: FORMAT_NAMES[value][language],
                    icon: FORMAT_ICONS[value],
                }))}
            />
            {service && (
                <>
                    <AppText variant="small" color="muted">
                        {t("keepsAppointments")}
                    </AppText>
                    <DeleteServiceButton
                        service={service}
                        onDeleted={form.reset}
                    />
                </>
            )}
        </Screen>
    )
}
