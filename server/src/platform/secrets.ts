import { createHash, hkdfSync, randomBytes } from "node:crypto"
import { existsSync, readFileSync } from "node:fs"
import { writeFile } from "node:fs/promises"
import { join } from "node:path"
import { putInPlace } from "./durable"
import { OperatorError } from "./errors"
import type { Settings } from "./settings"

/** Gives a separate 32-byte key for each purpose, all from one secret. */
export type KeyFor = (purpose: string) => Buffer

export function keysFrom(secret: string): KeyFor {
    const keys = new Map<string, Buffer>()
    return (purpose) => {
        let key = keys.get(purpose)
        if (!key) {
            key = Buffer.from(hkdfSync("sha256", secret, "", purpose, 32))
            keys.set(purpose, key)
        }
        return key
    }
}

/** Tells two secrets apart without revealing either. */
export function printOf(secret: string): string {
    return createHash("sha256")
        .update(keysFrom(secret)("fingerprint"))
        .digest("hex")
}

export function newSecret(): string {
    return randomBytes(32).toString("base64url")
}

const fileOf = ({ DATA_DIR }: Settings): string => join(DATA_DIR, "secret")

function readSecret(settings: Settings): string | undefined {
    const file = fileOf(settings)
    return (
        settings.AVALADO_SECRET ??
        (existsSync(file) ? readFileSync(file, "utf8").trim() : undefined)
    )
}

export async function readOrCreateSecret(settings: Settings): Promise<string> {
    const given = readSecret(settings)
    if (given) return given
    const secret = newSecret()
    const draft = `${fileOf(settings)}.new`
    await writeFile(draft, secret, { mode: 0o600, flush: true })
    await putInPlace(draft, fileOf(settings))
    return secret
}

/** With any other secret the ID photos could never be read again. */
export function requireSecret(settings: Settings, print: string): string {
    const secret = readSecret(settings)
    if (secret && printOf(secret) === print) return secret
    throw new OperatorError(
        `This data was made with another secret. Set AVALADO_SECRET to it, or copy the original "secret" file into ${settings.DATA_DIR}.`,
    )
}
