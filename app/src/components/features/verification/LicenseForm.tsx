import { professionLabel } from "@avalado/contract/profiles/professions"
import {
    type Credential,
    licenseInput,
    type Verification,
} from "@avalado/contract/verification/credentials"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useLanguage } from "../../../hooks/useLanguage"
import { useScreenForm } from "../../../hooks/useScreenForm"
import { useCredentialSubmission } from "../../../hooks/verification/useCredentialSubmission"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { Screen } from "../../common/Screen"
import { TextField } from "../../common/TextField"
import { ProfessionField } from "../profiles/ProfessionField"
import { BackedSpecialtyField } from "./BackedSpecialtyField"
import { InstitutionField } from "./InstitutionField"
import { RejectionAlert } from "./RejectionAlert"

interface LicenseFormProps {
    verification: Verification
    /** The license being corrected. */
    rejected?: Credential
}

export function LicenseForm({
    verification,
    rejected,
}: LicenseFormProps): ReactElement {
    const { t } = useTranslation("verification")
    const language = useLanguage()
    const send = useCredentialSubmission()
    const form = useScreenForm({
        schema: licenseInput,
        defaults: {
            licenseNumber: rejected?.licenseNumber ?? "",
            profession: rejected?.profession ?? verification.profession,
            institution: rejected?.institution ?? "",
            specialty: rejected?.specialty ?? "",
        },
        toInput: (values) => ({
            ...values,
            kind: "license",
            replacesId: rejected?.id,
        }),
        onSubmit: send,
    })
    const isOwnProfession = form.values.profession === verification.profession

    function chooseProfession(id: string): void {
        if (id === form.values.profession) return
        form.field("profession").onChange(id)
        form.field("specialty").onChange("")
    }

    return (
        <Screen
            title={t("license.title")}
            footer={
                <>
                    <InlineAlert tone="danger" message={form.error} />
                    <Button label={t("submit")} onPress={form.submit} />
                </>
            }
        >
            {rejected ? (
                <RejectionAlert credential={rejected} />
            ) : (
                <AppText color="muted">{t("license.intro")}</AppText>
            )}
            <TextField
                {...form.field("licenseNumber")}
                label={t("license.number")}
                hint={t("license.numberHint")}
                autoCapitalize="characters"
                autoCorrect={false}
                keyboardType="numbers-and-punctuation"
            />
            <ProfessionField
                {...form.field("profession")}
                onChange={chooseProfession}
                label={t("license.profession")}
                hint={
                    isOwnProfession
                        ? undefined
                        : t("license.otherProfession", {
                              profession: professionLabel(
                                  verification.profession,
                                  language,
                              ),
                          })
                }
            />
            <InstitutionField
                {...form.field("institution")}
                label={t("license.institution")}
            />
            <BackedSpecialtyField
                {...form.field("specialty")}
                label={t("license.specialty")}
                hint={t("license.specialtyHint")}
                isOptional
                profession={form.values.profession}
                likely={isOwnProfession ? verification.specialties : []}
            />
        </Screen>
    )
}
