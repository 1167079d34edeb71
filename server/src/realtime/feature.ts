import { setTimeout as delay } from "node:timers/promises"
import { commonErrors } from "@avalado/contract/core/errors"
import { LANGUAGES } from "@avalado/contract/core/language"
import { realtimeApi } from "@avalado/contract/realtime/endpoints"
import {
    HEARTBEAT_MS,
    SOCKET_PATH,
    SOCKET_PROTOCOL,
} from "@avalado/contract/realtime/events"
import websocket from "@fastify/websocket"
import type { FastifyInstance, FastifyRequest } from "fastify"
import * as z from "zod"
import { blockAdded } from "../accounts/blocks"
import { accessChanged } from "../accounts/sessions"
import type { Context } from "../platform/context"
import { ApiError, found } from "../platform/errors"
import type { Feature } from "../platform/feature"
import { languageOf } from "../platform/http/language"
import { refuseConnection } from "../platform/http/unreadable"
import { authenticateMember, Connection } from "./connection"
import { createFrameReader, type FrameReader } from "./frames"
import { type Hub, hubOf } from "./hub"
import { readLastBlockAt } from "./lastBlock"
import { socketUpgradesOf } from "./upgrades"

export const MOST_SOCKETS_PER_ACCOUNT = 50
const MOST_FRAME_BYTES = 64 * 1024
const GOODBYE_MS = 1000

/** Browsers cannot set a socket's headers. */
const socketQuery = z.object({ language: z.enum(LANGUAGES).optional() })

function tokenOf(request: FastifyRequest): string {
    const offered = request.headers["sec-websocket-protocol"] ?? ""
    const [protocol, token = ""] = offered.split(",").map((part) => part.trim())
    return protocol === SOCKET_PROTOCOL ? token : ""
}

function addSocketRoute(
    http: FastifyInstance,
    context: Context,
    reader: FrameReader,
): void {
    const hub = hubOf(context)
    http.get<{ Querystring: z.output<typeof socketQuery> }>(
        SOCKET_PATH,
        {
            websocket: true,
            // The token comes as a subprotocol, which the usual check does not read.
            config: { access: "public" },
            schema: { querystring: socketQuery },
            // Only a refusal gets here, and nothing else would close its connection.
            onResponse: async ({ raw }) => void raw.socket.destroy(),
            async preValidation(request) {
                if (!request.ws) throw new ApiError(commonErrors.bad_request)
                const caller = await authenticateMember(
                    context,
                    tokenOf(request),
                )
                if (hub.of(caller.id).length >= MOST_SOCKETS_PER_ACCOUNT) {
                    throw new ApiError(commonErrors.too_often)
                }
                request.caller = caller
            },
        },
        (socket, request) => {
            const connection = new Connection(
                context,
                socket,
                tokenOf(request),
                found(request.caller),
                request.query.language ?? languageOf(request),
            )
            hub.add(connection)
            reader.read(connection)
            // A sign-out during the handshake found no socket to close.
            void connection.recheck()
        },
    )
}

function followBus({ bus }: Context, hub: Hub): void {
    bus.subscribe(accessChanged, ({ userId }) => {
        for (const connection of hub.of(userId)) void connection.recheck()
    })
    bus.subscribe(blockAdded, ({ blockerId, blockedId }) => {
        hub.send(blockerId, "user:hidden", { userId: blockedId })
        hub.send(blockedId, "user:hidden", { userId: blockerId })
    })
    // One at a time, to spare a database that has just come back.
    bus.onGap(async () => {
        for (const connection of hub.all()) {
            await connection.recheck()
            connection.send("sync", {})
        }
    })
}

async function closeAll(hub: Hub): Promise<void> {
    const goodbyes = hub.all().map(({ socket }) => {
        socket.close(1001)
        return new Promise((resolve) => socket.once("close", resolve))
    })
    await Promise.race([
        Promise.all(goodbyes),
        delay(GOODBYE_MS, null, { ref: false }),
    ])
    for (const { socket } of hub.all()) socket.terminate()
}

export const realtimeFeature: Feature = {
    async setUp({ http, route }, context) {
        const hub = hubOf(context)
        const reader = createFrameReader(hub, context.clock)
        const heartbeat = setInterval(() => {
            for (const connection of hub.all()) connection.beat()
        }, HEARTBEAT_MS).unref()
        await http.register(websocket, {
            options: {
                server: socketUpgradesOf(http.server),
                maxPayload: MOST_FRAME_BYTES,
                handleProtocols: () => SOCKET_PROTOCOL,
            },
            // A broken or oversized frame has already closed its socket with the right code.
            errorHandler: (err) => context.log.debug({ err }, "socket failed"),
            async preClose() {
                clearInterval(heartbeat)
                http.websocketServer.close()
                await closeAll(hub)
                await reader.drain()
            },
        })
        http.websocketServer.on("wsClientError", (_error, socket) =>
            refuseConnection(socket),
        )
        addSocketRoute(http, context, reader)
        route(realtimeApi.lastBlock, async ({ caller }) => ({
            lastBlockAt: await readLastBlockAt(context.db, caller.id),
        }))
        followBus(context, hub)
        hub.accept("ping", z.object({}), (from) => from.send("pong", {}))
    },
}
