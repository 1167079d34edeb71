import type { Language } from "@avalado/contract/core/language"
import type { ServerEvents } from "@avalado/contract/realtime/events"
import type { WebSocket } from "@fastify/websocket"
import { authenticate, requireAccess } from "../accounts/authenticate"
import type { Context } from "../platform/context"
import type { Caller } from "../platform/http/caller"
import { describeFailure } from "../platform/http/errorReplies"

/** A client this far behind is dropped, and catches up when it returns. */
const MOST_BUFFERED_BYTES = 4 * 1024 * 1024

export async function authenticateMember(
    context: Context,
    token: string,
): Promise<Caller> {
    const caller = await authenticate(context, token)
    requireAccess(caller, "member")
    return caller
}

/** One signed-in device's socket. */
export class Connection {
    /** Settles once the latest check of the sign-in has ended. */
    checked: Promise<void> = Promise.resolve()
    private hasAnswered = true

    constructor(
        private readonly context: Context,
        readonly socket: WebSocket,
        private readonly token: string,
        readonly caller: Caller,
        readonly language: Language,
    ) {
        socket.on("pong", () => (this.hasAnswered = true))
    }

    /** Also closes the socket once its token has expired. */
    isUsable(): boolean {
        if (this.caller.tokenExpiresAt <= this.context.clock.now()) {
            this.socket.close(4401, "unauthenticated")
        }
        return this.socket.readyState === this.socket.OPEN
    }

    send<Name extends keyof ServerEvents>(
        event: Name,
        data: ServerEvents[Name],
    ): void {
        if (!this.isUsable()) return
        if (this.socket.bufferedAmount > MOST_BUFFERED_BYTES) {
            return this.socket.terminate()
        }
        this.socket.send(JSON.stringify({ event, data }))
    }

    sendError(error: Error, clientId?: string): void {
        const { status, body } = describeFailure(error, this.language)
        if (status >= 500)
            this.context.log.error({ err: error }, "frame failed")
        this.send("error", { ...body, status, clientId })
    }

    /** The close code is 4000 plus the HTTP status that the error would have. */
    closeWith(error: Error): void {
        const { status, body } = describeFailure(error, this.language)
        this.socket.close(4000 + status, body.code)
    }

    /** Closes unless the sign-in is known to be still good. */
    recheck(): Promise<void> {
        this.checked = authenticateMember(this.context, this.token).then(
            () => undefined,
            (error: Error) => this.closeWith(error),
        )
        return this.checked
    }

    beat(): void {
        if (!this.hasAnswered) return this.socket.terminate()
        this.hasAnswered = false
        if (this.isUsable()) this.socket.ping()
    }
}
