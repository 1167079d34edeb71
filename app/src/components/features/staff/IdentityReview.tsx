import { verificationErrors } from "@avalado/contract/verification/errors"
import { withoutTitles } from "@avalado/contract/verification/names"
import { mayNeverExpire } from "@avalado/contract/verification/rules"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { approvedIdentityOf } from "../../../hooks/staff/useCaseDesk"
import {
    CHECKS,
    useIdentityReview,
} from "../../../hooks/staff/useIdentityReview"
import { useShortcuts } from "../../../hooks/staff/useShortcuts"
import { useLanguage } from "../../../hooks/useLanguage"
import { AppText } from "../../common/AppText"
import { Checkbox } from "../../common/Checkbox"
import { DateField } from "../../common/DateField"
import { InlineAlert } from "../../common/InlineAlert"
import { Stack } from "../../common/Stack"
import { TextField } from "../../common/TextField"
import { AccountCard } from "./AccountCard"
import { CaseLayout } from "./CaseLayout"
import { DecisionBar } from "./DecisionBar"
import { HintList, isStandingHint } from "./HintList"
import { IdPhotos } from "./IdPhotos"
import { NameField } from "./NameField"
import type { ReviewProps } from "./ReviewProps"

export function IdentityReview({
    desk,
    credential,
}: ReviewProps): ReactElement {
    const { t } = useTranslation(["staff", "verification"])
    const { form, hints, isExpired } = useIdentityReview(desk, credential)
    const expired = verificationErrors.id_expired[useLanguage()]
    const { staffCase } = desk
    const idType = credential.idType!
    const isDisabled = !!desk.lock
    const replaced = approvedIdentityOf(staffCase)
    useShortcuts(
        Object.fromEntries(
            CHECKS.map((name, index) => [
                index + 1,
                !isDisabled &&
                    (() => form.field(name).onChange(!form.values[name])),
            ]),
        ),
    )
    const expiry = {
        ...form.field("expiresOn"),
        isDisabled,
        ...(isExpired && { error: expired }),
        ...(idType === "ine" &&
            form.errorOf("expiresOn") && {
                error: t("identity.expiryYearError"),
            }),
    }
    const isIncomplete = (
        ["legalName", "expiresOn", "curp", ...CHECKS] as const
    ).some(form.errorOf)

    return (
        <CaseLayout
            desk={desk}
            evidence={
                <>
                    <HintList hints={hints.filter(isStandingHint)} />
                    <AccountCard staffCase={staffCase} />
                    <IdPhotos credential={credential} />
                </>
            }
            footer={
                <DecisionBar
                    desk={desk}
                    credential={credential}
                    approval={{
                        onPress: form.submit,
                        obstacle: isExpired ? expired : undefined,
                        error:
                            form.error ??
                            (isIncomplete
                                ? t("identity.incomplete")
                                : undefined),
                    }}
                    likelyReason={isExpired ? "expired" : undefined}
                    shortcuts={["flip", "checks", "approve"]}
                />
            }
        >
            <AppText variant="heading">
                {t("identity.heading", {
                    type: t(`verification:idType.${idType}`),
                })}
            </AppText>
            {replaced && (
                <InlineAlert
                    message={t("identity.replaces", {
                        name: replaced.legalName,
                    })}
                />
            )}
            <NameField
                {...form.field("legalName")}
                label={t("identity.legalName")}
                known={withoutTitles(staffCase.displayName)}
                knownLabel={t("identity.sameAsProfile")}
                isDisabled={isDisabled}
            />
            {idType === "ine" ? (
                <TextField
                    {...expiry}
                    label={t("identity.expiryYear")}
                    hint={t("identity.expiryYearHint")}
                    keyboardType="number-pad"
                    autoComplete="off"
                />
            ) : (
                !form.values.neverExpires && (
                    <DateField {...expiry} label={t("identity.expiresOn")} />
                )
            )}
            {mayNeverExpire(idType) && (
                <Checkbox
                    {...form.field("neverExpires")}
                    label={t("identity.neverExpires")}
                    isDisabled={isDisabled}
                />
            )}
            <TextField
                {...form.field("curp")}
                label={t("identity.curp")}
                isOptional
                isDisabled={isDisabled}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
            />
            <HintList hints={hints.filter((hint) => !isStandingHint(hint))} />
            <Stack gap="xs">
                {CHECKS.map((name) => (
                    <Checkbox
                        key={name}
                        {...form.field(name)}
                        label={t(`identity.check.${name}`)}
                        isDisabled={isDisabled}
                    />
                ))}
            </Stack>
        </CaseLayout>
    )
}
