import type { ErrorKind } from "@avalado/contract/core/errors"
import {
    mediaErrors,
    tooLargeError,
    unsupportedFileError,
} from "@avalado/contract/media/errors"
import {
    isOversize,
    isTooLong,
    LEAST_ID_SIDE,
    type MediaKind,
    type MediaPurpose,
    MOST_VIDEO_SECONDS,
} from "@avalado/contract/media/rules"
import { getDocumentAsync } from "expo-document-picker"
import * as ImagePicker from "expo-image-picker"
import { usePreferencesStore } from "../../store/preferencesStore"
import { ApiError } from "../api/ApiError"
import { discardFile, DURATION_UNIT_MS, inspectFile } from "./deviceFiles"
import type { PickedFile } from "./PickedFile"
import { toJpeg } from "./toJpeg"

export type PickSource = "camera" | "library"

export interface PickRequest {
    purpose: MediaPurpose
    /** An image, unless given. */
    kind?: MediaKind
    /** The library, unless given. A PDF always comes from the documents. */
    source?: PickSource
}

interface Chosen {
    uri: string
    name: string
    durationMs?: number
    /** 0 when the device could not tell. */
    shortSide?: number
}

const HEAD_BYTES = 12
const HEIC = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s

/** Worded as the server would refuse the same file. */
function refusal(kind: ErrorKind): ApiError {
    const message = kind[usePreferencesStore.getState().language]
    return new ApiError(kind.status, { code: kind.code, message })
}

export async function isAllowed(source: PickSource): Promise<boolean> {
    const { granted } = await (source === "camera"
        ? ImagePicker.requestCameraPermissionsAsync()
        : ImagePicker.requestMediaLibraryPermissionsAsync())
    return granted
}

/** Before Android 10 the camera also asks for the storage permission, and rejects without it. */
export function isStorageDenied(error: unknown): boolean {
    return (error as { code?: string }).code === "ERR_USER_REJECTED_PERMISSIONS"
}

async function choose({
    purpose,
    kind,
    source,
}: Required<PickRequest>): Promise<Chosen | undefined> {
    if (kind === "pdf") {
        const { assets } = await getDocumentAsync({
            type: "application/pdf",
            base64: false,
        })
        return assets?.[0]
    }
    const launch =
        source === "camera"
            ? ImagePicker.launchCameraAsync
            : ImagePicker.launchImageLibraryAsync
    const { assets } = await launch({
        mediaTypes: [kind === "video" ? "videos" : "images"],
        quality: 0.85,
        videoMaxDuration: MOST_VIDEO_SECONDS,
        shouldDownloadFromNetwork: true,
        // An iPhone's own videos do not play on every Android phone, and a minute of one may pass the size limit.
        videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
        preferredAssetRepresentationMode:
            ImagePicker.UIImagePickerPreferredAssetRepresentationMode
                .Compatible,
        ...(purpose === "avatar" && {
            allowsEditing: true,
            aspect: [1, 1],
            cameraType: ImagePicker.CameraType.front,
        }),
    })
    const asset = assets?.[0]
    return (
        asset && {
            uri: asset.uri,
            name: asset.fileName ?? "",
            durationMs: (asset.duration ?? 0) * DURATION_UNIT_MS,
            shortSide: Math.min(asset.width, asset.height),
        }
    )
}

/** The bytes decide, since a HEIC photo is often named `.jpg`. */
async function withoutHeic(uri: string): Promise<string> {
    const { head } = await inspectFile(uri, HEAD_BYTES)
    if (!HEIC.test(String.fromCharCode(...head))) return uri
    try {
        return await toJpeg(uri)
    } catch {
        throw refusal(unsupportedFileError("heic", ["image"]))
    } finally {
        discardFile(uri)
    }
}

function findFault(
    file: PickedFile,
    { durationMs = 0, shortSide = 0 }: Chosen,
    purpose: MediaPurpose,
): ErrorKind | undefined {
    if (file.bytes === 0) return mediaErrors.damaged_file
    if (isOversize(file.kind, file.bytes)) return tooLargeError(file.kind)
    // A browser gives an endless length for a recording that states none.
    if (Number.isFinite(durationMs) && isTooLong(durationMs))
        return mediaErrors.video_too_long
    if (purpose === "id_document" && shortSide > 0 && shortSide < LEAST_ID_SIDE)
        return mediaErrors.id_photo_too_small
}

/** Null when the person backs out. Rejects with an ApiError that names a broken limit. */
export async function pickFile({
    purpose,
    kind = "image",
    source = "library",
}: PickRequest): Promise<PickedFile | null> {
    const chosen = await choose({ purpose, kind, source })
    if (!chosen) return null
    const uri = kind === "image" ? await withoutHeic(chosen.uri) : chosen.uri
    const { bytes } = await inspectFile(uri, 0)
    const file = { kind, uri, name: chosen.name, bytes }
    const fault = findFault(file, chosen, purpose)
    if (!fault) return file
    discardFile(uri)
    throw refusal(fault)
}
