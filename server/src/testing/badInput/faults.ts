import fc from "fast-check"
import type { Row } from "../routes/expected"
import type { Sample } from "../routes/sample"
import { addressOf } from "../routes/samples"
import {
    damagedFiles,
    FORM_TYPE,
    malformedForms,
    oversizeForm,
    toForm,
} from "./uploads"
import { CURSORS, damaged, pathsIn, spoiled, toJson, wrongFor } from "./values"
import type { Draft } from "./wire"

/** One way of spoiling a request, and how often it is chosen. */
export type Fault<Sent> = [kind: string, weight: number, fc.Arbitrary<Sent>]

const UPGRADE = {
    connection: "upgrade",
    upgrade: "websocket",
    "sec-websocket-version": "13",
    "sec-websocket-key": "dGhlIHNhbXBsZSBub25jZQ==",
}

/** The valid request. */
export function draftOf(row: Row, sample: Sample, token: string): Draft {
    const { body, upload } = sample
    return {
        method: row.method,
        address: addressOf(row, sample),
        headers: {
            authorization: `Bearer ${token}`,
            "idempotency-key": "first",
            ...(body && { "content-type": "application/json" }),
            ...(upload && { "content-type": FORM_TYPE }),
            ...(row.path === "/ws" && {
                ...UPGRADE,
                "sec-websocket-protocol": `bearer, ${token}`,
            }),
        },
        body: upload
            ? toForm(upload.purpose, upload.bytes)
            : body && Buffer.from(toJson(body)),
    }
}

const asText = (value: unknown) =>
    typeof value === "string" ? value : toJson(value)

// Lone surrogates cannot be percent-encoded, so their bytes are written out.
const encode = (text: string) =>
    text.replace(/[^\w.-]/gu, (sign) =>
        /\p{Cs}/u.test(sign) ? "%ED%A0%80" : encodeURIComponent(sign),
    )

// prettier-ignore
const HEADERS: Record<string, string[]> = {
    authorization: ["Bearer", "Bearer a.b.c", "Bearer e30.e30.", "Basic YTpi"],
    "accept-language": ["es;q=.", "en;q=1e999,es", "*"],
    accept: ["text/html"],
    "accept-encoding": ["br;q=x", "gzip"],
    "content-type": ["text/plain", "application/json; charset=utf-16", "multipart/form-data", FORM_TYPE, "/"],
    "content-encoding": ["gzip"],
    "transfer-encoding": ["chunked", "gzip"],
    range: ["bytes=-0", "bytes=9-1", "bytes=99999999999999999999-", `bytes=0-${"9".repeat(400)}`, "bytes=0-0,1-1"],
    "if-match": ['"a"'],
    "idempotency-key": [],
    "x-forwarded-for": [",,"],
    expect: ["100-continue", "more"],
    host: [],
    "sec-websocket-version": ["1"],
    "sec-websocket-key": [],
    "sec-websocket-protocol": ["bearer,", "bearer, a, a"],
}

function envelopeFaults(draft: Draft): Fault<Partial<Draft>>[] {
    const withHeaders = (more: object) => ({
        headers: { ...draft.headers, ...more },
    })
    const header = fc
        .constantFrom(...Object.entries(HEADERS))
        .chain(([name, usual]) =>
            fc
                .oneof(
                    fc.constantFrom("", ...usual),
                    wrongFor(draft.headers[name]).map(asText),
                )
                .map((value) => withHeaders({ [name]: value })),
        )
    const endings = [
        "%",
        "%00",
        "%ff",
        "/",
        "//",
        "/..",
        "?",
        "?a[]=1&a[b]=2",
        "?%",
        " x",
        "é",
    ]
    const rest = fc.constantFrom<Partial<Draft>>(
        ...endings.map((ending) => ({ address: draft.address + ending })),
        ...["OPTIONS", "TRACE", "PATCH", "BREW"].map((method) => ({ method })),
        withHeaders(UPGRADE),
        withHeaders({ connection: "upgrade", upgrade: "h2c" }),
        withHeaders({ "content-length": "-1" }),
        withHeaders({ cookie: "a".repeat(20_000) }),
        { body: draft.body ?? Buffer.from("{"), isCutOff: true },
    )
    return [
        ["headers", 2, header],
        ["request line and framing", 1, rest],
    ]
}

function addressFaults(row: Row, sample: Sample): Fault<Partial<Draft>>[] {
    return (["params", "query"] as const).flatMap((part) =>
        Object.entries(sample[part] ?? {}).map(([name, valid]) => {
            const isCursor = name === "cursor"
            const wrong = isCursor
                ? fc.oneof(CURSORS, CURSORS, wrongFor(""))
                : wrongFor(valid)
            const addresses = wrong.map((value) => {
                // A list in a query is the same name given several times.
                const isRepeated = part === "query" && Array.isArray(value)
                const given = isRepeated ? valid : asText(value)
                const changed = {
                    ...sample,
                    [part]: { ...sample[part], [name]: given },
                }
                const repeat = isRepeated ? `&${name}=${encode(valid)}` : ""
                return { address: addressOf(row, changed, encode) + repeat }
            })
            return [
                isCursor ? "cursors" : "path and query values",
                3,
                addresses,
            ] satisfies Fault<Partial<Draft>>
        }),
    )
}

/** For a request's body and a socket's frame alike. */
export function jsonFaults(valid: object): Fault<Buffer>[] {
    const text = Buffer.from(toJson(valid))
    const huge = fc
        .constantFrom(65_537, 1_000_000)
        .map((size) => Buffer.concat([text, Buffer.alloc(size, " ")]))
    return [
        ...[[], ...pathsIn(valid)].map((path): Fault<Buffer> => [
            "JSON values",
            4,
            spoiled(valid, path).map((value) => Buffer.from(toJson(value))),
        ]),
        ["broken JSON", 2, damaged(text)],
        ["huge bodies", 1, huge],
    ]
}

function uploadFaults(image: Buffer, files: Buffer[]): Fault<Buffer>[] {
    return [
        ["damaged files", 70, damagedFiles(files)],
        ["malformed forms", 40, malformedForms(image)],
        ["huge bodies", 1, fc.constant(image).map(oversizeForm)],
    ]
}

export function requestFaults(
    row: Row,
    sample: Sample,
    draft: Draft,
    files: Buffer[],
): Fault<Draft>[] {
    const bodies = [
        ...(sample.body ? jsonFaults(sample.body) : []),
        ...(sample.upload ? uploadFaults(sample.upload.bytes, files) : []),
    ].map(([kind, weight, bytes]): Fault<Partial<Draft>> => [
        kind,
        weight,
        bytes.map((body) => ({ body })),
    ])
    return [
        ...envelopeFaults(draft),
        ...addressFaults(row, sample),
        ...bodies,
    ].map(([kind, weight, changes]) => [
        kind,
        weight,
        changes.map((change) => ({ ...draft, ...change })),
    ])
}
