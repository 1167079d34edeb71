import type { CredentialKind } from "@avalado/contract/verification/badges"
import type {
    Credential,
    Verification,
} from "@avalado/contract/verification/credentials"
import { MOST_LICENSES } from "@avalado/contract/verification/rules"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { Stack } from "../../common/Stack"
import { StatusCard } from "../../common/StatusCard"
import { CredentialCard } from "./CredentialCard"
import { KIND_ICONS } from "./kindIcons"
import { nextStepOf } from "./nextStep"

export function CredentialList({
    verification,
}: {
    verification: Verification
}): ReactElement {
    const { t } = useTranslation("verification")
    const { credentials } = verification
    const { step, refused } = nextStepOf(verification)
    const identities = credentials.filter(({ kind }) => kind === "identity")
    const licenses = credentials.filter(({ kind }) => kind === "license")
    const isIdentityApproved = identities.some(
        ({ state }) => state === "approved",
    )
    const hasRoom =
        licenses.filter(({ state }) => state !== "rejected").length <
        MOST_LICENSES

    const cardOf = (credential: Credential): ReactElement => (
        <CredentialCard
            key={credential.id}
            credential={credential}
            isIdentityApproved={isIdentityApproved}
            isNext={credential === refused}
            isRenewable={
                credential.kind === "identity" &&
                isIdentityApproved &&
                identities.length === 1
            }
        />
    )
    const missing = (
        kind: CredentialKind,
        action: ReactElement,
    ): ReactElement => (
        <StatusCard
            tone="neutral"
            icon={KIND_ICONS[kind]}
            title={t(`kind.${kind}`)}
            subtitle={t(`card.${kind}Need`)}
            status={t("card.notSent")}
        >
            {action}
        </StatusCard>
    )
    const addLicense = (
        <Button
            variant={step === "license" ? "filled" : "outlined"}
            isCompact
            icon="plus"
            label={t(
                licenses.length === 0 ? "card.addLicense" : "card.addAnother",
            )}
            onPress={() => goTo("LicenseForm")}
        />
    )

    return (
        <Stack>
            {identities.map(cardOf)}
            {identities.length === 0 &&
                missing(
                    "identity",
                    <Button
                        variant={refused ? "outlined" : "filled"}
                        isCompact
                        icon="camera-outline"
                        label={t("card.sendIdentity")}
                        onPress={() => goTo("IdentityCapture")}
                    />,
                )}
            {licenses.map(cardOf)}
            {licenses.length === 0
                ? missing("license", addLicense)
                : hasRoom && addLicense}
        </Stack>
    )
}
