import type { Context } from "./context"

/**
 * For an answer that takes counting through a table. A small one is always
 * fresh, and a large one is given again until it is `lifeMs` old.
 */
export function keepWhenLarge<Answer>(
    read: (context: Context) => Promise<Answer>,
    { isLarge, lifeMs }: { isLarge(answer: Answer): boolean; lifeMs: number },
): (context: Context) => Promise<Answer> {
    const kept = new WeakMap<Context, { answer: Answer; until: number }>()
    return async (context) => {
        const now = context.clock.now().getTime()
        const last = kept.get(context)
        if (last && now < last.until) return last.answer
        const answer = await read(context)
        if (isLarge(answer)) kept.set(context, { answer, until: now + lifeMs })
        return answer
    }
}
