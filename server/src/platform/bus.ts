import { EventEmitter } from "node:events"
import { sql } from "drizzle-orm"
import type { Logger } from "pino"
import type { Database, Db } from "./database/types"

const CHANNEL = "avalado"
const GAP = Symbol("gap")

/** A named kind of message. Payloads carry ids only. */
export interface Topic<Payload> {
    name: string
    payload?: Payload
}

type Handler<Payload> = (payload: Payload) => void | Promise<void>

export interface Bus {
    subscribe<Payload>(topic: Topic<Payload>, handler: Handler<Payload>): void
    /** Called after a lost connection, when messages may have been missed. */
    onGap(handler: Handler<void>): void
}

/** Every instance, this one included, hears it when the transaction commits. */
export async function publish<Payload>(
    tx: Db,
    topic: Topic<Payload>,
    payload: Payload,
): Promise<void> {
    const message = JSON.stringify([topic.name, payload])
    await tx.execute(sql`select pg_notify(${CHANNEL}, ${message})`)
}

export async function openBus(database: Database, log: Logger): Promise<Bus> {
    const emitter = new EventEmitter()
    function on<Payload>(name: string | symbol, run: Handler<Payload>): void {
        emitter.on(name, async (payload: Payload) => {
            try {
                await run(payload)
            } catch (err) {
                log.error({ err, topic: String(name) }, "subscriber failed")
            }
        })
    }
    await database.listen(CHANNEL, {
        onMessage(message) {
            const [name, payload] = JSON.parse(message) as [string, unknown]
            emitter.emit(name, payload)
        },
        onGap: () => emitter.emit(GAP),
    })
    return {
        subscribe: (topic, handler) => on(topic.name, handler),
        onGap: (handler) => on(GAP, handler),
    }
}
