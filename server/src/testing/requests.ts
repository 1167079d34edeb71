type Headers = Record<string, string>

/** Calls the API by its literal paths, over a real socket, as another client would. */
export function createRequester(url: string, tokenOf?: () => string) {
    async function send(
        method: string,
        path: string,
        body?: unknown,
        extraHeaders?: Headers,
    ) {
        const headers: Headers = {}
        const isJson = body !== undefined && !(body instanceof FormData)
        if (isJson) headers["content-type"] = "application/json"
        if (tokenOf) headers.authorization = `Bearer ${tokenOf()}`
        const response = await fetch(url + path, {
            method,
            headers: { ...headers, ...extraHeaders },
            body: isJson ? JSON.stringify(body) : (body as FormData),
            redirect: "manual",
        })
        const bytes = Buffer.from(await response.arrayBuffer())
        const text = bytes.toString()
        const type = response.headers.get("content-type") ?? ""
        return {
            status: response.status,
            headers: response.headers,
            bytes,
            body: text && type.includes("json") ? JSON.parse(text) : text,
        }
    }
    const withBody =
        (method: string) => (path: string, body?: unknown, headers?: Headers) =>
            send(method, path, body, headers)
    return {
        send,
        get: (path: string, headers?: Headers) =>
            send("GET", path, undefined, headers),
        post: withBody("POST"),
        put: withBody("PUT"),
        patch: withBody("PATCH"),
        delete: withBody("DELETE"),
    }
}

export type Requester = ReturnType<typeof createRequester>
export type TestResponse = Awaited<ReturnType<Requester["send"]>>

/** The body of a call that a test's set-up needs to succeed. */
export async function ok(pending: Promise<TestResponse>) {
    const { status, body } = await pending
    if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`)
    return body
}
