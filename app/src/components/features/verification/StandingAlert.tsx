import { professionLabel } from "@avalado/contract/profiles/professions"
import type { Verification } from "@avalado/contract/verification/credentials"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useLanguage } from "../../../hooks/useLanguage"
import { InlineAlert } from "../../common/InlineAlert"

const TONES = {
    verified: "success",
    pending: "accent",
    rejected: "warning",
    unverified: "accent",
} as const

type NextStep = "done" | "both" | "identity" | "license" | "wait"

function nextStepOf({
    verifiedState,
    credentials,
    profession,
}: Verification): NextStep {
    if (verifiedState === "verified") return "done"
    const live = credentials.filter(({ state }) => state !== "rejected")
    const hasIdentity = live.some(({ kind }) => kind === "identity")
    const hasLicense = live.some((each) => each.profession === profession)
    if (hasIdentity) return hasLicense ? "wait" : "license"
    return hasLicense ? "identity" : "both"
}

export function StandingAlert({
    verification,
}: {
    verification: Verification
}): ReactElement {
    const { t } = useTranslation("verification")
    const profession = professionLabel(verification.profession, useLanguage())
    const state = verification.verifiedState
    return (
        <InlineAlert
            tone={TONES[state]}
            icon={state === "verified" ? "check-decagram" : undefined}
            title={t(`standing.${state}`)}
            message={t(`next.${nextStepOf(verification)}`, { profession })}
        />
    )
}
