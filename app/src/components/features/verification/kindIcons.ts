import type { CredentialKind } from "@avalado/contract/verification/badges"
import type { IconName } from "../../common/Icon"

export const KIND_ICONS: Record<CredentialKind, IconName> = {
    identity: "card-account-details-outline",
    license: "certificate-outline",
}
