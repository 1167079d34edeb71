import * as z from "zod"
import { slotSchema } from "../booking/availability"

/** The part before the underscore says what `subjectId` names; a message's is its sender. */
export const NOTICE_KINDS = [
    "appointment_requested",
    "appointment_confirmed",
    "appointment_declined",
    "appointment_cancelled",
    "appointment_expired",
    "credential_approved",
    "credential_rejected",
    "credential_revoked",
    "message",
] as const
export type NoticeKind = (typeof NOTICE_KINDS)[number]

export const noticeSchema = z.object({
    id: z.string(),
    kind: z.enum(NOTICE_KINDS),
    subjectId: z.string(),
    actorId: z.string().nullable(),
    actorName: z.string().nullable(),
    /** When the appointment starts, on the professional's clock. */
    appointment: slotSchema
        .pick({ localDate: true, localTime: true, timeZone: true })
        .optional(),
    isRead: z.boolean(),
    createdAt: z.string(),
})
export type Notice = z.infer<typeof noticeSchema>

/** Counting stops here, so that a long backlog costs no more than a short one. */
export const MOST_UNREAD = 100

export const unreadSchema = z.object({ count: z.number() })

export const DEVICE_PLATFORMS = ["ios", "android", "web"] as const
export type DevicePlatform = (typeof DEVICE_PLATFORMS)[number]

export const deviceTokenInput = z.object({
    token: z.string().regex(/^[!-~]{8,512}$/),
    platform: z.enum(DEVICE_PLATFORMS),
})
export type DeviceTokenInput = z.infer<typeof deviceTokenInput>
