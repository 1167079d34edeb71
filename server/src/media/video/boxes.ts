import { type Container, refuseVideo, type Span } from "./container"

/** An MP4 or QuickTime box. The span is its content, after the header. */
export interface Box extends Span {
    type: string
    headerStart: number
    children: Box[]
}

const PARENTS = new Set(
    "moov trak edts mdia minf stbl mvex moof traf".split(" "),
)
const MOST_DEPTH = 6

export async function readBoxes(
    video: Container,
    { start, end }: Span,
    depth = 0,
): Promise<Box[]> {
    if (depth > MOST_DEPTH) refuseVideo()
    const boxes: Box[] = []
    // QuickTime may end a list with four zero bytes.
    for (let at = start; at + 8 <= end;) {
        const header = await video.peek(at, 16)
        const stated = header.readUInt32BE(0)
        const isWide = stated === 1
        const size = isWide ? Number(header.readBigUInt64BE(8)) : stated
        const box: Box = {
            type: header.toString("latin1", 4, 8),
            headerStart: at,
            start: at + (isWide ? 16 : 8),
            end: stated === 0 ? end : at + size,
            children: [],
        }
        if (box.end < box.start || box.end > end) refuseVideo()
        if (PARENTS.has(box.type)) {
            box.children = await readBoxes(video, box, depth + 1)
        }
        boxes.push(box)
        at = box.end
    }
    return boxes
}

/** Every box at a path such as `mdia/minf/stbl`. */
export function boxesAt(boxes: Box[], path: string): Box[] {
    const [type, ...rest] = path.split("/")
    const matches = boxes.filter((box) => box.type === type)
    return rest.length === 0
        ? matches
        : matches.flatMap((box) => boxesAt(box.children, rest.join("/")))
}

export async function loadBox(
    video: Container,
    parent: Box,
    path: string,
): Promise<Buffer | undefined> {
    const [box] = boxesAt(parent.children, path)
    return box && video.load(box)
}

/** Adds up a number from each row of a table that follows its own row count. */
export function sumRows(
    table: Buffer | undefined,
    rowBytes: number,
    valueAt: (table: Buffer, offset: number) => number,
): number {
    let total = 0
    for (let row = 0; table && row < table.readUInt32BE(4); row++) {
        total += valueAt(table, 8 + row * rowBytes)
    }
    return total
}
