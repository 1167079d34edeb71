import { REQUIRED } from "@avalado/contract/core/issues"
import type { ApprovalInput } from "@avalado/contract/verification/decisions"
import { verificationErrors } from "@avalado/contract/verification/errors"
import { compareNames } from "@avalado/contract/verification/names"
import {
    licenseObstacleOf,
    mayNeverExpire,
} from "@avalado/contract/verification/rules"
import { localDateOf } from "../platform/clock"
import { ApiError, invalidField } from "../platform/errors"
import type { LockedFile } from "./caseFile"
import { isValidCurp } from "./curp"
import { reopenLicenses, retireIdentity } from "./reopening"
import { having } from "./standing"
import type { CredentialRow } from "./tables"

type Findings = Partial<CredentialRow>

function checkIdentity(
    row: CredentialRow,
    { legalName, expiresOn, curp = row.curp }: ApprovalInput,
    today: string,
): Findings & { legalName: string } {
    const { id_expired } = verificationErrors
    if (!legalName) throw invalidField("legalName", REQUIRED)
    if (
        expiresOn === undefined ||
        (!expiresOn && !mayNeverExpire(row.idType!))
    ) {
        throw invalidField("expiresOn", REQUIRED)
    }
    if (curp && !isValidCurp(curp)) {
        throw invalidField("curp", {
            es: "Esta CURP no es válida. Revisa sus 18 caracteres.",
            en: "This CURP is not valid. Check its 18 characters.",
        })
    }
    if (expiresOn && expiresOn < today) {
        throw new ApiError(id_expired, { expiresOn: id_expired })
    }
    return { legalName, expiresOn, curp }
}

function isSamePerson(
    old: CredentialRow,
    findings: Findings & { legalName: string },
): boolean {
    const hasOtherCurp = old.curp && findings.curp && old.curp !== findings.curp
    return (
        !hasOtherCurp &&
        compareNames(old.legalName ?? "", findings.legalName) === "same"
    )
}

/** Checks an identity's findings and makes room for it. */
export async function admitIdentity(
    file: LockedFile,
    row: CredentialRow,
    input: ApprovalInput,
): Promise<Findings> {
    const findings = checkIdentity(row, input, localDateOf(file.now))
    const [old] = having(file.rows, "identity", "approved")
    if (old) {
        await retireIdentity(file, old)
        if (!isSamePerson(old, findings))
            await reopenLicenses(file, "identity_changed")
    }
    return findings
}

export function admitLicense(
    file: LockedFile,
    row: CredentialRow,
    input: ApprovalInput,
): Findings {
    const hasIdentity = having(file.rows, "identity", "approved").length > 0
    const obstacle = licenseObstacleOf(row.registryMatch, hasIdentity)
    if (obstacle) throw new ApiError(verificationErrors[obstacle])
    return { confirmedSpecialty: input.specialty ?? null }
}
