import { hkdfSync, randomBytes } from "node:crypto"
import { existsSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import type { Settings } from "./settings"

/** Gives a separate 32-byte key for each purpose, all from one secret. */
export type KeyFor = (purpose: string) => Buffer

function readOrCreateSecret(folder: string): string {
    const file = join(folder, "secret")
    if (!existsSync(file)) {
        const secret = randomBytes(32).toString("base64url")
        writeFileSync(file, secret, { mode: 0o600, flag: "wx", flush: true })
    }
    return readFileSync(file, "utf8").trim()
}

export function loadKeys(settings: Settings): KeyFor {
    const secret =
        settings.AVALADO_SECRET ?? readOrCreateSecret(settings.DATA_DIR)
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
