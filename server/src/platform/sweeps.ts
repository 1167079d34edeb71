import { Cron } from "croner"
import type { Context } from "./context"
import type { Sweep } from "./feature"
import { runAll } from "./runAll"

export function runSweeps(
    context: Context,
    sweeps: Record<string, Sweep>,
): Promise<void> {
    return runAll(Object.entries(sweeps), ([name, sweep]) =>
        context.database
            .exclusively(`sweep:${name}`, () => sweep(context))
            .catch((err: unknown) => {
                context.log.error({ err, sweep: name }, "sweep failed")
                throw err
            }),
    )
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
