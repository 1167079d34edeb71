import type { ReactElement } from "react"

interface SecondFactorStepProps {
    email: string
    password: string
    /** The code with which signing in was refused. */
    reason: "totp_required" | "totp_enrolment_required"
    onCancel: () => void
}

/** Replaces the form on Welcome. It ends by calling `startSession`. */
export const SecondFactorStep: (
    props: SecondFactorStepProps,
) => ReactElement | null = () => null
