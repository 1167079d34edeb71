import * as z from "zod"
import { MEDIA_KINDS, MEDIA_PURPOSES } from "./rules"

/** Multipart, with `purpose` before `file`. */
export const UPLOAD_PATH = "/media"

export const uploadFields = z.object({ purpose: z.enum(MEDIA_PURPOSES) })

export const uploadSchema = z.object({
    url: z.string(),
    kind: z.enum(MEDIA_KINDS),
    bytes: z.number(),
    width: z.number().nullable(),
    height: z.number().nullable(),
    durationMs: z.number().nullable(),
})
export type Upload = z.infer<typeof uploadSchema>

/** An upload's `url`, as other routes take it. */
export const mediaUrlInput = z.string().min(1).max(300)
