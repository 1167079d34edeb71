import { eq, sql } from "drizzle-orm"
import { expect, test } from "vitest"
import { rootCauseOf } from "../platform/database/failures"
import {
    deskOf,
    editProfile,
    sendIdentity,
    sendLicense,
} from "../testing/credentials"
import { createProfessional, createStaff } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { credentials, staffLog } from "./tables"

const server = useServer()

async function setUp() {
    const [person, staff] = [
        await createProfessional(server),
        await createStaff(server),
    ]
    const profile = () => ok(staff.get(`/professionals/${person.id}`))
    return { person, staff, desk: deskOf(staff), profile }
}

const brokenRule = (change: PromiseLike<unknown>) =>
    change.then(
        () => "none",
        (error) => rootCauseOf(error).constraint,
    )

test("a license is approved only with a recorded match and an approved identity", async () => {
    const { person, staff, desk, profile } = await setUp()
    const identity = await ok(sendIdentity(person))
    const license = await ok(
        sendLicense(person, { specialty: "psicologia clinica" }),
    )
    const refusal = async () => {
        const { status, body } = await desk.approve(license)
        expect(status).toBe(409)
        return body.code
    }
    const forceApproval = () =>
        brokenRule(
            server.db
                .update(credentials)
                .set({
                    state: "approved",
                    reviewerId: staff.id,
                    reviewedAt: new Date(),
                })
                .where(eq(credentials.id, license.id)),
        )
    expect(await refusal()).toBe("registry_not_recorded")
    expect(await forceApproval()).toBe("credentials_approved_license_matches")
    await ok(desk.record(license, { registryMatch: false }))
    expect(await refusal()).toBe("registry_mismatch")
    expect(await forceApproval()).toBe("credentials_approved_license_matches")
    await ok(
        desk.record(license, { registryInstitution: "Universidad Nacional" }),
    )
    expect(await refusal()).toBe("identity_not_approved")
    expect(await forceApproval()).toBe("credentials_license_needs_identity")

    await ok(desk.approve(identity))
    await ok(desk.approve(license))
    const { verifiedState, badges } = await profile()
    expect(verifiedState).toBe("verified")
    // The applicant's claim of a specialty counts for nothing until a reviewer confirms it.
    expect(badges).toMatchObject([
        { kind: "identity" },
        {
            licenseNumber: license.licenseNumber,
            institution: "Universidad Nacional",
            specialty: null,
        },
    ])
    expect(JSON.stringify(badges)).not.toMatch(/LUNA|2033/)
    expect((await desk.record(license, { registryMatch: false })).status).toBe(
        409,
    )
    expect((await ok(person.get("/notifications"))).items).toHaveLength(2)
})

test("an identity needs a legal name and an expiry that has not passed in Mexico City", async () => {
    const { person, desk } = await setUp()
    const identity = await ok(sendIdentity(person))
    const fieldsOf = async (details: object) => {
        const { status, body } = await desk.approve(identity, details)
        return [status, ...Object.keys(body.fields)]
    }
    server.clock.set("2028-01-01T05:59:00Z")
    expect(await fieldsOf({ legalName: undefined })).toEqual([422, "legalName"])
    expect(await fieldsOf({ expiresOn: null })).toEqual([422, "expiresOn"])
    expect(await fieldsOf({ curp: "PELP900517HDFRNB00" })).toEqual([
        422,
        "curp",
    ])
    expect(await fieldsOf({ expiresOn: "2027-12-30" })).toEqual([
        409,
        "expiresOn",
    ])
    await ok(desk.approve(identity, { expiresOn: "2027-12-31" }))
})

test("a rename reopens the credentials and keeps the findings, but not the match", async () => {
    const { person, desk, profile } = await setUp()
    const { identity, license } = await desk.verify(person)
    const { version } = await desk.open(person.id)
    await editProfile(person, {
        displayName: "Dr. PABLO PEREZ LUNA",
        bio: "Hola",
    })
    expect(await desk.open(person.id)).toMatchObject({
        version,
        verifiedState: "verified",
    })

    await editProfile(person, { displayName: "Pedro Pérez Luna" })
    expect(await profile()).toMatchObject({
        verifiedState: "pending",
        badges: [],
    })
    expect((await desk.open(person.id)).credentials).toMatchObject([
        {
            state: "pending",
            reopenCause: "renamed",
            legalName: "PÉREZ LUNA PABLO",
            hints: [{ code: "legal_name_differs" }],
        },
        { state: "pending", registryMatch: null },
    ])
    expect((await desk.approve(identity, { version })).body.code).toBe(
        "case_changed",
    )
    await ok(desk.approve(identity))
    expect((await desk.approve(license)).body.code).toBe(
        "registry_not_recorded",
    )
})

test("a renewed ID replaces the old one, and another person's ID reopens the licenses", async () => {
    const { person, desk, profile } = await setUp()
    await desk.verify(person)
    const renewed = await ok(sendIdentity(person))
    await ok(desk.approve(renewed, { legalName: "Pablo Perez Luna" }))
    expect(await profile()).toMatchObject({
        verifiedState: "verified",
        badges: [{}, {}],
    })
    const foreign = await ok(sendIdentity(person))
    await ok(desk.approve(foreign, { legalName: "Pablo Pérez Soto" }))
    expect(await profile()).toMatchObject({
        verifiedState: "pending",
        badges: [{ kind: "identity" }],
    })
})

test("a rejection sent from a stale screen does not revoke", async () => {
    const { person, desk, profile } = await setUp()
    const { license } = await desk.verify(person)
    const late = await desk.reject(license, { seenState: "pending" })
    expect(late.body.code).toBe("already_decided")
    expect(await ok(desk.reject(license))).toMatchObject({
        state: "rejected",
        isRevoked: true,
    })
    expect((await profile()).verifiedState).toBe("unverified")
})

test("nobody reviews their own credentials, or reads the notes on them", async () => {
    const { desk: colleague } = await setUp()
    const reviewer = await createStaff(server)
    await editProfile(reviewer, {})
    const license = await ok(sendLicense(reviewer))
    await ok(colleague.record(license, { sanction: "Reservado" }))
    const desk = deskOf(reviewer)
    for (const act of [desk.record, desk.approve, desk.reject]) {
        expect((await act(license)).body.code).toBe("own_case")
    }
    expect(JSON.stringify(await desk.open(reviewer.id))).not.toContain(
        "Reservado",
    )
    expect(
        (await reviewer.get(`/staff/cases/${reviewer.id}/history`)).status,
    ).toBe(403)
})

test("the history holds every step in order, and nothing can change it", async () => {
    const { person, staff, desk } = await setUp()
    const { identity } = await desk.verify(person)
    await ok(staff.get(identity.docUrls[0]))
    expect((await desk.approve(identity)).status).toBe(409)
    await ok(desk.reject(identity, { reason: "suspected_fraud" }))
    const path = `/staff/cases/${person.id}/history?limit=5`
    const first = await ok(staff.get(path))
    const rest = await ok(staff.get(`${path}&cursor=${first.nextCursor}`))
    const entries = [...first.items, ...rest.items].reverse()
    expect(entries.map(({ action }) => action).join(" ")).toBe(
        "submitted submitted claimed approved registry_matched approved photo_viewed revoked reopened",
    )
    expect(entries[7]).toMatchObject({
        actorName: "Sara Revisora",
        reason: "suspected_fraud",
        targetId: identity.id,
    })
    for (const change of [
        server.db.update(staffLog).set({ reason: null }),
        server.db.delete(staffLog),
        server.db.execute(sql`truncate staff_log`),
    ]) {
        expect(await brokenRule(change)).toBe("staff_log_append_only")
    }
})
