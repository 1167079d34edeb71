import * as z from "zod"

export const LOG_ACTIONS = [
    "submitted",
    "withdrawn",
    "reopened",
    "replaced",
    "renamed",
    "profession_changed",
    "claimed",
    "postponed",
    "photo_viewed",
    "photos_erased",
    "registry_matched",
    "registry_mismatched",
    "approved",
    "rejected",
    "revoked",
    "report_dismissed",
    "content_removed",
    "account_suspended",
    "suspension_lifted",
] as const
export type LogAction = (typeof LOG_ACTIONS)[number]

export const LOG_TARGETS = [
    "identity",
    "license",
    "profile",
    "post",
    "review",
    "report",
] as const
export type LogTarget = (typeof LOG_TARGETS)[number]

export const logEntrySchema = z.object({
    id: z.string(),
    at: z.string(),
    action: z.enum(LOG_ACTIONS),
    /** Null for the scheduled erasing of photos. */
    actorId: z.string().nullable(),
    actorName: z.string().nullable(),
    targetType: z.enum(LOG_TARGETS).nullable(),
    targetId: z.string().nullable(),
    reason: z.string().nullable(),
})
export type LogEntry = z.infer<typeof logEntrySchema>
