import type {
    Credential,
    Verification,
} from "@avalado/contract/verification/credentials"

interface NextStep {
    /** `both`, `identity` and `license` name what is still to be sent. */
    step: "done" | "wait" | "correct" | "both" | "identity" | "license"
    /** The credential to correct first. */
    refused?: Credential
}

function refusedAmong(sent: Credential[]): Credential | undefined {
    return sent.every(({ state }) => state === "rejected") ? sent[0] : undefined
}

/** What stands between a profile and being verified. */
export function nextStepOf({
    verifiedState,
    credentials,
    profession,
}: Verification): NextStep {
    if (verifiedState === "verified") return { step: "done" }
    const identities = credentials.filter(({ kind }) => kind === "identity")
    const licenses = credentials.filter(
        (each) => each.profession === profession,
    )
    const refused = refusedAmong(identities) ?? refusedAmong(licenses)
    if (refused) return { step: "correct", refused }
    if (identities.length > 0)
        return { step: licenses.length > 0 ? "wait" : "license" }
    return { step: licenses.length > 0 ? "identity" : "both" }
}
