import { foldText } from "@avalado/contract/core/text"
import type {
    Badge,
    CredentialKind,
    VerifiedState,
} from "@avalado/contract/verification/badges"
import type { CredentialState } from "@avalado/contract/verification/credentials"
import type { CaseRow, CredentialRow, Outcome } from "./tables"

export interface Holder {
    displayName: string
    profession: string
}

export interface Standing {
    verifiedState: VerifiedState
    badges: Badge[]
}

export function having(
    rows: CredentialRow[],
    kind: CredentialKind,
    ...states: CredentialState[]
): CredentialRow[] {
    return rows.filter((row) => row.kind === kind && states.includes(row.state))
}

/** False for what belongs to a case's past. */
export function isCurrent({ state, supersededBy }: CredentialRow): boolean {
    return state !== "withdrawn" && state !== "replaced" && !supersededBy
}

function toBadge(row: CredentialRow): Badge {
    return {
        kind: row.kind,
        reviewedAt: row.reviewedAt!.toISOString(),
        profession: row.profession,
        licenseNumber: row.licenseNumber,
        institution: row.registryInstitution ?? row.institution,
        specialty: row.confirmedSpecialty,
    }
}

/** The one rule behind the badges, the profile's state and "verified only". */
export function standingOf(
    rows: CredentialRow[],
    { profession }: Holder,
    lastOutcome: Outcome | null,
): Standing {
    const identities = having(rows, "identity", "approved")
    const licenses = having(rows, "license", "approved")
    const own = licenses.filter((row) => row.profession === profession)
    const others = licenses.filter((row) => row.profession !== profession)
    const stateOf = (): VerifiedState => {
        if (identities.length > 0 && own.length > 0) return "verified"
        if (lastOutcome === "revoked") return "unverified"
        if (rows.some((row) => row.state === "pending")) return "pending"
        return lastOutcome === "rejected" ? "rejected" : "unverified"
    }
    return {
        verifiedState: stateOf(),
        badges: [...identities, ...own, ...others].map(toBadge),
    }
}

export type QueueFacts = Pick<
    CaseRow,
    | "isWaiting"
    | "sortedAt"
    | "hasPendingIdentity"
    | "pendingLicenses"
    | "lacksIdentity"
    | "profession"
    | "foldedNames"
>

export function queueFactsOf(
    rows: CredentialRow[],
    { displayName, profession }: Holder,
    now: Date,
): QueueFacts {
    const waits = rows
        .filter((row) => row.state === "pending")
        .map((row) => row.submittedAt.getTime())
    const pendingLicenses = having(rows, "license", "pending").length
    const names = [displayName, ...rows.flatMap((row) => row.legalName ?? [])]
    return {
        isWaiting: waits.length > 0,
        sortedAt: waits.length > 0 ? new Date(Math.min(...waits)) : now,
        hasPendingIdentity: having(rows, "identity", "pending").length > 0,
        pendingLicenses,
        lacksIdentity:
            pendingLicenses > 0 &&
            having(rows, "identity", "pending", "approved").length === 0,
        profession,
        foldedNames: [...new Set(foldText(names.join(" ")).split(" "))].join(
            " ",
        ),
    }
}
