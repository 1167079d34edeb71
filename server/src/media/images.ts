import { mediaErrors } from "@avalado/contract/media/errors"
import {
    LEAST_ID_SIDE,
    type MediaPurpose,
    MOST_IMAGE_MEGAPIXELS,
} from "@avalado/contract/media/rules"
import sharp, { type Sharp } from "sharp"
import { ApiError } from "../platform/errors"
import type { PreparedFile } from "./store"

// The cache would keep decoded ID photos in memory, and no image is read twice.
sharp.cache(false)

const LONG_SIDE: Record<MediaPurpose, { full: number; thumbnail?: number }> = {
    avatar: { full: 1024, thumbnail: 256 },
    post: { full: 2048, thumbnail: 960 },
    chat: { full: 2048, thumbnail: 640 },
    id_document: { full: 3000 },
}

function refuseDamaged(): never {
    throw new ApiError(mediaErrors.damaged_file)
}

/** Encoding anew drops every tag, coordinates included. */
function toJpeg(source: Buffer, side: number, quality: number): Sharp {
    // Some phones write JPEGs that decode well but with warnings.
    return sharp(source, { autoOrient: true, failOn: "error" })
        .resize(side, side, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .jpeg({ quality })
}

export async function prepareImage(
    source: Buffer,
    purpose: MediaPurpose,
): Promise<PreparedFile> {
    const declared = await sharp(source, { limitInputPixels: false })
        .metadata()
        .catch(refuseDamaged)
    if (declared.width * declared.height > MOST_IMAGE_MEGAPIXELS * 1e6) {
        throw new ApiError(mediaErrors.too_many_pixels)
    }
    const isId = purpose === "id_document"
    const sides = LONG_SIDE[purpose]
    const { data, info } = await toJpeg(source, sides.full, isId ? 90 : 82)
        .toBuffer({ resolveWithObject: true })
        .catch(refuseDamaged)
    if (isId && Math.min(info.width, info.height) < LEAST_ID_SIDE) {
        throw new ApiError(mediaErrors.id_photo_too_small)
    }
    return {
        kind: "image",
        format: "jpg",
        bytes: data.length,
        width: info.width,
        height: info.height,
        content: data,
        thumbnail: sides.thumbnail
            ? await toJpeg(data, sides.thumbnail, 76).toBuffer()
            : undefined,
    }
}
