import { text } from "node:stream/consumers"
import { WebSocket } from "ws"

export interface Answer {
    status: number
    /** JSON is parsed. */
    body: ReturnType<typeof JSON.parse>
}

const PATIENCE_MS = 15_000

/** The frames that an `ask` caused, or else how the socket was closed. */
type Reply = { frames: Answer["body"][]; closeCode?: number }

function lineOn(socket: WebSocket) {
    return {
        isOpen: () => socket.readyState === socket.OPEN,
        close: () => socket.terminate(),
        /** Sends a frame, then one that is always refused by name, to know when the first is done. */
        ask(frame: string | Buffer, options: { binary?: boolean } = {}) {
            return new Promise<Reply>((resolve, reject) => {
                const frames: Reply["frames"] = []
                const timer = setTimeout(
                    () => reject(new Error("No answer")),
                    PATIENCE_MS,
                )
                function finish(closeCode?: number) {
                    clearTimeout(timer)
                    socket.removeAllListeners("message").off("close", finish)
                    resolve({ frames, closeCode })
                }
                socket.on("close", finish).on("message", (bytes) => {
                    const heard = JSON.parse(String(bytes))
                    if (heard.data.clientId === "done") finish()
                    else frames.push(heard)
                })
                socket.send(frame, options)
                socket.send('{"event":"done","data":{"clientId":"done"}}')
            })
        },
    }
}

export type Line = ReturnType<typeof lineOn>

/** The handshake's answer, and the socket if it was 101. */
export function dial(url: string, token: string | undefined) {
    const protocols = token ? ["bearer", token] : []
    const socket = new WebSocket(url.replace("http", "ws"), protocols)
    return new Promise<Answer & { line?: Line }>((resolve, reject) => {
        socket.on("error", reject)
        socket.on("open", () =>
            resolve({ status: 101, body: "", line: lineOn(socket) }),
        )
        socket.on("unexpected-response", async (_request, response) => {
            const body = JSON.parse(await text(response))
            resolve({ status: response.statusCode!, body })
            socket.terminate()
        })
    })
}

/** An `error` frame's status, or else 200. */
export function answerIn(frames: Reply["frames"]): Answer {
    const refusal = frames.find(({ event }) => event === "error")?.data
    return { status: refusal?.status ?? 200, body: refusal ?? frames }
}
