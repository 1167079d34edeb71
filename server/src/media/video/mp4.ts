import { type Box, boxesAt, loadBox, readBoxes } from "./boxes"
import { type Container, refuseVideo } from "./container"
import { measureMp4 } from "./mp4Length"

const NEEDED_AT_TOP = new Set("ftyp moov mdat moof mfra sidx".split(" "))
// Padding is here because editors leave old tags in it.
const TAGS = new Set("udta meta uuid XMP_ free skip".split(" "))

function eraseBox(video: Container, box: Box): Promise<void> {
    const header = Buffer.from("\0\0\0\0free", "latin1")
    header.writeUInt32BE(box.end - box.headerStart)
    return video.blank({ start: box.headerStart, end: box.end }, header)
}

async function eraseTags(video: Container, boxes: Box[]): Promise<void> {
    for (const box of boxes) {
        if (TAGS.has(box.type)) await eraseBox(video, box)
        else await eraseTags(video, box.children)
    }
}

/** Action cameras and drones log their position in a track, whose samples lie among the frames. */
async function eraseDataTrack(video: Container, track: Box): Promise<void> {
    const load = (type: string): Promise<Buffer | undefined> =>
        loadBox(video, track, `mdia/minf/stbl/${type}`)
    const wideOffsets = await load("co64")
    const offsets = wideOffsets ?? (await load("stco")) ?? refuseVideo()
    const runs = (await load("stsc")) ?? refuseVideo()
    const sizes = (await load("stsz")) ?? refuseVideo()
    const sharedSize = sizes.readUInt32BE(4)
    let run = 0
    let sample = 0
    let perChunk = 0
    for (let chunk = 0; chunk < offsets.readUInt32BE(4); chunk++) {
        const hasRun = run < runs.readUInt32BE(4)
        if (hasRun && runs.readUInt32BE(8 + run * 12) === chunk + 1) {
            perChunk = runs.readUInt32BE(12 + run++ * 12)
        }
        const start = wideOffsets
            ? Number(offsets.readBigUInt64BE(8 + chunk * 8))
            : offsets.readUInt32BE(8 + chunk * 4)
        let end = start + sharedSize * perChunk
        for (let n = 0; sharedSize === 0 && n < perChunk; n++) {
            end += sizes.readUInt32BE(12 + sample++ * 4)
        }
        await video.blank({ start, end })
    }
    await eraseBox(video, track)
}

/** Erases every tag and data track in place, and gives the length in milliseconds. */
export async function cleanMp4(video: Container): Promise<number> {
    const boxes = await readBoxes(video, { start: 0, end: video.size })
    const [movie = refuseVideo(), another] = boxesAt(boxes, "moov")
    const tracks = new Map<Box, string | undefined>()
    for (const track of boxesAt(movie.children, "trak")) {
        const handler = await loadBox(video, track, "mdia/hdlr")
        tracks.set(track, handler?.toString("latin1", 8, 12))
    }
    const hasPicture = [...tracks.values()].includes("vide")
    if (another || !hasPicture || boxesAt(boxes, "mdat").length === 0) {
        refuseVideo()
    }
    const played: Box[] = []
    for (const [track, handler] of tracks) {
        if (handler === "vide" || handler === "soun") played.push(track)
        // Its samples would lie in the fragments, where they are not looked for.
        else if (boxesAt(boxes, "moof").length > 0) refuseVideo()
        else await eraseDataTrack(video, track)
    }
    const durationMs = await measureMp4(video, boxes, movie, played)
    for (const box of boxes) {
        if (NEEDED_AT_TOP.has(box.type)) await eraseTags(video, box.children)
        else await eraseBox(video, box)
    }
    return durationMs
}
