import type { Hint } from "@avalado/contract/verification/cases"
import { compareNames } from "@avalado/contract/verification/names"
import { and, desc, eq, inArray, ne, or } from "drizzle-orm"
import { users } from "../accounts/tables"
import type { Db } from "../platform/database/types"
import type { CaseFile } from "./caseFile"
import { birthDateIn, isValidCurp } from "./curp"
import { having } from "./standing"
import { type CredentialRow, credentials } from "./tables"

const MOST_TWINS = 100
const MOST_ACCOUNTS_NAMED = 5

/** Another account's credential with the same license number or CURP. */
export interface Twin extends Pick<
    CredentialRow,
    "userId" | "state" | "licenseKey" | "curp"
> {
    displayName: string | null
}

export async function findTwins(
    db: Db,
    userId: string,
    rows: CredentialRow[],
): Promise<Twin[]> {
    const keys = rows.flatMap((row) => row.licenseKey ?? [])
    const curps = rows.flatMap((row) => row.curp ?? [])
    if (keys.length + curps.length === 0) return []
    const { state, licenseKey, curp } = credentials
    return db
        .select({
            userId: credentials.userId,
            displayName: users.displayName,
            state,
            licenseKey,
            curp,
        })
        .from(credentials)
        .innerJoin(users, eq(users.id, credentials.userId))
        .where(
            and(
                or(inArray(licenseKey, keys), inArray(curp, curps)),
                ne(credentials.userId, userId),
                ne(state, "withdrawn"),
            ),
        )
        .orderBy(desc(eq(state, "approved")))
        .limit(MOST_TWINS)
}

function naming(code: Hint["code"], twins: Twin[]): Hint[] {
    const names = new Map(twins.map((twin) => [twin.userId, twin.displayName]))
    const accounts = [...names]
        .slice(0, MOST_ACCOUNTS_NAMED)
        .map(([userId, name]) => ({ userId, displayName: name ?? "" }))
    return accounts.length > 0 ? [{ code, accounts }] : []
}

function curpHints(
    curp: string,
    birthDate: string | null,
    twins: Twin[],
): Hint[] {
    if (!isValidCurp(curp)) return [{ code: "curp_invalid" }]
    return [
        {
            code:
                birthDateIn(curp) === birthDate
                    ? "curp_agrees"
                    : "curp_birth_date_differs",
        },
        ...naming(
            "curp_on_other_account",
            twins.filter((twin) => twin.curp === curp),
        ),
    ]
}

function identityHints(
    { applicant }: CaseFile,
    { legalName, curp }: CredentialRow,
    twins: Twin[],
): Hint[] {
    const hints = curp ? curpHints(curp, applicant.birthDate, twins) : []
    if (!legalName) return hints
    const differs =
        compareNames(legalName, applicant.displayName) === "different"
    return [
        { code: differs ? "legal_name_differs" : "legal_name_agrees" },
        ...hints,
    ]
}

const REGISTRY_NAME_HINTS = {
    same: "registry_name_agrees",
    partial: "registry_name_partial",
    different: "registry_name_differs",
} as const

function registryNameHints(
    { applicant, rows }: CaseFile,
    registryName: string,
): Hint[] {
    const legalName = having(rows, "identity", "approved", "pending")[0]
        ?.legalName
    const hints: Hint[] = legalName
        ? [{ code: REGISTRY_NAME_HINTS[compareNames(registryName, legalName)] }]
        : []
    if (compareNames(registryName, applicant.displayName) === "different") {
        hints.push({ code: "display_name_differs" })
    }
    return hints
}

function licenseHints(
    file: CaseFile,
    row: CredentialRow,
    twins: Twin[],
): Hint[] {
    const same = twins.filter((twin) => twin.licenseKey === row.licenseKey)
    const hints = [
        ...naming(
            "number_approved_elsewhere",
            same.filter((twin) => twin.state === "approved"),
        ),
        ...naming(
            "number_on_other_account",
            same.filter((twin) => twin.state !== "approved"),
        ),
        ...(row.registryName ? registryNameHints(file, row.registryName) : []),
    ]
    if (row.profession !== file.applicant.profession)
        hints.push({ code: "other_profession" })
    if (row.sanction) hints.push({ code: "sanction_recorded" })
    return hints
}

export function hintsFor(
    file: CaseFile,
    row: CredentialRow,
    twins: Twin[],
): Hint[] {
    const hints =
        row.kind === "identity"
            ? identityHints(file, row, twins)
            : licenseHints(file, row, twins)
    const reasons = file.rows.flatMap((other) =>
        other.id === row.id ? [] : (other.rejectReason ?? []),
    )
    return reasons.length > 0
        ? [...hints, { code: "earlier_rejections", reasons }]
        : hints
}
