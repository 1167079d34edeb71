import { existsSync } from "node:fs"
import { join, resolve } from "node:path"
import { LEGAL_DOCUMENTS } from "@avalado/contract/accounts/schemas"
import { LANGUAGES } from "@avalado/contract/core/language"
import * as z from "zod"
import { OperatorError } from "./errors"

export type Mode = "demo" | "real"

const webAddress = z.url({
    protocol: /^https?$/,
    abort: true,
    error: "expected an http:// or https:// address",
})

function wholeNumber(least: number, most?: number): z.ZodCoercedNumber {
    const range = most ? `from ${least} to ${most}` : `of ${least} or more`
    return z.coerce
        .number(`expected a whole number ${range}`)
        .int()
        .min(least)
        .max(most ?? Number.MAX_SAFE_INTEGER)
}

const proxyAddress = z.union([
    z.enum(["loopback", "linklocal", "uniquelocal"]),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
])

function isProxyList(list: string): boolean {
    return list
        .split(",")
        .map((entry) => entry.trim())
        .every(
            (entry) =>
                proxyAddress.safeParse(entry).success && !entry.endsWith("/0"),
        )
}

const LEGAL_FILES = LEGAL_DOCUMENTS.flatMap((name) =>
    LANGUAGES.map((language) => `${name}.${language}.md`),
)

const environmentSchema = z.object({
    PORT: wholeNumber(0, 65535).default(3000),
    HOST: z.string().default("127.0.0.1"),
    DATA_DIR: z.string().default(".data/serve"),
    DATABASE_URL: z
        .url({
            protocol: /^postgres(ql)?$/,
            error: "expected a postgres:// address",
        })
        .optional(),
    AVALADO_SECRET: z
        .string()
        .min(32, "expected 32 characters or more")
        .optional(),
    PUBLIC_URL: webAddress
        .regex(/^[^/]+\/\/[^/?#]+\/*$/, "expected no path")
        .optional(),
    REGISTRY_URL: webAddress.default("https://cedulaprofesional.sep.gob.mx/"),
    OPERATOR_NAME: z.string().default("Avalado"),
    OPERATOR_CONTACT: z.string().default("contacto@avalado.example"),
    LEGAL_DIR: z
        .string()
        .refine(
            (folder) =>
                LEGAL_FILES.every((file) => existsSync(join(folder, file))),
            `expected a folder with ${LEGAL_FILES.join(", ")}`,
        )
        .optional(),
    TRUST_PROXY: z
        .string()
        .refine(
            isProxyList,
            "expected the proxies' addresses, such as loopback or 10.0.0.0/8",
        )
        .optional(),
    SMTP_URL: z
        .url({
            protocol: /^smtps?$/,
            hostname: /./,
            error: "expected an smtp:// or smtps:// address",
        })
        .optional(),
    MAIL_FROM: z.string().includes("@", "expected an email").optional(),
    SMS_GATEWAY_URL: webAddress
        .regex(
            /^[^/]+\/\/[^/@]+(\/|$)/,
            "expected no password; use SMS_GATEWAY_TOKEN",
        )
        .optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    SMS_DAILY_CAP: wholeNumber(1).default(1000),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: webAddress.optional(),
    S3_REGION: z.string().default("us-east-1"),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    EXPO_PUBLIC_SENTRY_DSN: webAddress.optional(),
    REQUESTS_PER_MINUTE: wholeNumber(600).default(3000),
    LOG_LEVEL: z
        .enum(["silent", "error", "warn", "info", "debug"])
        .default("info"),
})

// Half a set-up would otherwise turn a feature off without a word.
const TOGETHER = [
    ["SMTP_URL", "MAIL_FROM"],
    ["S3_BUCKET", "S3_ENDPOINT", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
]
const NEEDS: Record<string, string> = {
    SMTP_URL: "PUBLIC_URL",
    SMS_GATEWAY_TOKEN: "SMS_GATEWAY_URL",
}

function missingCompanions(given: Environment): string[] {
    return Object.keys(given).flatMap((name) =>
        [
            TOGETHER.find((group) => group.includes(name)) ?? [],
            NEEDS[name] ?? [],
        ]
            .flat()
            .filter((other) => !given[other])
            .map((other) => `${other}: needed with ${name}`),
    )
}

export type Settings = z.output<typeof environmentSchema> & { mode: Mode }
export type Environment = Record<string, string | undefined>

export function readSettings(mode: Mode, environment: Environment): Settings {
    const given = Object.fromEntries(
        Object.entries(environment)
            .map(([name, value]) => [name, value?.trim()])
            .filter(([, value]) => value),
    )
    const result = environmentSchema.safeParse(given)
    const problems = [
        ...(result.error?.issues ?? []).map(
            (issue) => `${issue.path.join(".")}: ${issue.message}`,
        ),
        ...missingCompanions(given),
    ]
    if (!result.success || problems.length > 0) {
        throw new OperatorError(`Wrong setting. ${problems.join("; ")}`)
    }
    return { ...result.data, DATA_DIR: resolve(result.data.DATA_DIR), mode }
}
