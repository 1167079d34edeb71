import type { StaffCredential } from "@avalado/contract/verification/cases"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useFormat } from "../../../hooks/useFormat"
import { useCredentialLook } from "../../../hooks/verification/useCredentialLook"
import { Button } from "../../common/Button"
import { StatusCard } from "../../common/StatusCard"
import { Facts } from "../verification/Facts"
import { IdPhotos } from "./IdPhotos"

/** A credential with everything that its reviewer recorded. Its photos load, and are logged, only on request. */
export function FindingsCard({
    credential,
}: {
    credential: StaffCredential
}): ReactElement {
    const { t } = useTranslation(["staff", "verification"])
    const format = useFormat()
    const [hasPhotos, setHasPhotos] = useState(false)
    const { kind, state, docUrls, rejectReason, expiresOn, registryMatch } =
        credential
    return (
        <StatusCard {...useCredentialLook()(credential)}>
            <Facts
                facts={[
                    [
                        t("decision.reason"),
                        rejectReason &&
                            t(`verification:reason.${rejectReason}`),
                    ],
                    [t("decision.message"), credential.message],
                    [t("decision.note"), credential.note],
                    [t("identity.legalName"), credential.legalName],
                    [
                        t("identity.expiresOn"),
                        expiresOn && format.date(expiresOn, "long"),
                    ],
                    [t("identity.curp"), credential.curp],
                    [
                        t("license.result"),
                        registryMatch === null
                            ? null
                            : t(
                                  registryMatch
                                      ? "license.matches"
                                      : "license.differs",
                              ),
                    ],
                    [t("license.name"), credential.registryName],
                    [t("license.title"), credential.registryTitle],
                    [t("license.institution"), credential.registryInstitution],
                    [t("license.year"), credential.registryYear],
                    [t("license.sanction"), credential.sanction],
                    [
                        t("verification:license.specialty"),
                        credential.confirmedSpecialty,
                    ],
                ]}
            />
            {kind === "identity" &&
                state !== "pending" &&
                (hasPhotos || docUrls.length === 0 ? (
                    <IdPhotos credential={credential} />
                ) : (
                    <Button
                        variant="outlined"
                        isCompact
                        icon="eye-outline"
                        label={t("photo.show")}
                        onPress={() => setHasPhotos(true)}
                    />
                ))}
        </StatusCard>
    )
}
