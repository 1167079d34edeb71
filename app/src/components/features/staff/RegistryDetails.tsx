import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import type { CheckedForm } from "../../../hooks/useCheckedForm"
import type { LicenseValues } from "../../../hooks/staff/useLicenseReview"
import { useIsWide } from "../../../hooks/useIsWide"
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
    const isWide = useIsWide()
    const [isOpen, setIsOpen] = useState(
        NAMES.some((name) => form.values[name]),
    )
    if (!isOpen && !isWide) {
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
    const fields = [
        <TextField
            key="title"
            {...form.field("registryTitle")}
            {...shared}
            label={t("license.title")}
        />,
        <TextField
            key="institution"
            {...form.field("registryInstitution")}
            {...shared}
            label={t("license.institution")}
            hint={t("license.institutionHint")}
        />,
        <TextField
            key="year"
            {...form.field("registryYear")}
            {...shared}
            label={t("license.year")}
            keyboardType="number-pad"
        />,
        <TextField
            key="sanction"
            {...form.field("sanction")}
            {...shared}
            label={t("license.sanction")}
        />,
    ]
    return (
        <Row wrap gap="md" align="flex-start">
            {fields.map((field) => (
                <View
                    key={field.key}
                    style={isWide ? styles.half : styles.whole}
                >
                    {field}
                </View>
            ))}
        </Row>
    )
}

const styles = StyleSheet.create({
    half: { flexBasis: "40%", flexGrow: 1 },
    whole: { width: "100%" },
})
