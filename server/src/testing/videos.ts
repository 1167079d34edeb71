// Containers as recorders write them, around frames that are only filler.

export const COORDINATES = "+19.4326-099.1332/"
export const FRAMES = "picture-frames-"

type Part = Buffer | string

const join = (parts: Part[]) =>
    Buffer.concat(
        parts.map((part) =>
            typeof part === "string" ? Buffer.from(part, "latin1") : part,
        ),
    )

function words(...values: number[]) {
    const bytes = Buffer.alloc(values.length * 4)
    values.forEach((value, at) => bytes.writeUInt32BE(value, at * 4))
    return bytes
}

function box(type: string, ...parts: Part[]) {
    const content = join(parts)
    return join([words(content.length + 8), type, content])
}

function track(id: number, handler: string, tables: Part[], ...extra: Part[]) {
    const header = box("mdhd", words(0, 0, 0, 1000, 0, 0))
    const kind = box("hdlr", words(0, 0), handler, words(0, 0, 0))
    const samples = box("minf", box("stbl", ...tables))
    return box(
        "trak",
        box("tkhd", words(0, 0, 0, id)),
        ...extra,
        box("mdia", header, kind, samples),
    )
}

interface Mp4Options {
    /** Of the frames. */
    ms?: number
    /** In the header. */
    statedMs?: number
    /** What an edit list leaves. */
    trimmedMs?: number
    isFragmented?: boolean
    brand?: string
    handler?: string
    frameBytes?: number
}

/** Holds `COORDINATES` in every place where a phone, an editor or a drone puts them. */
export function makeMp4({
    ms = 3000,
    trimmedMs,
    statedMs = trimmedMs ?? ms,
    isFragmented,
    brand = "isom",
    handler = "vide",
    frameBytes = 6000,
}: Mp4Options = {}) {
    const start = box("ftyp", brand, words(0), brand)
    const tag = box("udta", box("\xa9xyz", COORDINATES))
    const times = box(
        "stts",
        isFragmented ? words(0, 0) : words(0, 1, ms / 100, 100),
    )
    const edits = trimmedMs
        ? box("edts", box("elst", words(0, 1, trimmedMs, 0, 0x10000)))
        : ""
    const log = track(2, "meta", [
        box("stsc", words(0, 1, 1, 2, 1)),
        box("stsz", words(0, 0, 2, COORDINATES.length, COORDINATES.length)),
        box("stco", words(0, 1, start.length + 8)),
    ])
    const movie = box(
        "moov",
        box("mvhd", words(0, 0, 0, 1000, isFragmented ? 0 : statedMs)),
        track(1, handler, [times], edits, tag),
        isFragmented ? box("mvex", box("trex", words(0, 1, 1, 50, 0, 0))) : log,
        box("meta", COORDINATES),
        tag,
    )
    const frames = Buffer.alloc(frameBytes, FRAMES)
    const fragment = (run: Buffer) =>
        join([
            box(
                "moof",
                box("traf", box("tfhd", words(0, 1)), box("trun", run)),
            ),
            box("mdat", frames),
        ])
    return isFragmented
        ? join([
              start,
              movie,
              fragment(words(0, (ms - 1000) / 50)),
              fragment(words(0x301, 2, 0, 400, 1, 600, 1)),
          ])
        : join([
              start,
              box("mdat", COORDINATES, COORDINATES, frames),
              box("free", COORDINATES),
              movie,
              box("uuid", COORDINATES),
          ])
}

function element(id: string, ...parts: Part[]) {
    const content = join(parts)
    return join([
        Buffer.from(id, "hex"),
        words(0x10000000 + content.length),
        content,
    ])
}

/** As a browser records it: no stated length, and no sizes on the parents. */
export function makeWebm(ms = 3000) {
    const endless = (id: string) => Buffer.from(`${id}ff`, "hex")
    const cluster = (time: number) =>
        join([
            endless("1f43b675"),
            element("e7", words(time)),
            element("a3", "\x81\0\x64\x80", FRAMES),
        ])
    return join([
        element("1a45dfa3", "\x42\x82\x84webm"),
        endless("18538067"),
        element("1654ae6b", element("ae", element("83", "\x01"))),
        element("1254c367", element("7373", COORDINATES)),
        cluster(0),
        cluster(ms - 100),
    ])
}
