export const MEDIA_PREFIX = "/media/"
/** Followed by the photo's id. Only staff may fetch these. */
export const ID_DOCUMENT_PREFIX = "/id-documents/"

/** The small copy of an avatar, post image or chat image. A signature stays valid. */
export function thumbnailOf(imageUrl: string): string {
    return imageUrl.replace(/(?:\.thumb)?\.jpg(?=$|\?)/, ".thumb.jpg")
}
