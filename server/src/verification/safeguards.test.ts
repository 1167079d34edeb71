import { expect, test } from "vitest"
import { DAY_MS } from "../platform/clock"
import {
    deskOf,
    editProfile,
    freshLicenseNumber,
    ID_FINDINGS,
    sendIdentity,
    sendLicense,
} from "../testing/credentials"
import { uploadImage } from "../testing/media"
import { createProfessional, createStaff } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"

const server = useServer()

async function setUp() {
    const staff = await createStaff(server)
    const person = await createProfessional(server)
    return { staff, person, desk: deskOf(staff) }
}

test.each(["SSA ", "Céd. Méd. ", "A-", "AE-"])(
    "%s before an approved number does not make it another license",
    async (letters) => {
        const { person, desk } = await setUp()
        const number = freshLicenseNumber()
        await desk.verify(person, { licenseNumber: number })

        const namesake = await createProfessional(server)
        await ok(desk.approve(await ok(sendIdentity(namesake))))
        const copy = await ok(
            sendLicense(namesake, { licenseNumber: letters + number }),
        )
        await ok(desk.record(copy))
        expect((await desk.approve(copy)).body.code).toBe("license_taken")
    },
)

test.each(["withdrawn", "rejected"])(
    "a match recorded beside an ID does not outlive it when it is %s",
    async (end) => {
        const { person, desk } = await setUp()
        const first = await ok(sendIdentity(person))
        const license = await ok(sendLicense(person))
        await ok(desk.record(license, { registryName: "PABLO PEREZ LUNA" }))
        await ok(
            end === "withdrawn"
                ? person.delete(`/credentials/${first.id}`)
                : desk.reject(first, { reason: "suspected_fraud" }),
        )
        const second = await ok(sendIdentity(person))
        await ok(desk.approve(second, { legalName: "PÉREZ SOTO PABLO" }))

        const refusal = await desk.approve(license)
        expect(refusal.body.code).toBe("registry_not_recorded")
        expect((await ok(desk.record(license))).registryName).toBe(
            "PABLO PEREZ LUNA",
        )
    },
)

test("an ID is not approved beside a profile photo that has changed since", async () => {
    const { staff, person, desk } = await setUp()
    const newPhoto = async () => ({
        photoUrl: await uploadImage(person, "avatar"),
    })
    const shown = await newPhoto()
    await editProfile(person, shown)
    const { id } = await ok(sendIdentity(person))
    const { version } = await desk.open(person.id)

    await editProfile(person, { bio: "Otra descripción" })
    await editProfile(person, shown)
    expect((await desk.open(person.id)).version).toBe(version)

    await editProfile(person, await newPhoto())
    const late = await staff.post(`/staff/credentials/${id}/approve`, {
        version,
        ...ID_FINDINGS,
    })
    expect(late.body.code).toBe("case_changed")
})

test("another name spelled in symbols goes back for review", async () => {
    const { person, desk } = await setUp()
    await desk.verify(person)
    const displayName = "🅹🆄🅰🅽 🆂🅾🆃🅾 Pablo Pérez Luna"
    expect(await editProfile(person, { displayName })).toMatchObject({
        verifiedState: "pending",
        badges: [],
    })
})

test("staff see a suspended account's ID photos, and not a deleted one's", async () => {
    const { staff, person } = await setUp()
    const [url] = (await ok(sendIdentity(person))).docUrls
    const photoUrl = await uploadImage(person, "avatar")
    await editProfile(person, { photoUrl })
    const target = { targetType: "profile", targetId: person.id }
    await ok(staff.post("/staff/actions", { ...target, action: "suspend" }))
    expect((await staff.get(url)).status).toBe(200)
    expect((await staff.get(photoUrl)).status).toBe(404)

    await ok(staff.delete(`/staff/suspensions/${person.id}`))
    await ok(person.delete("/me"))
    expect((await staff.get(url)).status).toBe(404)
})

test("no other spelling of its address reaches an ID photo past its date", async () => {
    const { staff, person, desk } = await setUp()
    const { identity } = await desk.verify(person)
    const url: string = identity.docUrls[0]
    server.clock.advance(90 * DAY_MS)
    const capitals = url.replace(/[^/]+$/, (id) => id.toUpperCase())
    for (const address of [url, `${url}.jpg`, capitals]) {
        expect((await staff.get(address)).status, address).toBe(404)
    }
})
