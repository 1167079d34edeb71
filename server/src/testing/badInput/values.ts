import fc from "fast-check"

/** JSON text that no JavaScript value would give. */
export class Raw {
    constructor(readonly text: string) {}
}

const NIL = "00000000-0000-0000-0000-000000000000"
const LAST_ID = "FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF"

// prettier-ignore
const TEXTS = fc.constantFrom(
    "", " ", "\0", "a\0b", "\ud800", "\udfff\ud800", "\uffff", "\r\n", "\u202e", "\u200b\u200b",
    "%", "_", "\\", "'", '"', "';--", "$1", "{a,b}", "${x}", "<script>", "(", "[a-", "../../", ".",
    "__proto__", "constructor", "toString", "null", "true", "NaN", "İß", "\ufdfa", "😀", "१२३४", "１２３４",
    NIL, LAST_ID, `/media/${NIL}.jpg`, `/id-documents/${NIL}`,
)

// prettier-ignore
const NUMERALS = fc.constantFrom(
    "0", "-0", "-1", "0.5", "1e-7", "32768", "2147483647", "2147483648", "-2147483649",
    "9007199254740991", "9007199254740993", "99999999999999999999", "1e308", "1e999", "-1e999",
)

// prettier-ignore
const DATES = fc.constantFrom(
    "0000-01-01", "1899-12-31", "1900-01-01", "1921-12-31", "1970-01-01", "2027-02-29", "2028-02-29",
    "2027-13-01", "2199-12-31", "9999-12-31", "+275760-09-13", "-000001-01-01",
)

// prettier-ignore
const TIMES = fc.constantFrom(
    "", "T00:00:00Z", "T23:59:60Z", "T24:00:00Z", "T00:00:00+23:59", "T23:59:59-23:59",
    "T12:00Z", `T12:00:00.${"9".repeat(40)}Z`,
)

const INSTANTS = fc.tuple(DATES, TIMES).map((parts) => parts.join(""))

// Unordered accents are the slowest text to normalize.
const LONG_TEXTS = fc
    .tuple(
        fc.constantFrom("a", "9", " ", "a ", "@.", "😀", "\u0301\u0323"),
        fc.constantFrom(59, 199, 499, 3999, 15_000),
    )
    .map(([piece, times]) => piece.repeat(times))

const STRINGS = fc.oneof(
    { weight: 4, arbitrary: TEXTS },
    NUMERALS,
    LONG_TEXTS,
    fc.string({ unit: "binary" }),
)

const NESTED = fc
    .tuple(fc.boolean(), fc.constantFrom(10, 1000, 10_000))
    .map(([isList, depth]) =>
        isList
            ? new Raw("[".repeat(depth * 3) + "]".repeat(depth * 3))
            : new Raw(`${'{"a":'.repeat(depth)}1${"}".repeat(depth)}`),
    )

// prettier-ignore
const SHAPES = fc.constantFrom<unknown>(
    undefined, null, true, [], {}, [null], [[]], ["a", "a"], { toString: 1, valueOf: 1 },
    { length: 1e9 }, new Raw('{"__proto__":{"a":1}}'), Array(20_000).fill(0),
)

export const CURSORS = fc
    .oneof(
        NUMERALS,
        fc
            .tuple(INSTANTS, fc.constantFrom(NIL, LAST_ID))
            .map((p) => JSON.stringify(p)),
        fc.array(NUMERALS, { maxLength: 4 }).map((all) => `[${all}]`),
        fc
            .array(NUMERALS, { minLength: 1, maxLength: 3 })
            .map((all) => `[${all},"${NIL}"]`),
        fc.jsonValue().map((value) => JSON.stringify(value)),
    )
    .map((json) => Buffer.from(json).toString("base64url"))

/** Something wrong for the place of `valid`. Much of it stays close, to get past the schema. */
export function wrongFor(valid: unknown): fc.Arbitrary<unknown> {
    const numbers = NUMERALS.map((numeral) => new Raw(numeral))
    const anything = fc.oneof(
        STRINGS,
        STRINGS,
        numbers,
        INSTANTS,
        SHAPES,
        SHAPES,
        NESTED,
    )
    if (typeof valid === "number") return fc.oneof(anything, numbers)
    if (typeof valid !== "string") return anything
    if (/^\d{4}-\d\d-/.test(valid) && valid.length < 30) {
        return fc.oneof(anything, DATES, INSTANTS)
    }
    const spliced = fc
        .tuple(fc.nat(valid.length), STRINGS)
        .map(([at, text]) => valid.slice(0, at) + text + valid.slice(at))
    return fc.oneof(anything, spliced)
}

export function toJson(value: unknown): string {
    if (value instanceof Raw) return value.text
    if (Array.isArray(value)) return `[${value.map(toJson)}]`
    if (!value || typeof value !== "object")
        return JSON.stringify(value ?? null)
    const members = Object.entries(value)
        .filter(([, member]) => member !== undefined)
        .map(([key, member]) => `${JSON.stringify(key)}:${toJson(member)}`)
    return `{${members}}`
}

/** The path to every member, at any depth. */
export function pathsIn(value: unknown): string[][] {
    if (!value || typeof value !== "object") return []
    return Object.entries(value).flatMap(([key, member]) => [
        [key],
        ...pathsIn(member).map((path) => [key, ...path]),
    ])
}

/** A copy with one member, or the whole, made wrong. */
export function spoiled(value: unknown, path: string[]): fc.Arbitrary<unknown> {
    const [key, ...rest] = path
    if (key === undefined) return wrongFor(value)
    const parent = value as Record<string, unknown>
    return spoiled(parent[key], rest).map((member) =>
        Object.assign(structuredClone(parent), { [key]: member }),
    )
}

/** The same bytes, cut short or with a few overwritten. */
export function damaged(bytes: Buffer): fc.Arbitrary<Buffer> {
    const place = fc.nat(bytes.length - 1)
    const cut = place.map((at) => bytes.subarray(0, at))
    // A format's sizes and counts are mostly near its ends.
    const nearStart = fc.nat(Math.min(600, bytes.length - 1))
    const patch = fc.tuple(
        fc.oneof(
            place,
            nearStart,
            nearStart.map((at) => bytes.length - 1 - at),
        ),
        fc.constantFrom(
            "00",
            "01",
            "80",
            "ff",
            "00000000",
            "00000001",
            "7fffffff",
            "ffffffff",
        ),
    )
    const patched = fc
        .array(patch, { minLength: 1, maxLength: 3 })
        .map((patches) => {
            const copy = Buffer.from(bytes)
            for (const [at, hex] of patches) copy.write(hex, at, "hex")
            return copy
        })
    return fc.oneof(cut, { weight: 2, arbitrary: patched })
}
