import { professionLabel } from "@avalado/contract/profiles/professions"
import type { Verification } from "@avalado/contract/verification/credentials"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useLanguage } from "../../../hooks/useLanguage"
import { useUser } from "../../../hooks/useUser"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { nextStepOf } from "./nextStep"

const STEPS = {
    done: { title: "verified", tone: "success", icon: "check-decagram" },
    wait: { title: "pending", tone: "accent", icon: "clock-outline" },
    correct: { title: "rejected", tone: "warning", icon: undefined },
    both: { title: "unverified", tone: "accent", icon: undefined },
    identity: { title: "unverified", tone: "accent", icon: undefined },
    license: { title: "unverified", tone: "accent", icon: undefined },
} as const

export function StandingAlert({
    verification,
}: {
    verification: Verification
}): ReactElement {
    const { t } = useTranslation("verification")
    const { id: userId } = useUser()
    const profession = professionLabel(verification.profession, useLanguage())
    const { step } = nextStepOf(verification)
    const { tone, icon } = STEPS[step]
    // After a revocation, the lost standing is the news.
    const title =
        verification.verifiedState === "unverified"
            ? "unverified"
            : STEPS[step].title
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
