import { connect } from "node:net"
import type { Answer } from "../routes/line"

/** A request as bytes, since an HTTP client would refuse to send most of these. */
export interface Draft {
    method: string
    address: string
    headers: Record<string, string>
    body?: Buffer
    /** The sender stops before the length that it announced. */
    isCutOff?: boolean
}

const PATIENCE_MS = 10_000

function toBytes({ method, address, headers, body, isCutOff }: Draft) {
    const all = {
        host: "localhost",
        connection: "close",
        ...(body && { "content-length": body.length + (isCutOff ? 99 : 0) }),
        ...headers,
    }
    const lines = Object.entries(all).map((pair) => pair.join(": "))
    const head = [`${method} ${address} HTTP/1.1`, ...lines, "", ""]
    return Buffer.concat([Buffer.from(head.join("\r\n")), body ?? Buffer.of()])
}

/** Undefined until a refusal's body is whole. */
function parse(received: string): Answer | undefined {
    const final = received.replace(/^HTTP\/1.1 100 .*\r\n\r\n/, "")
    const end = final.indexOf("\r\n\r\n")
    if (end < 0) return undefined
    const [head, bytes] = [final.slice(0, end), final.slice(end + 4)]
    const status = Number(head.split(" ")[1])
    const length = Number(/content-length: (\d+)/i.exec(head)?.[1] ?? 0)
    if (bytes.length < length) return undefined
    const text = Buffer.from(bytes, "latin1").toString()
    const isJson = /content-type: application\/json/i.test(head) && length > 0
    return { status, body: isJson ? JSON.parse(text) : text }
}

/** Null when the server hangs up without an answer. It fails when the server does neither. */
export function transmit(url: string, draft: Draft) {
    const { hostname, port } = new URL(url)
    const socket = connect(Number(port), hostname)
    return new Promise<Answer | null>((resolve, reject) => {
        let received = ""
        socket.setTimeout(PATIENCE_MS, () => reject(new Error("No answer")))
        socket.setEncoding("latin1").on("data", (text: string) => {
            const answer = parse((received += text))
            if (answer) resolve(answer)
        })
        socket.on("error", () => undefined).on("close", () => resolve(null))
        if (draft.isCutOff) socket.end(toBytes(draft))
        else socket.write(toBytes(draft))
    }).finally(() => socket.destroy())
}
