import type { Language } from "@avalado/contract/core/language"
import type { FastifyRequest } from "fastify"

/** Spanish when it is the caller's first choice among ours, otherwise English. */
export function languageOf(request: FastifyRequest): Language {
    const header = request.headers["accept-language"]
    if (!header) return "en"
    const choices = [
        ...header.matchAll(/(?:^|,)\s*(es|en)\b[^,;]*(?:;\s*q=([\d.]+))?/gi),
    ].map(([, tag = "", weight = "1"]) => ({ tag, weight: Number(weight) }))
    const [best] = choices.sort((a, b) => b.weight - a.weight)
    return best?.weight && best.tag.toLowerCase() === "es" ? "es" : "en"
}
