import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import type { CheckedForm } from "../../../hooks/useCheckedForm"
import type { LicenseValues } from "../../../hooks/staff/useLicenseReview"
import { Button } from "../../common/Button"
import { Row } from "../../common/Row"
import { TextField } from "../../common/TextField"

const NAMES = [
    "registryTitle",
    "registryInstitution",
    "registryYear",
    "sanction",
] as const

/** Folded on a phone until wanted, so that the verdict stays near the name. */
export function RegistryDetails({
    form,
    isDisabled,
}: {
    form: CheckedForm<LicenseValues>
    isDisabled: boolean
}): ReactElement {
    const { t } = useTranslation("staff")
    const [isOpen, setIsOpen] = useState(
        NAMES.some((name) => form.values[name]),
    )
    if (!isOpen) {
        return (
            <Row>
                <Button
                    variant="link"
                    icon="plus"
                    label={t("license.details")}
                    isDisabled={isDisabled}
                    onPress={() => setIsOpen(true)}
                />
            </Row>
        )
    }
    const shared = {
        isOptional: true,
        isDisabled,
        autoComplete: "off",
    } as const
    return (
        <>
            <TextField
                {...form.field("registryTitle")}
                {...shared}
                label={t("license.title")}
            />
            <TextField
                {...form.field("registryInstitution")}
                {...shared}
                label={t("license.institution")}
                hint={t("license.institutionHint")}
            />
            <TextField
                {...form.field("registryYear")}
                {...shared}
                label={t("license.year")}
                keyboardType="number-pad"
            />
            <TextField
                {...form.field("sanction")}
                {...shared}
                label={t("license.sanction")}
            />
        </>
    )
}
