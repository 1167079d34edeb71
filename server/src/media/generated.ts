import type { Upload } from "@avalado/contract/media/schemas"
import type { Context } from "../platform/context"
import { prepareImage } from "./images"
import { type Destination, storeFile } from "./store"

/**
 * Stores an image that the server drew (SVG too), already in use unless
 * `isAttached` is false. Call it outside any transaction.
 */
export async function storeGeneratedImage(
    context: Context,
    destination: Destination,
    image: Buffer,
): Promise<Upload> {
    const prepared = await prepareImage(image, destination.purpose)
    return storeFile(context, { isAttached: true, ...destination }, prepared)
}
