import fc from "fast-check"
import { writePdf } from "../../demo/content/pdf"
import { drawImage } from "../media"
import { lazily } from "../routes/cast"
import { makeMp4, makeWebm } from "../videos"
import { damaged, toJson, wrongFor } from "./values"

export const FORM_TYPE = "multipart/form-data; boundary=edge"

type Part = [disposition: string, content: string | Buffer]

const purposePart = (purpose: string): Part => ['name="purpose"', purpose]
const filePart = (bytes: Buffer): Part => ['name="file"; filename="a"', bytes]

function join(parts: Part[]) {
    const pieces = parts.flatMap(([disposition, content]) => [
        `--edge\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n`,
        content,
        "\r\n",
    ])
    return Buffer.concat([...pieces, "--edge--\r\n"].map((p) => Buffer.from(p)))
}

export const toForm = (purpose: string, bytes: Buffer) =>
    join([purposePart(purpose), filePart(bytes)])

/** A sound file of every accepted format. */
export const soundFiles = lazily(async () => [
    ...(await Promise.all(
        (["jpeg", "png", "webp", "gif", "avif"] as const).map((format) =>
            drawImage(320, 320).toFormat(format).toBuffer(),
        ),
    )),
    makeMp4(),
    makeMp4({ isFragmented: true }),
    makeMp4({ trimmedMs: 2000, brand: "qt  " }),
    makeWebm(),
    writePdf("Guía", ["Hola"]),
])

export function damagedFiles(files: Buffer[]) {
    const purposes = fc.constantFrom("post", "post", "post", "id_document")
    return fc
        .tuple(purposes, fc.constantFrom(...files).chain(damaged))
        .map(([purpose, bytes]) => toForm(purpose, bytes))
}

export function malformedForms(image: Buffer) {
    const text = wrongFor("post").map((value) =>
        typeof value === "string" ? value : toJson(value),
    )
    const part = fc.oneof(
        fc.constantFrom<Part>(
            purposePart("post"),
            filePart(image),
            filePart(Buffer.of()),
            ['name="purpose"; filename="a"', image],
            ['name="purpose"\r\ncontent-type: application/json', "{"],
            ['name="file"', "text"],
            ["", ""],
        ),
        text.map(purposePart),
        text.map((name): Part => [`name="${name}"`, "post"]),
        text.map((name): Part => [`name="file"; filename="${name}"`, image]),
    )
    const forms = fc.array(part, { maxLength: 8 }).map(join)
    return fc.oneof(forms, damaged(toForm("post", image)))
}

export const oversizeForm = (image: Buffer) =>
    toForm("post", Buffer.concat([image, Buffer.alloc(11 * 2 ** 20)]))
