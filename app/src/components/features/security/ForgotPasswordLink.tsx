import type { ReactElement } from "react"

interface ForgotPasswordLinkProps {
    /** As typed so far. */
    email: string
}

/** Beneath the password on Welcome. */
export const ForgotPasswordLink: (
    props: ForgotPasswordLinkProps,
) => ReactElement | null = () => null
