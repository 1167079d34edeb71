export interface Turns<Key> {
    /** Runs the work once all earlier work with this key has ended. */
    take(key: Key, work: () => Promise<void>): Promise<void>
    /** Resolves when all the work given so far has ended. */
    drain(): Promise<unknown>
}

export function createTurns<Key>(): Turns<Key> {
    const lasts = new Map<Key, Promise<unknown>>()
    return {
        take(key, work) {
            const result = (lasts.get(key) ?? Promise.resolve()).then(work)
            const last = Promise.allSettled([result]).then(() => {
                if (lasts.get(key) === last) lasts.delete(key)
            })
            lasts.set(key, last)
            return result
        },
        drain: () => Promise.all(lasts.values()),
    }
}
