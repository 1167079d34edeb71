import { uploadImage } from "./media"
import { ok, type Requester } from "./requests"

type Applicant = Requester & { id: string }
type Sent = { id: string; userId: string }

export const ID_FINDINGS = {
    legalName: "PÉREZ LUNA PABLO",
    expiresOn: "2033-12-31",
}

let lastNumber = 5_000_000
export const freshLicenseNumber = () => String(++lastNumber)

export async function sendIdentity(person: Requester, details: object = {}) {
    const docUrls = await Promise.all(
        [1, 2].map(() => uploadImage(person, "id_document")),
    )
    return person.post("/credentials", {
        kind: "identity",
        idType: "ine",
        docUrls,
        ...details,
    })
}

export function sendLicense(person: Requester, details: object = {}) {
    return person.post("/credentials", {
        kind: "license",
        licenseNumber: freshLicenseNumber(),
        profession: "psicologo",
        institution: "UNAM",
        ...details,
    })
}

/** A reviewer who opens the case afresh before each action. */
export function deskOf(staff: Requester) {
    const open = (id: string) => ok(staff.get(`/staff/cases/${id}`))
    const act =
        (method: string, action: string, usual: object) =>
        async ({ id, userId }: Sent, details: object = {}) => {
            const { version } = await open(userId)
            const body = { version, ...usual, ...details }
            return staff.send(
                method,
                `/staff/credentials/${id}/${action}`,
                body,
            )
        }
    const record = act("PUT", "registry", { registryMatch: true })
    const approve = act("POST", "approve", ID_FINDINGS)
    const reject = act("POST", "reject", { reason: "registry_mismatch" })
    return {
        open,
        record,
        approve,
        reject,
        /** Takes a professional all the way to verified. */
        async verify(person: Applicant, licenseDetails: object = {}) {
            const identity = await ok(sendIdentity(person))
            const license = await ok(sendLicense(person, licenseDetails))
            await ok(approve(identity))
            await ok(record(license))
            await ok(approve(license))
            return { identity, license }
        },
    }
}

export function editProfile(person: Requester, changes: object) {
    return ok(
        person.put("/me/profile", {
            displayName: "Pablo Pérez Luna",
            profession: "psicologo",
            specialties: [],
            city: "09003",
            bio: "",
            training: [],
            ...changes,
        }),
    )
}
