import type { Readable } from "node:stream"

/** Inclusive, like an HTTP range. */
export interface ByteRange {
    start: number
    end: number
}

export interface StreamedFile {
    stream: Readable
    bytes: number
}

/** Keys are made by the server, never taken from a request. */
export interface Storage {
    /** Resolves once the whole file is durable. */
    put(key: string, content: StreamedFile | Buffer): Promise<void>
    /** Null when there is no such file. */
    read(key: string, range?: ByteRange): Promise<Readable | null>
    /** Does nothing when there is no such file. */
    remove(key: string): Promise<void>
    keys(): AsyncIterable<string>
}
