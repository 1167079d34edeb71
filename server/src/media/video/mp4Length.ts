import { type Box, boxesAt, loadBox, sumRows } from "./boxes"
import { type Container, refuseVideo } from "./container"

/** Version 1 of a header box widens its times to 64 bits. */
function isWide(content: Buffer): boolean {
    return content[0] === 1
}

function readTime(content: Buffer, offset: number): number {
    const time = isWide(content)
        ? Number(content.readBigInt64BE(offset))
        : content.readInt32BE(offset)
    // All ones means unknown.
    return Math.max(time, 0)
}

/** The time scale of `mvhd` and `mdhd`, or the track id of `tkhd`. */
function fieldAfterDates(content: Buffer | undefined): number {
    return content?.readUInt32BE(isWide(content) ? 20 : 12) || refuseVideo()
}

/** Optional fields are present by flag; those in `narrow` take four bytes each. */
function bytesFlagged(content: Buffer, narrow: number[]): number {
    return narrow.filter((flag) => hasFlag(content, flag)).length * 4
}

function hasFlag(content: Buffer, flag: number): boolean {
    return (content.readUInt32BE(0) & flag) !== 0
}

function ticksOfRun(run: Buffer, usualTicks: number): number {
    if (!hasFlag(run, 0x100)) return run.readUInt32BE(4) * usualTicks
    const skipped = bytesFlagged(run, [0x1, 0x4])
    const rowBytes = bytesFlagged(run, [0x100, 0x200, 0x400, 0x800])
    return sumRows(run, rowBytes, (rows, at) => rows.readUInt32BE(at + skipped))
}

/** By track id. Recorders that stream, such as browsers, write their frames in fragments. */
async function ticksInFragments(
    video: Container,
    boxes: Box[],
): Promise<Map<number, number>> {
    const usual = new Map<number, number>()
    for (const box of boxesAt(boxes, "moov/mvex/trex")) {
        const defaults = await video.load(box)
        usual.set(defaults.readUInt32BE(4), defaults.readUInt32BE(12))
    }
    const ticks = new Map<number, number>()
    for (const fragment of boxesAt(boxes, "moof/traf")) {
        const header = (await loadBox(video, fragment, "tfhd")) ?? refuseVideo()
        const id = header.readUInt32BE(4)
        const skipped =
            (hasFlag(header, 0x1) ? 8 : 0) + bytesFlagged(header, [0x2])
        const usualTicks = hasFlag(header, 0x8)
            ? header.readUInt32BE(8 + skipped)
            : (usual.get(id) ?? 0)
        for (const run of boxesAt(fragment.children, "trun")) {
            const added = ticksOfRun(await video.load(run), usualTicks)
            ticks.set(id, (ticks.get(id) ?? 0) + added)
        }
    }
    return ticks
}

/** The longest of what the header states and what each track plays, since a header can lie. */
export async function measureMp4(
    video: Container,
    boxes: Box[],
    movie: Box,
    tracks: Box[],
): Promise<number> {
    const header = (await loadBox(video, movie, "mvhd")) ?? refuseVideo()
    const movieScale = fieldAfterDates(header)
    const fragments = await ticksInFragments(video, boxes)
    let seconds = readTime(header, isWide(header) ? 24 : 16) / movieScale
    for (const track of tracks) {
        const id = fieldAfterDates(await loadBox(video, track, "tkhd"))
        const scale = fieldAfterDates(await loadBox(video, track, "mdia/mdhd"))
        const ticks = sumRows(
            await loadBox(video, track, "mdia/minf/stbl/stts"),
            8,
            (rows, at) => rows.readUInt32BE(at) * rows.readInt32BE(at + 4),
        )
        // A clip trimmed on a phone keeps frames that its edit list skips.
        const edits = await loadBox(video, track, "edts/elst")
        const edited = sumRows(edits, edits?.[0] === 1 ? 20 : 12, readTime)
        const played =
            edited > 0 && !fragments.has(id)
                ? edited / movieScale
                : (ticks + (fragments.get(id) ?? 0)) / scale
        seconds = Math.max(seconds, played)
    }
    return seconds * 1000
}
