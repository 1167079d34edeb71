import { openContext } from "../platform/context"
import { readSettings, type Settings } from "../platform/settings"
import { startServer } from "../start"
import { requireFreePort, stopOnSignal } from "./lifetime"

export interface ServeFlags {
    port?: string
    host?: string
    data?: string
}

/** A flag wins over its variable. */
export function realSettings({ port, host, data }: ServeFlags): Settings {
    const { env } = process
    return readSettings("real", {
        ...env,
        PORT: port ?? env.PORT,
        HOST: host ?? env.HOST,
        DATA_DIR: data ?? env.DATA_DIR,
    })
}

export async function serve(flags: ServeFlags): Promise<void> {
    const settings = realSettings(flags)
    await requireFreePort(settings)
    const server = await startServer(await openContext(settings))
    stopOnSignal(server)
    console.log(`Avalado is running at ${server.url}`)
}
