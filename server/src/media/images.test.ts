import { buffer } from "node:stream/consumers"
import { crc32 } from "node:zlib"
import { thumbnailOf } from "@avalado/contract/media/urls"
import sharp from "sharp"
import { expect, test } from "vitest"
import { drawImage, makeImage, upload, uploadImage } from "../testing/media"
import { createClient } from "../testing/people"
import { ok } from "../testing/requests"
import { useServer } from "../testing/useServer"
import { idIn, storageKeys } from "./addresses"
import { readIdDocument } from "./idDocuments"

const server = useServer()

test("an ID photo of 1200×900 with orientation 6 is read upright", async () => {
    const photo = await drawImage(1200, 900)
        .withMetadata({ orientation: 6 })
        .jpeg()
        .toBuffer()
    const owner = await createClient(server)
    const { url } = await ok(upload(owner, "id_document", photo))
    const read = await readIdDocument(server.context, url)
    const { width, height, orientation } = await sharp(read!).metadata()
    expect([width, height, orientation]).toEqual([900, 1200, undefined])
})

test("an ID photo is encrypted at rest and has no public address", async () => {
    const owner = await createClient(server)
    const url = await uploadImage(owner, "id_document")
    const id = idIn(url)!
    const stored = await server.context.storage.read(storageKeys(id).full)
    await expect(sharp(await buffer(stored!)).metadata()).rejects.toThrow()
    for (const path of [`/media/${id}`, `/media/${id}.jpg`]) {
        expect((await owner.get(path)).status).toBe(404)
        expect((await owner.get(thumbnailOf(path))).status).toBe(404)
    }
})

test("an ID photo under 300 pixels is refused with the reason", async () => {
    const owner = await createClient(server)
    await ok(upload(owner, "id_document", await makeImage(480, 300)))
    expect(
        await upload(owner, "id_document", await makeImage(480, 299)),
    ).toMatchObject({
        status: 422,
        body: { message: expect.stringContaining("300 pixels") },
    })
})

test("a photo's coordinates are in neither the image nor its thumbnail", async () => {
    const photo = await drawImage(3000, 2000)
        .withExif({ IFD3: { GPSLatitude: "19/1 25/1 57/1" } })
        .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">19.4326</x:xmpmeta>')
        .jpeg()
        .toBuffer()
    expect((await sharp(photo).metadata()).exif).toBeDefined()
    const { url } = await ok(upload(await createClient(server), "post", photo))
    for (const [path, width] of [
        [url, 2048],
        [thumbnailOf(url), 960],
    ]) {
        const { bytes, headers } = await server.anonymous.get(path)
        const served = await sharp(bytes).metadata()
        expect(headers.get("content-type")).toBe("image/jpeg")
        expect([served.width, served.exif, served.xmp]).toEqual([
            width,
            undefined,
            undefined,
        ])
    }
})

test.each(["png", "webp", "gif", "avif"] as const)(
    "%s bytes are accepted whatever the file's name",
    async (format) => {
        const image = await drawImage(40, 30).toFormat(format).toBuffer()
        const owner = await createClient(server)
        expect(await upload(owner, "avatar", image, "a.pdf")).toMatchObject({
            status: 201,
            body: { kind: "image", width: 40, height: 30 },
        })
    },
)

async function pngClaiming(width: number, height: number) {
    const png = await drawImage(8, 8).png().toBuffer()
    png.writeUInt32BE(width, 16)
    png.writeUInt32BE(height, 20)
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
    return png
}

const HEIC = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1")
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"/>'
const halfOf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2)

test.each([
    ["HEIC bytes", () => HEIC, 415, /HEIC/],
    ["a PDF", () => Buffer.from("%PDF-1.4\n%%EOF"), 415, /PDF files/],
    ["an SVG", () => Buffer.from(SVG), 415, /not accepted/],
    ["nothing", () => Buffer.alloc(0), 422, /empty/],
    ["half a JPEG", async () => halfOf(await makeImage()), 422, /damaged/],
    ["2,500 megapixels", () => pngClaiming(5e4, 5e4), 422, /megapixels/],
])("ine.jpg holding %s is refused", async (_name, make, status, message) => {
    const owner = await createClient(server)
    expect(
        await upload(owner, "id_document", await make(), "ine.jpg"),
    ).toMatchObject({
        status,
        body: { message: expect.stringMatching(message) },
    })
})
