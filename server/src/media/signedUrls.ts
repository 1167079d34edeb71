import { createHmac, timingSafeEqual } from "node:crypto"
import { MINUTE_MS } from "../platform/clock"
import type { Context } from "../platform/context"
import { idIn } from "./addresses"

const STEP_MS = 15 * MINUTE_MS

function signatureOf(context: Context, url: string, expires: number): string {
    return createHmac("sha256", context.keyFor("media urls"))
        .update(`${idIn(url)}:${expires}`)
        .digest("base64url")
}

/** A chat image's URL, good for 15 to 30 minutes. It changes by steps, so that caches hit. */
export function signMediaUrl(context: Context, url: string): string {
    const step = Math.floor(context.clock.now().getTime() / STEP_MS)
    const expires = (step + 2) * STEP_MS
    return `${url}?expires=${expires}&signature=${signatureOf(context, url, expires)}`
}

export function isSigned(
    context: Context,
    url: string,
    query: Record<string, unknown>,
): boolean {
    const expires = Number(query.expires)
    const given = Buffer.from(String(query.signature))
    const expected = Buffer.from(signatureOf(context, url, expires))
    return (
        expires > context.clock.now().getTime() &&
        given.length === expected.length &&
        timingSafeEqual(given, expected)
    )
}
