import { URI } from "otpauth"
import { afterAll, expect, test } from "vitest"
import { MINUTE_MS } from "../platform/clock"
import { startMailbox } from "../testing/mailbox"
import { createClient } from "../testing/people"
import { createRequester, ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { hashPassword } from "./passwords"
import { addStaff, removeStaff, resetStaff } from "./staff"

const mailbox = await startMailbox()
const server = useServer({ mode: "real", environment: mailbox.environment })
afterAll(mailbox.stop)

const logIn = (body: object) => server.anonymous.post("/auth/login", body)
const enrol = (body: object) => server.anonymous.post("/auth/totp/enrol", body)
const refusal = async (body: object) => (await logIn(body)).body.code
const codeOf = (uri: string) =>
    URI.parse(uri).generate({ timestamp: server.clock.now().getTime() })

async function enrolledStaff(email: string) {
    const account = { email, password: await addStaff(server.context, email) }
    const { uri } = await ok(enrol(account))
    const session = await ok(logIn({ ...account, code: codeOf(uri) }))
    server.clock.advance(MINUTE_MS)
    return {
        account,
        uri,
        ...createRequester(server.url, () => session.accessToken),
    }
}

test("staff enrol at first sign-in, and only the latest key counts", async () => {
    const email = "sara@example.test"
    const account = { email, password: await addStaff(server.context, email) }
    expect(await refusal(account)).toBe("totp_enrolment_required")
    expect(await refusal({ ...account, code: "123456" })).toBe(
        "totp_enrolment_required",
    )
    expect((await enrol({ email, password: "otra" })).status).toBe(401)

    const [first, second] = [await ok(enrol(account)), await ok(enrol(account))]
    expect(await refusal({ ...account, code: codeOf(first.uri) })).toBe(
        "totp_wrong",
    )
    const { user } = await ok(logIn({ ...account, code: codeOf(second.uri) }))

    expect(user.role).toBe("staff")
    expect(await refusal(account)).toBe("totp_required")
    expect((await enrol(account)).status).toBe(409)
})

test("a code works once, also when sent twice at the same time", async () => {
    const { account, uri } = await enrolledStaff("tere@example.test")
    const body = { ...account, code: codeOf(uri) }
    expect(await refusal({ ...body, password: "otra" })).toBe("wrong_password")
    const replies = await Promise.all([logIn(body), logIn(body)])
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401])
    server.clock.advance(MINUTE_MS / 2)
    expect(await refusal(body)).toBe("totp_wrong")
})

test("guesses stop at twenty a day, however slowly they come", async () => {
    const { account, uri } = await enrolledStaff("uri@example.test")
    const stale = codeOf(uri)
    for (let i = 0; i < 20; i++) {
        server.clock.advance(20 * MINUTE_MS)
        expect(await refusal({ ...account, code: stale })).toBe("totp_wrong")
    }
    expect(await refusal({ ...account, code: codeOf(uri) })).toBe("too_often")
})

test("a mailed reset changes the password and leaves the second factor", async () => {
    const email = "vera@example.test"
    const { uri } = await enrolledStaff(email)
    await ok(server.anonymous.post("/auth/reset/request", { email }))
    const link = await mailbox.takeLink(email, "reset-password")
    const account = { email, password: "una clave nueva" }
    const reset = await server.anonymous.post("/auth/reset", {
        ...account,
        token: link.searchParams.get("token"),
    })

    expect(reset).toMatchObject({ status: 204, body: "" })
    expect(await refusal(account)).toBe("totp_required")
    expect((await enrol(account)).status).toBe(409)
    expect((await logIn({ ...account, code: codeOf(uri) })).status).toBe(200)
})

test("promotion ends the account's sign-ins and its old password", async () => {
    const account = {
        email: "wendy@example.test",
        password: "registrada antes",
    }
    const person = await createClient(server, {
        email: account.email,
        passwordHash: await hashPassword(account.password),
    })
    expect((await enrol(account)).status).toBe(409)

    await addStaff(server.context, account.email)

    expect((await person.get("/me")).status).toBe(401)
    expect(
        (await server.anonymous.post("/auth/refresh", person.session)).status,
    ).toBe(401)
    expect((await enrol(account)).body.code).toBe("wrong_password")
})

test("the operator resets the factor, or takes the role away", async () => {
    const email = "ximena@example.test"
    const staff = await enrolledStaff(email)
    const account = { email, password: await resetStaff(server.context, email) }
    expect((await staff.get("/me")).status).toBe(401)
    expect(await refusal({ ...account, code: codeOf(staff.uri) })).toBe(
        "totp_enrolment_required",
    )

    await removeStaff(server.context, email)
    expect((await ok(logIn(account))).user.role).toBe("client")
})
