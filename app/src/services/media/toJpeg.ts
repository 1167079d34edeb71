import { ImageManipulator, SaveFormat } from "expo-image-manipulator"

type Source = Parameters<typeof ImageManipulator.manipulate>[0]

/** Writes a new file and gives its URI. */
export async function toJpeg(source: Source): Promise<string> {
    const image = await ImageManipulator.manipulate(source).renderAsync()
    const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: 0.85,
    })
    return uri
}
