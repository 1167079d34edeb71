import { setFlagsFromString } from "node:v8"
import { runInNewContext } from "node:vm"
import { MEGABYTE } from "@avalado/contract/media/rules"

const COLLECT_EVERY_BYTES = 2 * MEGABYTE

setFlagsFromString("--expose-gc")
const collect: NodeJS.GCFunction = runInNewContext("gc")

/**
 * Passes a stream's chunks on, and frees the spent ones as it goes. Left alone,
 * V8 lets over 30 MB of them pile up. A minor collection visits only new objects.
 */
export async function* freeingChunks(
    source: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
    let bytes = 0
    for await (const chunk of source) {
        yield chunk
        bytes += chunk.length
        if (bytes < COLLECT_EVERY_BYTES) continue
        bytes = 0
        collect({ type: "minor" })
    }
}
