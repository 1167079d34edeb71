import { type Server, STATUS_CODES } from "node:http"
import type { Duplex } from "node:stream"
import { commonErrors, type ErrorKind } from "@avalado/contract/core/errors"

function bodyOf({ code, en }: ErrorKind): string {
    return JSON.stringify({ code, message: en })
}

/** Answers in the one error format where there is only a connection, and closes it. */
export function refuseConnection(
    socket: Duplex,
    kind: ErrorKind = commonErrors.bad_request,
): void {
    const body = bodyOf(kind)
    const head = [
        `HTTP/1.1 ${kind.status} ${STATUS_CODES[kind.status]}`,
        "connection: close",
        "content-type: application/json",
        `content-length: ${Buffer.byteLength(body)}`,
    ]
    socket.on("error", () => undefined)
    socket.end(`${head.join("\r\n")}\r\n\r\n${body}`, () => socket.destroy())
}

/** For what Node refuses before any route sees it. */
export function refuseUnreadable(server: Server): void {
    server.removeAllListeners("clientError")
    server.on("clientError", ({ code }: NodeJS.ErrnoException, socket) => {
        const isHuge = code === "HPE_HEADER_OVERFLOW"
        refuseConnection(socket, isHuge ? commonErrors.too_large : undefined)
    })
    server.on("checkExpectation", (_request, response) => {
        response.statusCode = commonErrors.bad_request.status
        response.setHeader("content-type", "application/json")
        response.end(bodyOf(commonErrors.bad_request))
    })
}
