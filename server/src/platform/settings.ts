import { resolve } from "node:path"
import * as z from "zod"
import { OperatorError } from "./errors"

export type Mode = "demo" | "real"

const webAddress = z.url({ protocol: /^https?$/ })

const environmentSchema = z.object({
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    HOST: z.string().default("127.0.0.1"),
    DATA_DIR: z.string().default(".data/serve"),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    AVALADO_SECRET: z.string().min(32).optional(),
    PUBLIC_URL: webAddress.optional(),
    REGISTRY_URL: webAddress.default("https://cedulaprofesional.sep.gob.mx/"),
    OPERATOR_NAME: z.string().default("Avalado"),
    OPERATOR_CONTACT: z.string().default("contacto@avalado.example"),
    LEGAL_DIR: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
    REQUESTS_PER_MINUTE: z.coerce.number().int().min(600).default(3000),
    LOG_LEVEL: z
        .enum(["silent", "error", "warn", "info", "debug"])
        .default("info"),
})

export type Settings = z.output<typeof environmentSchema> & { mode: Mode }
export type Environment = Record<string, string | undefined>

export function readSettings(mode: Mode, environment: Environment): Settings {
    const given = Object.entries(environment).filter(([, value]) => value)
    const result = environmentSchema.safeParse(Object.fromEntries(given))
    if (!result.success) {
        const problems = result.error.issues.map(
            (issue) => `${issue.path.join(".")}: ${issue.message}`,
        )
        throw new OperatorError(`Wrong setting. ${problems.join("; ")}`)
    }
    return { ...result.data, DATA_DIR: resolve(result.data.DATA_DIR), mode }
}
