import { profileApi } from "@avalado/contract/profiles/endpoints"
import { specialtyLabel } from "@avalado/contract/profiles/professions"
import type { Credential } from "@avalado/contract/verification/credentials"
import { credentialApi } from "@avalado/contract/verification/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useFormat } from "../../../hooks/useFormat"
import { useLanguage } from "../../../hooks/useLanguage"
import { useCredentialLook } from "../../../hooks/verification/useCredentialLook"
import { goTo } from "../../../navigation/navigate"
import { askToConfirm, showToast } from "../../../store/overlayStore"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { StatusCard } from "../../common/StatusCard"
import { RejectionAlert } from "./RejectionAlert"

interface CredentialCardProps {
    credential: Credential
    isIdentityApproved: boolean
    /** Offered on an approved ID while no other waits. */
    isRenewable?: boolean
    /** Correcting it is the screen's main action. */
    isNext: boolean
}

export function CredentialCard({
    credential,
    isIdentityApproved,
    isRenewable,
    isNext,
}: CredentialCardProps): ReactElement {
    const { t } = useTranslation("verification")
    const format = useFormat()
    const language = useLanguage()
    const look = useCredentialLook()(credential)
    const withdrawal = useApiMutation(credentialApi.withdraw, {
        invalidates: [credentialApi.mine, profileApi.read],
    })
    const { id, kind, state, reopenCause, photosExpireAt, confirmedSpecialty } =
        credential

    async function withdraw(): Promise<void> {
        const isSure = await askToConfirm({
            title: t("withdraw.title"),
            message: t(`withdraw.${kind}`),
            confirmLabel: t("card.withdraw"),
            isDestructive: true,
        })
        if (!isSure) return
        await withdrawal.run({ params: { id } })
        showToast(t("withdraw.done"))
    }

    const waitsForIdentity = kind === "license" && !isIdentityApproved
    const lines = [
        reopenCause && t(`reopened.${reopenCause}`),
        state === "pending" &&
            t(waitsForIdentity ? "card.afterIdentity" : `card.${kind}Next`),
        state === "approved" && t("card.shown"),
        state === "approved" &&
            confirmedSpecialty &&
            t("card.backs", {
                specialty: specialtyLabel(confirmedSpecialty, language),
            }),
        photosExpireAt &&
            t("card.photosUntil", {
                date: format.date(photosExpireAt, "long"),
            }),
    ].filter(Boolean)

    return (
        <StatusCard {...look} testID={`credential-${kind}`}>
            <RejectionAlert credential={credential} />
            {lines.length > 0 && (
                <AppText variant="small" color="muted">
                    {lines.join(" ")}
                </AppText>
            )}
            {state === "pending" && (
                <Button
                    variant="dangerLink"
                    label={t("card.withdraw")}
                    onPress={withdraw}
                    style={styles.link}
                />
            )}
            {state === "rejected" && (
                <Button
                    variant={isNext ? "filled" : "outlined"}
                    isCompact
                    label={t("card.resubmit")}
                    onPress={() =>
                        kind === "identity"
                            ? goTo("IdentityCapture")
                            : goTo("LicenseForm", { credentialId: id })
                    }
                />
            )}
            {isRenewable && (
                <Button
                    variant="link"
                    label={t("card.renew")}
                    onPress={() => goTo("IdentityCapture")}
                    style={styles.link}
                />
            )}
        </StatusCard>
    )
}

const styles = StyleSheet.create({
    link: { alignSelf: "flex-start", marginVertical: -SPACE.sm },
})
