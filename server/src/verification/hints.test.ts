import { expect, test } from "vitest"
import { deskOf, sendIdentity, sendLicense } from "../testing/credentials"
import { createProfessional, createStaff } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { isValidCurp } from "./curp"

const server = useServer()
const codesOf = ({ hints }: { hints: { code: string }[] }) =>
    hints.map(({ code }) => code)
const withDigit = (start: string) =>
    [..."0123456789"].map((digit) => start + digit).find(isValidCurp)!

test("a CURP is compared with the birth date and with other accounts, and decides nothing", async () => {
    const staff = await createStaff(server)
    const desk = deskOf(staff)
    const [first, second] = [
        await createProfessional(server),
        await createProfessional(server),
    ]
    const curp = withDigit("PELP900517HDFRNB0")
    await ok(desk.approve(await ok(sendIdentity(first)), { curp }))
    const identity = await ok(sendIdentity(second))
    const preview = (draft: object) =>
        ok(staff.post(`/staff/credentials/${identity.id}/hints`, draft))
    expect((await preview({ curp: curp.toLowerCase() })).hints).toMatchObject([
        { code: "curp_agrees" },
        { code: "curp_on_other_account", accounts: [{ userId: first.id }] },
    ])
    expect(
        codesOf(await preview({ curp: withDigit("PELP900518HDFRNB0") })),
    ).toEqual(["curp_birth_date_differs"])
    expect(codesOf(await preview({ curp: "PELP90" }))).toEqual(["curp_invalid"])
    expect((await desk.open(second.id)).credentials[0].curp).toBeNull()
    await ok(desk.approve(identity, { curp }))
})

test("a license's hints cover names, other accounts, the profession and the past", async () => {
    const desk = deskOf(await createStaff(server))
    const [holder, person] = [
        await createProfessional(server),
        await createProfessional(server),
    ]
    await desk.verify(holder, { licenseNumber: "4455667" })
    await ok(desk.approve(await ok(sendIdentity(person))))
    await ok(
        desk.reject(await ok(sendLicense(person)), {
            reason: "not_in_registry",
        }),
    )
    const license = await ok(
        sendLicense(person, {
            licenseNumber: "04.455.667",
            profession: "abogado",
        }),
    )
    const hintsWith = async (registryName: string) => {
        await ok(desk.record(license, { registryName }))
        return codesOf((await desk.open(person.id)).credentials[1])
    }
    expect(await hintsWith("PABLO PEREZ LUNA")).toEqual([
        "number_approved_elsewhere",
        "registry_name_agrees",
        "other_profession",
        "earlier_rejections",
    ])
    expect(await hintsWith("JUAN PABLO PEREZ LUNA")).toContain(
        "registry_name_partial",
    )
    expect(await hintsWith("PAULA PEREZ LUNA")).toEqual(
        expect.arrayContaining([
            "registry_name_differs",
            "display_name_differs",
        ]),
    )
    expect(await desk.approve(license)).toMatchObject({
        status: 409,
        body: { code: "license_taken" },
    })
})
