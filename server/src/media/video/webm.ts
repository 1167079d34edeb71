import { type Container, refuseVideo, type Span } from "./container"

const ID = {
    timeScale: 0x2ad7b1,
    duration: 0x4489,
    trackType: 0x83,
    clusterTime: 0xe7,
    simpleBlock: 0xa3,
    block: 0xa1,
    padding: 0xec,
    tags: 0x1254c367,
    attachments: 0x1941a469,
} as const
// Segment, Info, Tracks, TrackEntry, Cluster and BlockGroup.
const PARENTS = new Set([
    0x18538067, 0x1549a966, 0x1654ae6b, 0xae, 0x1f43b675, 0xa0,
])
const TRACK = { picture: 1, sound: 2 } as const

/** The leading zeros of a number's first byte tell how many bytes follow. */
function widthAt(bytes: Buffer, offset: number): number {
    const width = Math.clz32(bytes.readUInt8(offset)) - 23
    return width > 8 || offset + width > bytes.length ? refuseVideo() : width
}

function toNumber(bytes: Buffer): number {
    return bytes.reduce((total, byte) => total * 256 + byte, 0)
}

async function readElement(
    video: Container,
    at: number,
): Promise<Span & { id: number }> {
    const header = Buffer.from(await video.peek(at, 12))
    const idWidth = widthAt(header, 0)
    const sizeWidth = widthAt(header, idWidth)
    const size = header.subarray(idWidth, idWidth + sizeWidth)
    const mask = 0xff >> sizeWidth
    size[0]! &= mask
    // A live recording leaves its parents' sizes unknown, written as all ones.
    const isUnknown = size.every((byte, n) => byte === (n ? 0xff : mask))
    const start = at + idWidth + sizeWidth
    const end = isUnknown ? video.size : start + toNumber(size)
    if (end > video.size) refuseVideo()
    return { id: toNumber(header.subarray(0, idWidth)), start, end }
}

/** Leaves the element, which an index may point at, holding only padding. */
async function empty(video: Container, span: Span): Promise<void> {
    const length = span.end - span.start
    if (length < 9) return
    const head = Buffer.from([ID.padding, 1, 0, 0, 0, 0, 0, 0, 0])
    head.writeUInt32BE(length - head.length, 5)
    await video.blank(span, head)
}

/** Erases every tag in place, and gives the length in milliseconds. */
export async function cleanWebm(video: Container): Promise<number> {
    let nanosPerTick = 1e6
    let clusterTime = 0
    let lastTick = 0
    let hasPicture = false
    let hasFrames = false
    for (let at = 0; at < video.size;) {
        const element = await readElement(video, at)
        const { id, start, end } = element
        at = PARENTS.has(id) ? start : end
        const value = await video.peek(start, Math.min(end - start, 12))
        if (id === ID.timeScale) nanosPerTick = toNumber(value)
        else if (id === ID.clusterTime) clusterTime = toNumber(value)
        else if (id === ID.duration) {
            const stated =
                value.length === 4 ? value.readFloatBE() : value.readDoubleBE()
            lastTick = Math.max(lastTick, stated)
        } else if (id === ID.simpleBlock || id === ID.block) {
            const offset = value.readInt16BE(widthAt(value, 0))
            lastTick = Math.max(lastTick, clusterTime + offset)
            hasFrames = true
        } else if (id === ID.trackType) {
            // Any other track could log a position.
            if (toNumber(value) === TRACK.picture) hasPicture = true
            else if (toNumber(value) !== TRACK.sound) refuseVideo()
        } else if (id === ID.tags || id === ID.attachments) {
            await empty(video, element)
        } else if (id === ID.padding) await video.blank(element)
    }
    if (!hasPicture || !hasFrames) refuseVideo()
    return (lastTick * nanosPerTick) / 1e6
}
