import { professionLabel } from "@avalado/contract/profiles/professions"
import type { Verification } from "@avalado/contract/verification/credentials"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useLanguage } from "../../../hooks/useLanguage"
import { useUser } from "../../../hooks/useUser"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"

const STEPS = {
    done: { title: "verified", tone: "success", icon: "check-decagram" },
    wait: { title: "pending", tone: "accent", icon: "clock-outline" },
    correct: { title: "rejected", tone: "warning", icon: undefined },
    both: { title: "unverified", tone: "accent", icon: undefined },
    identity: { title: "unverified", tone: "accent", icon: undefined },
    license: { title: "unverified", tone: "accent", icon: undefined },
} as const

/** What stands between the profile and being verified. */
function nextStepOf({
    verifiedState,
    credentials,
    profession,
}: Verification): keyof typeof STEPS {
    if (verifiedState === "verified") return "done"
    const identities = credentials.filter(({ kind }) => kind === "identity")
    const licenses = credentials.filter(
        (each) => each.profession === profession,
    )
    const isRefused = (sent: Verification["credentials"]): boolean =>
        sent.length > 0 && sent.every(({ state }) => state === "rejected")
    if (isRefused(identities) || isRefused(licenses)) return "correct"
    if (identities.length > 0) return licenses.length > 0 ? "wait" : "license"
    return licenses.length > 0 ? "identity" : "both"
}

export function StandingAlert({
    verification,
}: {
    verification: Verification
}): ReactElement {
    const { t } = useTranslation("verification")
    const { id: userId } = useUser()
    const profession = professionLabel(verification.profession, useLanguage())
    const step = nextStepOf(verification)
    const { title, tone, icon } = STEPS[step]
    return (
        <InlineAlert
            tone={tone}
            icon={icon}
            title={t(`standing.${title}`)}
            message={t(`next.${step}`, { profession })}
            action={
                (step === "wait" || step === "done") && (
                    <Button
                        variant="link"
                        label={t(`onward.${step}`)}
                        onPress={() =>
                            step === "wait"
                                ? goTo("Services")
                                : goTo("Profile", { userId })
                        }
                    />
                )
            }
        />
    )
}
