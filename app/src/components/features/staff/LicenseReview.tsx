import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { approvedIdentityOf } from "../../../hooks/staff/useCaseDesk"
import { useLicenseReview } from "../../../hooks/staff/useLicenseReview"
import { useShortcuts } from "../../../hooks/staff/useShortcuts"
import { useLanguage } from "../../../hooks/useLanguage"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { ChoiceTiles } from "../../common/ChoiceTiles"
import { Stack } from "../../common/Stack"
import { BackedSpecialtyField } from "../verification/BackedSpecialtyField"
import { CaseLayout } from "./CaseLayout"
import { DecisionBar } from "./DecisionBar"
import { HintList, isStandingHint } from "./HintList"
import { LicenseClaim } from "./LicenseClaim"
import { NameField } from "./NameField"
import { RegistryDetails } from "./RegistryDetails"
import type { ReviewProps } from "./ReviewProps"

export function LicenseReview({ desk, credential }: ReviewProps): ReactElement {
    const { t } = useTranslation("staff")
    const language = useLanguage()
    const { form, hints, obstacle, record, approve, postpone } =
        useLicenseReview(desk, credential)
    const isDisabled = !!desk.lock
    const { registryMatch, profession, specialty } = credential
    useShortcuts({
        m: !isDisabled && (() => record(true)),
        x: !isDisabled && (() => record(false)),
    })

    return (
        <CaseLayout
            desk={desk}
            evidence={
                <>
                    <HintList hints={hints.filter(isStandingHint)} />
                    <Stack gap="none">
                        <LicenseClaim desk={desk} credential={credential} />
                        <Button
                            variant="link"
                            icon="timer-sand"
                            label={t("license.postpone")}
                            isDisabled={isDisabled}
                            onPress={postpone}
                        />
                    </Stack>
                </>
            }
            footer={
                <DecisionBar
                    desk={desk}
                    credential={credential}
                    approval={{
                        onPress: approve,
                        obstacle: obstacle?.[language],
                        error: form.error,
                    }}
                    likelyReason={
                        registryMatch === false
                            ? "registry_mismatch"
                            : undefined
                    }
                    shortcuts={["copy", "open", "match", "mismatch", "approve"]}
                />
            }
        >
            <AppText variant="heading">{t("license.heading")}</AppText>
            <NameField
                {...form.field("registryName")}
                label={t("license.name")}
                known={approvedIdentityOf(desk.staffCase)?.legalName}
                knownLabel={t("license.sameAsId")}
                isDisabled={isDisabled}
            />
            <RegistryDetails form={form} isDisabled={isDisabled} />
            <HintList hints={hints.filter((hint) => !isStandingHint(hint))} />
            <ChoiceTiles
                label={t("license.verdict")}
                value={registryMatch}
                onChange={record}
                isDisabled={isDisabled || form.isSubmitting}
                options={[
                    {
                        value: true,
                        label: t("license.matches"),
                        icon: "check-circle-outline",
                    },
                    {
                        value: false,
                        label: t("license.differs"),
                        icon: "close-circle-outline",
                    },
                ]}
            />
            {registryMatch && (
                <BackedSpecialtyField
                    {...form.field("specialty")}
                    label={t("license.specialty")}
                    hint={t("license.specialtyHint")}
                    isDisabled={isDisabled}
                    profession={profession!}
                    likely={[specialty, ...desk.staffCase.specialties]}
                />
            )}
        </CaseLayout>
    )
}
