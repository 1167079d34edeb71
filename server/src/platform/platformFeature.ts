import { sql } from "drizzle-orm"
import { sweepAttempts } from "./attempts"
import type { Context } from "./context"
import type { Feature } from "./feature"
import { refuseUnreadable } from "./http/unreadable"
import { serveWebApp } from "./http/webApp"
import { sweepIdempotencyKeys } from "./idempotency"

const PUBLIC = { config: { access: "public" } } as const

async function tidyHourly({ clock, database }: Context): Promise<void> {
    if (clock.now().getUTCMinutes() === 17) await database.tidy?.()
}

export const platformFeature: Feature = {
    async setUp({ http }, { db }) {
        refuseUnreadable(http.server)
        http.get("/health", PUBLIC, async () => {
            await db.execute(sql`select 1`)
            return { status: "ok" }
        })
        http.get("/openapi.json", PUBLIC, () => http.swagger())
        await serveWebApp(http)
    },
    sweeps: { sweepAttempts, sweepIdempotencyKeys, tidyHourly },
}
