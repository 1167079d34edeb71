import { MEGABYTE } from "@avalado/contract/media/rules"
import fc from "fast-check"
import { beforeEach, expect, test } from "vitest"
import { writePdf } from "../demo/content/pdf"
import { upload } from "../testing/media"
import { createClient, type Person } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { COORDINATES, FRAMES, makeMp4, makeWebm } from "../testing/videos"

const server = useServer()
let owner: Person
beforeEach(async () => {
    owner = await createClient(server)
})

test.each([
    ["MP4", makeMp4(), "video/mp4", 3000],
    ["MOV", makeMp4({ brand: "qt  " }), "video/quicktime", 3000],
    ["fragmented MP4", makeMp4({ isFragmented: true }), "video/mp4", 3000],
    ["WebM", makeWebm(), "video/webm", 3000],
    ["60.4 s", makeMp4({ ms: 60_400 }), "video/mp4", 60_400],
    [
        "trimmed",
        makeMp4({ ms: 64_000, trimmedMs: 58_000 }),
        "video/mp4",
        58_000,
    ],
])(
    "a %s video is measured, and served with its frames but no coordinates",
    async (_name, video, type, durationMs) => {
        const stored = await ok(upload(owner, "post", video))
        expect(stored).toMatchObject({ kind: "video", durationMs })
        const { bytes, headers } = await server.anonymous.get(stored.url)
        const framesIn = (file: Buffer) =>
            file.toString("latin1").split(FRAMES).length
        expect(headers.get("content-type")).toBe(type)
        expect([video.includes(COORDINATES), bytes.includes("19.43")]).toEqual([
            true,
            false,
        ])
        expect([bytes.length, framesIn(bytes)]).toEqual([
            video.length,
            framesIn(video),
        ])
        // What is left is still a whole video.
        expect((await ok(upload(owner, "post", bytes))).durationMs).toBe(
            durationMs,
        )
    },
)

const pdf = writePdf("Guía", ["Uno"])

test.each([
    ["61 s", makeMp4({ ms: 61_000 }), "video_too_long"],
    [
        "61 s under a header of 5 s",
        makeMp4({ ms: 61_000, statedMs: 5000 }),
        "video_too_long",
    ],
    [
        "61 s in fragments",
        makeMp4({ ms: 61_000, isFragmented: true }),
        "video_too_long",
    ],
    ["61 s of WebM", makeWebm(61_000), "video_too_long"],
    ["sound alone", makeMp4({ handler: "soun" }), "damaged_file"],
    ["half an MP4", makeMp4().subarray(0, 3000), "damaged_file"],
    ["a cut WebM", makeWebm().subarray(0, -5), "damaged_file"],
    ["half a PDF", pdf.subarray(0, 300), "damaged_file"],
])("%s is refused", async (_name, file, code) => {
    expect(await upload(owner, "post", file)).toMatchObject({
        status: 422,
        body: { code },
    })
})

test("a video with any bytes changed is stored or refused, never a fault", async () => {
    const videos = [
        makeMp4({ frameBytes: 8, trimmedMs: 2000 }),
        makeMp4({ frameBytes: 8, isFragmented: true }),
        makeWebm(),
    ]
    const edit = fc.tuple(fc.nat(), fc.constantFrom(0, 1, 0x7f, 0xff))
    const property = fc.asyncProperty(
        fc.constantFrom(...videos),
        fc.array(edit, { minLength: 1, maxLength: 8 }),
        async (video, edits) => {
            const changed = Buffer.from(video)
            for (const [at, byte] of edits) changed[at % changed.length] = byte
            expect([201, 415, 422]).toContain(
                (await upload(owner, "post", changed)).status,
            )
        },
    )
    await fc.assert(property, { seed: 3, numRuns: 110 })
})

test("a large video comes back whole", async () => {
    const video = makeMp4({ frameBytes: 12 * MEGABYTE })
    const { url } = await ok(upload(owner, "post", video))
    const { bytes } = await server.anonymous.get(url)
    const frames = (file: Buffer) => file.subarray(100, 12 * MEGABYTE)
    expect(frames(bytes).equals(frames(video))).toBe(true)
})

test("ranges are served, and one past the end gets 416", async () => {
    const { url } = await ok(upload(owner, "post", pdf))
    const size = pdf.length
    for (const [range, start, end] of [
        ["0-1", 0, 1],
        ["10-", 10, size - 1],
        ["-6", size - 6, size - 1],
        ["5-999999", 5, size - 1],
        ["-999999", 0, size - 1],
    ] as const) {
        const { status, headers, bytes } = await server.anonymous.get(url, {
            range: `bytes=${range}`,
        })
        expect([status, headers.get("content-range"), bytes]).toEqual([
            206,
            `bytes ${start}-${end}/${size}`,
            pdf.subarray(start, end + 1),
        ])
    }
    const statusOf = async (range: string) =>
        (await server.anonymous.get(url, { range })).status
    expect(await statusOf(`bytes=${size}-`)).toBe(416)
    expect(await statusOf("bytes=9-2")).toBe(200)
})
