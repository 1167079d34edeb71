import { type App, buildApp } from "./app"
import type { Context } from "./platform/context"
import { watchRequests } from "./platform/http/drain"
import { everyMinute } from "./platform/sweeps"

export interface RunningServer extends App {
    context: Context
    url: string
    /** Finishes the requests under way, then closes the database. */
    stop(): Promise<void>
}

export async function startServer(
    context: Context,
    { hasSweeps = true }: { hasSweeps?: boolean } = {},
): Promise<RunningServer> {
    const { PORT: port, HOST: host } = context.settings
    const app = await buildApp(context)
    const drain = watchRequests(app.http.server)
    const url = await app.http.listen({ port, host })
    context.publicUrl ||= url
    const stopSweeps = hasSweeps ? everyMinute(app.sweep) : undefined
    return {
        ...app,
        context,
        url,
        async stop() {
            await Promise.all([app.http.close(), drain(), stopSweeps?.()])
            await context.database.close()
        },
    }
}
