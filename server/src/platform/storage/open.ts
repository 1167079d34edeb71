import { join } from "node:path"
import type { Settings } from "../settings"
import { openFolderStorage } from "./folder"
import type { Storage } from "./types"

export async function openStorage(settings: Settings): Promise<Storage> {
    if (!settings.S3_BUCKET) {
        return openFolderStorage(join(settings.DATA_DIR, "files"))
    }
    // The client is large, and a start without it should not wait for it.
    const { openS3Storage } = await import("./s3")
    return openS3Storage(settings)
}
