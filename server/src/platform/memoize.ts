import { LruMap } from "toad-cache"

/** Remembers a pure function's results for the `most` texts used last. */
export function memoize<Result extends object | string>(
    most: number,
    compute: (text: string) => Result,
): (text: string) => Result {
    const results = new LruMap<Result>(most)
    return (text) => {
        let result = results.get(text)
        if (result === undefined) results.set(text, (result = compute(text)))
        return result
    }
}
