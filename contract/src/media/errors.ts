import { defineErrors, type ErrorKind } from "../core/errors"
import type { Localized } from "../core/language"
import {
    LEAST_ID_SIDE,
    type MediaKind,
    MOST_IMAGE_MEGAPIXELS,
    MOST_MEGABYTES,
    MOST_VIDEO_SECONDS,
} from "./rules"

export const mediaErrors = defineErrors({
    image_too_large: {
        status: 413,
        es: `La imagen pesa más de ${MOST_MEGABYTES.image} MB. Elige una más ligera.`,
        en: `The image is over ${MOST_MEGABYTES.image} MB. Choose a smaller one.`,
    },
    video_too_large: {
        status: 413,
        es: `El video pesa más de ${MOST_MEGABYTES.video} MB. Elige uno más ligero.`,
        en: `The video is over ${MOST_MEGABYTES.video} MB. Choose a smaller one.`,
    },
    pdf_too_large: {
        status: 413,
        es: `El PDF pesa más de ${MOST_MEGABYTES.pdf} MB. Elige uno más ligero.`,
        en: `The PDF is over ${MOST_MEGABYTES.pdf} MB. Choose a smaller one.`,
    },
    video_too_long: {
        status: 422,
        es: `El video dura más de ${MOST_VIDEO_SECONDS} segundos. Recórtalo e inténtalo de nuevo.`,
        en: `The video is longer than ${MOST_VIDEO_SECONDS} seconds. Trim it and try again.`,
    },
    too_many_pixels: {
        status: 422,
        es: `La imagen tiene más de ${MOST_IMAGE_MEGAPIXELS} megapíxeles. Elige una más pequeña.`,
        en: `The image has over ${MOST_IMAGE_MEGAPIXELS} megapixels. Choose a smaller one.`,
    },
    id_photo_too_small: {
        status: 422,
        es: `La foto es demasiado pequeña para leerla. Su lado corto debe medir al menos ${LEAST_ID_SIDE} píxeles.`,
        en: `The photo is too small to read. Its short side must be at least ${LEAST_ID_SIDE} pixels.`,
    },
    range_past_end: {
        status: 416,
        es: "El archivo termina antes de la parte solicitada.",
        en: "The file ends before the part that was asked for.",
    },
    damaged_file: {
        status: 422,
        es: "El archivo está vacío, dañado o incompleto. Elige otro.",
        en: "The file is empty, damaged or incomplete. Choose another.",
    },
})

export function tooLargeError(kind: MediaKind): ErrorKind {
    return mediaErrors[`${kind}_too_large`]
}

const ACCEPTED: Record<MediaKind, Localized> = {
    image: {
        es: "una imagen JPEG, PNG o WebP",
        en: "a JPEG, PNG or WebP image",
    },
    video: { es: "un video MP4, MOV o WebM", en: "an MP4, MOV or WebM video" },
    pdf: { es: "un PDF", en: "a PDF" },
}

/** Names the format when it is known, such as `heic`. */
export function unsupportedFileError(
    format: string | undefined,
    kinds: readonly MediaKind[],
): ErrorKind {
    const name = format?.toUpperCase()
    const choices = kinds.map((kind) => ACCEPTED[kind])
    return {
        code: "unsupported_file",
        status: 415,
        es: `Aquí no aceptamos ${name ? `archivos ${name}` : "ese tipo de archivo"}. Usa ${choices.map(({ es }) => es).join(", o ")}.`,
        en: `${name ? `${name} files are` : "That type of file is"} not accepted here. Use ${choices.map(({ en }) => en).join(", or ")}.`,
    }
}

export const UPLOAD_UNAVAILABLE: Localized = {
    es: "Ese archivo ya no está disponible. Vuelve a subirlo.",
    en: "That file is no longer available. Upload it again.",
}
