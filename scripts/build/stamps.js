import { createHash } from "node:crypto"
import {
    existsSync,
    readdirSync,
    readFileSync,
    rmSync,
    statSync,
    writeFileSync,
} from "node:fs"
import { join, normalize, resolve } from "node:path"

export const ROOT = resolve(import.meta.dirname, "../..")

const NOT_SOURCE =
    /^(node_modules|dist|android|ios|__tests__|testing)$|\.test\.|\.tsbuildinfo$|^\.(?!env)/
// The web build writes these beside its sources.
const GENERATED = ["app/src/assets/web", "app/expo-env.d.ts"].map(normalize)

function* sourceFiles(path) {
    if (GENERATED.includes(path)) return
    if (!statSync(join(ROOT, path)).isDirectory()) return yield path
    for (const name of readdirSync(join(ROOT, path)).sort()) {
        if (!NOT_SOURCE.test(name)) yield* sourceFiles(join(path, name))
    }
}

function hashOf({ sources, settings = [] }) {
    const hash = createHash("sha256").update(JSON.stringify(settings))
    for (const file of sources.flatMap((path) => [...sourceFiles(path)])) {
        hash.update(`${file}\0`).update(readFileSync(join(ROOT, file)))
    }
    return hash.digest("hex")
}

// It lives inside the output, so removing the output also forgets the build.
const stampOf = (target) => join(ROOT, target.output, ".source-hash")

export function markCurrent(target, hash = hashOf(target)) {
    writeFileSync(stampOf(target), hash)
}

/** Builds a target unless its output was made from these very sources. */
export async function ensure(target) {
    const hash = hashOf(target)
    const stamp = stampOf(target)
    if (existsSync(stamp) && readFileSync(stamp, "utf8") === hash) return
    console.error(target.notice)
    rmSync(stamp, { force: true })
    await target.build()
    markCurrent(target, hash)
}
