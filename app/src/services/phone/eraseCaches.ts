import { Directory, Paths } from "expo-file-system"
import { Image } from "expo-image"

// Where the pickers, the HEIC converter, an interrupted upload and the PDF viewer leave their copies.
const COPIES =
    /^(ImagePicker|DocumentPicker|ImageManipulator|uploads)$|\.pdf(\.tmp)?$/

/** Erases the pictures and files that the account picked or looked at. */
export async function eraseCaches(): Promise<void> {
    const pictures = [Image.clearMemoryCache(), Image.clearDiskCache()]
    for (const entry of new Directory(Paths.cache).list())
        if (COPIES.test(entry.name)) entry.delete()
    await Promise.all(pictures)
}
