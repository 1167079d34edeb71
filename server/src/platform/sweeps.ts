import { Cron } from "croner"
import type { Context } from "./context"
import type { Sweep } from "./feature"

export async function runSweeps(
    context: Context,
    sweeps: Record<string, Sweep>,
): Promise<void> {
    const failures: unknown[] = []
    for (const [name, sweep] of Object.entries(sweeps)) {
        try {
            await context.database.exclusively(`sweep:${name}`, () =>
                sweep(context),
            )
        } catch (err) {
            context.log.error({ err, sweep: name }, "sweep failed")
            failures.push(err)
        }
    }
    if (failures.length > 0) throw failures[0]
}

/** Returns a function that stops the schedule and waits for a run under way. */
export function everyMinute(run: () => Promise<void>): () => Promise<void> {
    let running: Promise<unknown> = Promise.resolve()
    const job = new Cron(
        "* * * * *",
        { protect: true, unref: true },
        async () => {
            running = Promise.allSettled([run()])
            await running
        },
    )
    return async () => {
        job.stop()
        await running
    }
}
