import { afterAll, beforeAll, describe, expect, test } from "vitest"
import {
    deskOf,
    editProfile,
    freshLicenseNumber,
    sendIdentity,
    sendLicense,
} from "../testing/credentials"
import { TEST_DATABASE_URL } from "../testing/databases"
import { createProfessional, createStaff } from "../testing/people"
import { ok } from "../testing/requests"
import {
    startTestServer,
    type TestInstance,
    type TestServer,
} from "../testing/server"

const ROUNDS = 8

// The embedded database has one connection, so nothing can race on it.
describe.skipIf(!TEST_DATABASE_URL)("two instances on PostgreSQL", () => {
    let server: TestServer
    let twin: TestInstance
    beforeAll(async () => {
        server = await startTestServer()
        twin = await server.startTwin()
    })
    afterAll(async () => {
        await twin.stop()
        await server.stop()
    })

    const twoDesks = async () =>
        [
            deskOf(await createStaff(server)),
            deskOf((await createStaff(server)).on(twin)),
        ] as const

    async function readyLicense(
        desk: ReturnType<typeof deskOf>,
        licenseNumber: string,
    ) {
        const person = await createProfessional(server)
        await ok(desk.approve(await ok(sendIdentity(person))))
        const license = await ok(sendLicense(person, { licenseNumber }))
        await ok(desk.record(license))
        return { person, license }
    }

    test("two reviewers deciding at once give one decision", async () => {
        const [one, other] = await twoDesks()
        for (let round = 0; round < ROUNDS; round++) {
            const identity = await ok(
                sendIdentity(await createProfessional(server)),
            )
            const answers = await Promise.all([
                one.approve(identity),
                other.reject(identity),
            ])
            expect(answers.map(({ status }) => status).sort()).toEqual([
                200, 409,
            ])
            const { history, credentials } = await one.open(identity.userId)
            const { state } = answers.find(({ status }) => status === 200)!.body
            expect(credentials).toMatchObject([{ state }])
            expect(history.items).toMatchObject([
                { action: state },
                { action: "claimed" },
                { action: "submitted" },
            ])
        }
    })

    test("one number approved for two accounts at once gives one approval", async () => {
        const [one, other] = await twoDesks()
        for (let round = 0; round < ROUNDS; round++) {
            const number = freshLicenseNumber()
            const [first, second] = [
                await readyLicense(one, number),
                await readyLicense(other, `0${number}`),
            ]
            const answers = await Promise.all([
                one.approve(first.license),
                other.approve(second.license),
            ])
            expect(
                answers.map(({ body }) => body.state ?? body.code).sort(),
            ).toEqual(["approved", "license_taken"])
            const states = [
                await one.open(first.person.id),
                await one.open(second.person.id),
            ]
            expect(states.map((each) => each.verifiedState).sort()).toEqual([
                "pending",
                "verified",
            ])
        }
    })

    test("a rename racing an approval never leaves a badge on the new name", async () => {
        const [desk] = await twoDesks()
        for (let round = 0; round < ROUNDS; round++) {
            const { person, license } = await readyLicense(
                desk,
                freshLicenseNumber(),
            )
            const [answer] = await Promise.all([
                desk.approve(license),
                editProfile(person.on(twin), { displayName: "Otra Persona" }),
            ])
            expect([200, 409]).toContain(answer.status)
            expect(
                (await ok(person.get(`/professionals/${person.id}`))).badges,
            ).toEqual([])
        }
    })

    test("reviewers who ask for the next case at once get different ones", async () => {
        const reviewers = []
        for (let count = 0; count < ROUNDS; count++) {
            await ok(sendIdentity(await createProfessional(server)))
            reviewers.push(
                (await createStaff(server)).on(count % 2 ? twin : server),
            )
        }
        const answers = await Promise.all(
            reviewers.map((each) => ok(each.post("/staff/queue/next", {}))),
        )
        const ids = answers.flatMap(
            ({ professionalId }) => professionalId ?? [],
        )
        expect(new Set(ids).size).toBe(ROUNDS)
    })
})
