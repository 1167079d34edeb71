import { commonErrors } from "@avalado/contract/core/errors"
import { check } from "@avalado/contract/core/issues"
import type {
    ClientEvents,
    ServerEvents,
} from "@avalado/contract/realtime/events"
import type * as z from "zod"
import type { Context } from "../platform/context"
import { ApiError } from "../platform/errors"
import type { Connection } from "./connection"

type Handler<Data> = (from: Connection, data: Data) => void | Promise<void>

/** This instance's sockets. Other instances hear of events through the bus. */
export class Hub {
    readonly handlers = new Map<string, Handler<unknown>>()
    private readonly byUser = new Map<string, Set<Connection>>()

    add(connection: Connection): void {
        const { id } = connection.caller
        const group = this.byUser.get(id) ?? new Set()
        this.byUser.set(id, group.add(connection))
        connection.socket.once("close", () => {
            group.delete(connection)
            if (group.size === 0) this.byUser.delete(id)
        })
    }

    has(userId: string): boolean {
        return this.byUser.has(userId)
    }

    of(userId: string): Connection[] {
        return [...(this.byUser.get(userId) ?? [])]
    }

    all(): Connection[] {
        return [...this.byUser.values()].flatMap((group) => [...group])
    }

    send<Name extends keyof ServerEvents>(
        userId: string,
        event: Name,
        data: ServerEvents[Name],
    ): void {
        for (const connection of this.of(userId)) connection.send(event, data)
    }

    /** Handles a client's event. A thrown error goes back as an `error` frame. */
    accept<Name extends keyof ClientEvents>(
        event: Name,
        schema: z.ZodType<ClientEvents[Name]>,
        handler: Handler<ClientEvents[Name]>,
    ): void {
        this.handlers.set(event, (from, data) => {
            const result = check(schema, data ?? {})
            if (result.isValid) return handler(from, result.value)
            throw new ApiError(commonErrors.invalid_input, result.fields)
        })
    }
}

const hubs = new WeakMap<Context, Hub>()

export function hubOf(context: Context): Hub {
    const hub = hubs.get(context) ?? new Hub()
    hubs.set(context, hub)
    return hub
}
