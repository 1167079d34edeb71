import { once } from "node:events"
import { createServer } from "node:http"
import { json } from "node:stream/consumers"
import { afterAll, beforeEach, expect, test } from "vitest"
import { createStaff } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"

const sent = []
let answer: number | "drop"
const gateway = createServer(async (request, response) => {
    const body = await json(request)
    if (answer === "drop") return request.socket.destroy()
    sent.push({ ...body, authorization: request.headers.authorization })
    response.writeHead(answer, { location: "/elsewhere" }).end()
}).listen(0, "127.0.0.1")
await once(gateway, "listening")

const server = useServer({
    mode: "real",
    environment: {
        SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}/send`,
        SMS_GATEWAY_TOKEN: "llave",
        SMS_DAILY_CAP: "8",
        LOG_LEVEL: "silent",
    },
})
let day = 10
beforeEach(() => {
    answer = 202
    sent.length = 0
    server.clock.set(`2027-02-${(day += 2)}T23:50:00-06:00`)
})
afterAll(() => void gateway.close())

const request = (phone: string) =>
    server.anonymous.post("/auth/otp/request", { phone })
const verify = (phone: string, code: string) =>
    server.anonymous.post("/auth/otp/verify", { phone, code })
const firstCode = () => /\d{6}/.exec(sent[0].text)[0]

test("the gateway's code signs in, and the demo's does not", async () => {
    await ok(request("55 1234 5678"))
    expect(sent).toMatchObject([
        { to: "+525512345678", authorization: "Bearer llave" },
    ])
    expect((await verify("5512345678", "123456")).status).toBe(401)
    expect((await verify("5512345678", firstCode())).status).toBe(200)
})

test("a failing gateway is a 503 that costs no attempt and keeps the earlier code", async () => {
    await ok(request("3312345678"))
    for (answer of [500, 401, 302, "drop", 500, 500] as const) {
        expect((await request("3312345678")).status).toBe(503)
    }
    expect((await verify("3312345678", firstCode())).status).toBe(200)
})

test("the daily cap covers all phones, and ends at Mexico City's midnight", async () => {
    const replies = await Promise.all(
        Array.from({ length: 10 }, (_, n) => request(`811234567${n}`)),
    )
    expect(sent).toHaveLength(8)
    expect(
        replies.filter(({ body }) => body.code === "sms_cap_reached"),
    ).toHaveLength(2)
    server.clock.set(`2027-02-${day + 1}T00:00:00-06:00`)
    expect((await request("8112345670")).status).toBe(204)
})

test("a phone code does not sign staff in", async () => {
    await createStaff(server, { phone: "+529991234567" })
    await ok(request("9991234567"))
    expect((await verify("9991234567", firstCode())).body.code).toBe(
        "staff_use_email",
    )
})
