import { professionLabel } from "@avalado/contract/profiles/professions"
import type { Credential } from "@avalado/contract/verification/credentials"
import { useTranslation } from "react-i18next"
import type { IconName } from "../../components/common/Icon"
import { KIND_ICONS } from "../../components/features/verification/kindIcons"
import type { Tone } from "../../config/theme/palettes"
import { useFormat } from "../useFormat"
import { useLanguage } from "../useLanguage"

const STATE_LOOKS = {
    pending: { tone: "warning", stateIcon: "clock-outline" },
    approved: { tone: "success", stateIcon: "check-decagram" },
    rejected: { tone: "danger", stateIcon: "close-circle-outline" },
    withdrawn: { tone: "neutral", stateIcon: "undo" },
    replaced: { tone: "neutral", stateIcon: "swap-horizontal" },
} as const

interface CredentialLook {
    tone: Tone
    icon: IconName
    stateIcon: IconName
    title: string
    subtitle: string
    status: string
}

/** How a credential is named and coloured, for its owner and for staff. */
export function useCredentialLook(): (
    credential: Credential,
) => CredentialLook {
    const { t } = useTranslation("verification")
    const language = useLanguage()
    const format = useFormat()
    return ({
        kind,
        state,
        idType,
        licenseNumber,
        profession,
        institution,
        isRevoked,
        reviewedAt,
        submittedAt,
    }) => {
        const date = format.date(
            (state !== "pending" && reviewedAt) || submittedAt,
        )
        return {
            ...STATE_LOOKS[state],
            icon: KIND_ICONS[kind],
            title: licenseNumber
                ? t("numbered", { number: licenseNumber })
                : t("kind.identity"),
            subtitle: idType
                ? t(`idType.${idType}`)
                : `${professionLabel(profession ?? "", language)} · ${institution}`,
            status: `${t(`state.${isRevoked ? "revoked" : state}`)} · ${date}`,
        }
    }
}
