import { expect, test } from "vitest"
import { createHttpServer } from "./platform/http/server"
import { useServer } from "./testing/useServer"

const server = useServer()

test("a route that does not declare its access is refused", async () => {
    const { http } = await createHttpServer(server.context)
    expect(() => http.get("/open", () => "")).toThrow(/declare its access/)
})

test("the OpenAPI document describes the routes", async () => {
    const { body } = await server.anonymous.get("/openapi.json")
    const { schema } =
        body.paths["/auth/login"].post.requestBody.content["application/json"]
    expect(schema.required).toEqual(["email", "password"])
})

test.each([
    ["GET", "/nowhere", undefined, 404, "not_found"],
    ["GET", "/legal/%E0%A4%A", undefined, 400, "bad_request"],
    ["GET", "/me", undefined, 401, "unauthenticated"],
    ["POST", "/auth/login", undefined, 422, "invalid_input"],
    ["POST", "/auth/login", { email: "x".repeat(70_000) }, 413, "too_large"],
])(
    "%s %s fails in the one format",
    async (method, path, body, status, code) => {
        expect(await server.anonymous.send(method, path, body)).toMatchObject({
            status,
            body: { code, message: expect.any(String) },
        })
    },
)
