import { expect, test } from "vitest"
import { deskOf, sendIdentity, sendLicense } from "../testing/credentials"
import { uploadImage } from "../testing/media"
import {
    createClient,
    createProfessional,
    createStaff,
} from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"

const server = useServer()

test.each([
    ["01.234.567", "01234567"],
    [" 123 45-67 ", "1234567"],
    ["Céd. Prof. No. 1234567", "1234567"],
    ["aecem 12345", "AECEM-12345"],
])("the number %s is stored as %s", async (licenseNumber, stored) => {
    const person = await createProfessional(server)
    expect(await ok(sendLicense(person, { licenseNumber }))).toMatchObject({
        licenseNumber: stored,
        state: "pending",
    })
})

test.each([
    [{ licenseNumber: "no tengo" }, "licenseNumber"],
    [{ licenseNumber: "0000000" }, "licenseNumber"],
    [{ licenseNumber: "1234567 y 7654321" }, "licenseNumber"],
    [{ profession: "astronauta" }, "profession"],
    [{ institution: " " }, "institution"],
    [{ kind: "diploma" }, "kind"],
])("%j is refused beside its field", async (details, field) => {
    const { status, body } = await sendLicense(
        await createProfessional(server),
        details,
    )
    expect([status, Object.keys(body.fields)]).toEqual([422, [field]])
})

test("an account holds a number once, however it is spelled, and ten at most", async () => {
    const person = await createProfessional(server)
    await ok(sendLicense(person, { licenseNumber: "7654321" }))
    const again = await sendLicense(person, { licenseNumber: "07-654-321" })
    expect(again.body.code).toBe("license_repeated")
    for (let count = 1; count < 10; count++) await ok(sendLicense(person))
    expect((await sendLicense(person)).body.code).toBe("too_many_licenses")
    expect((await sendLicense(await createClient(server))).status).toBe(403)
})

test("an ID needs each of its pages, and only one waits at a time", async () => {
    const person = await createProfessional(server)
    const url = await uploadImage(person, "id_document")
    const send = (idType: string, docUrls: string[]) =>
        person.post("/credentials", { kind: "identity", idType, docUrls })
    expect((await send("ine", [url])).body.fields).toHaveProperty("docUrls")
    expect((await send("ine", [url, url])).status).toBe(422)
    const first = await ok(send("passport", [url]))
    expect((await ok(send("passport", [url]))).id).toBe(first.id)
    expect((await sendIdentity(person)).body.code).toBe("identity_pending")
})

test("a resubmission takes the rejected one's place, until it is withdrawn", async () => {
    const person = await createProfessional(server)
    const desk = deskOf(await createStaff(server))
    const mine = () => ok(person.get("/credentials"))
    const first = await ok(sendLicense(person))
    await ok(
        desk.reject(first, { message: "Revisa el número", note: "Sospechoso" }),
    )
    expect(await mine()).toMatchObject({
        verifiedState: "rejected",
        credentials: [
            { rejectReason: "registry_mismatch", message: "Revisa el número" },
        ],
    })
    expect(JSON.stringify(await mine())).not.toMatch(/Sospechoso|reviewerId/)
    expect((await person.delete(`/credentials/${first.id}`)).status).toBe(409)

    const second = await ok(sendLicense(person, { replacesId: first.id }))
    expect(await mine()).toMatchObject({
        verifiedState: "pending",
        credentials: [{ id: second.id }],
    })
    const stranger = await createProfessional(server)
    expect((await stranger.delete(`/credentials/${second.id}`)).status).toBe(
        404,
    )
    await ok(person.delete(`/credentials/${second.id}`))
    expect(await mine()).toMatchObject({
        verifiedState: "rejected",
        credentials: [{ id: first.id }],
    })
})
