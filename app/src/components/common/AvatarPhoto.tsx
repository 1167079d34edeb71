import { Image } from "expo-image"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"

/** Covers its parent, which shows through until the photo loads. */
export function AvatarPhoto({ url }: { url: string }): ReactElement {
    return (
        <Image
            source={{ uri: url }}
            recyclingKey={url}
            alt=""
            style={StyleSheet.absoluteFill}
        />
    )
}
