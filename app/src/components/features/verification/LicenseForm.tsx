import { profileApi } from "@avalado/contract/profiles/endpoints"
import { professionLabel } from "@avalado/contract/profiles/professions"
import {
    type Credential,
    licenseInput,
    type Verification,
} from "@avalado/contract/verification/credentials"
import { credentialApi } from "@avalado/contract/verification/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useLanguage } from "../../../hooks/useLanguage"
import { useScreenForm } from "../../../hooks/useScreenForm"
import { leaveForVerification } from "../../../navigation/leaveForVerification"
import { showToast } from "../../../store/overlayStore"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { Screen } from "../../common/Screen"
import { TextField } from "../../common/TextField"
import { ProfessionField } from "../profiles/ProfessionField"
import { BackedSpecialtyField } from "./BackedSpecialtyField"
import { InstitutionField } from "./InstitutionField"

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
    const submission = useApiMutation(credentialApi.submit, {
        invalidates: [credentialApi.mine, profileApi.read],
    })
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
        async onSubmit(body) {
            await submission.run({ body })
            showToast(t("submitted"))
            leaveForVerification()
        },
    })
    const isOwnProfession = form.values.profession === verification.profession
    const reason = rejected?.rejectReason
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
            {reason ? (
                <InlineAlert
                    tone="warning"
                    title={t(`reason.${reason}`)}
                    message={rejected.message ?? t(`remedy.${reason}`)}
                />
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
