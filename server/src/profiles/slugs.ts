import { randomBytes } from "node:crypto"
import { foldText } from "@avalado/contract/core/text"

/** The random end keeps namesakes apart, and an unlisted address unguessed. */
export function makeSlug(displayName: string): string {
    const words = foldText(displayName)
        .slice(0, 60)
        .match(/[a-z0-9]+/g)
    return [...(words ?? ["perfil"]), randomBytes(4).toString("hex")].join("-")
}
