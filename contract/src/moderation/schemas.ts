import * as z from "zod"
import { idSchema, paragraphText } from "../core/fields"

export const TARGET_TYPES = ["post", "profile", "review"] as const
export type TargetType = (typeof TARGET_TYPES)[number]

export const REPORT_REASONS = [
    "spam",
    "false_credentials",
    "offensive",
    "harassment",
    "other",
] as const
export type ReportReason = (typeof REPORT_REASONS)[number]

export const REPORT_STATES = ["open", "dismissed", "actioned"] as const
export type ReportState = (typeof REPORT_STATES)[number]

export const STAFF_ACTIONS = ["dismiss", "remove", "suspend"] as const
export type StaffAction = (typeof STAFF_ACTIONS)[number]

export const REPORT_NOTE_LENGTH = 500

/** A profile's id is its owner's user id, whether or not they are a professional. */
export const targetInput = z.object({
    targetType: z.enum(TARGET_TYPES),
    targetId: idSchema,
})
export type Target = z.infer<typeof targetInput>

export const reportInput = targetInput.extend({
    reason: z.enum(REPORT_REASONS),
    note: paragraphText(0, REPORT_NOTE_LENGTH).nullish(),
})
export type ReportInput = z.infer<typeof reportInput>

export const reportSchema = z.object({
    id: z.string(),
    reporterId: z.string(),
    targetType: z.enum(TARGET_TYPES),
    targetId: z.string(),
    reason: z.enum(REPORT_REASONS),
    note: z.string().nullable(),
    state: z.enum(REPORT_STATES),
    handledBy: z.string().nullable(),
    createdAt: z.string(),
})
export type Report = z.infer<typeof reportSchema>

export const reportedContentSchema = z.object({
    text: z.string(),
    media: z
        .object({ type: z.enum(["image", "video", "pdf"]), url: z.string() })
        .nullable(),
    stars: z.number().nullable(),
})
export type ReportedContent = z.infer<typeof reportedContentSchema>

/** Every open report on one target. `id` is the oldest one's. */
export const reportGroupSchema = z.object({
    id: z.string(),
    targetType: z.enum(TARGET_TYPES),
    targetId: z.string(),
    createdAt: z.string(),
    author: z.object({
        userId: z.string(),
        displayName: z.string(),
        isProfessional: z.boolean(),
    }),
    /** Null when nothing is left to remove. */
    content: reportedContentSchema.nullable(),
    reasons: z.array(
        z.object({ reason: z.enum(REPORT_REASONS), count: z.number() }),
    ),
    /** The newest few. */
    notes: z.array(z.string()),
})
export type ReportGroup = z.infer<typeof reportGroupSchema>

export const suspensionSchema = z.object({
    userId: z.string(),
    displayName: z.string(),
    suspendedAt: z.string(),
})
export type Suspension = z.infer<typeof suspensionSchema>
