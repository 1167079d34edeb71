import * as z from "zod"

// An archive is a gzipped tar of: the manifest, `rows/TABLE/N` for each batch of
// rows, `files/KEY` for each stored file, and last the totals.
export const MANIFEST = "manifest.json"
export const TOTALS = "totals.json"

/** No part starts with a dot, so a key cannot lead out of the store. */
export const SAFE_KEY = /^\w[\w.-]*(\/\w[\w.-]*)*$/

export const manifestSchema = z.object({
    format: z.literal("avalado-backup-1"),
    createdAt: z.string(),
    schema: z.array(z.string()).nonempty(),
    /** Null for a demo, whose secret is in its rows. */
    secretPrint: z.string().nullable(),
    /** The last value that each used sequence gave. */
    sequences: z.record(z.string(), z.string()),
})
export type Manifest = z.infer<typeof manifestSchema>

export interface Totals {
    rows: number
    files: number
}

/** Called after each batch of rows and each file. */
export type Progress = (stage: string, soFar: Totals) => void
