import { Platform, Share } from "react-native"

/** On phones expo-sharing takes only local files, so a link goes through React Native. */
export async function shareLink(title: string, url: string): Promise<void> {
    // Android ignores `url`.
    await Share.share(
        Platform.OS === "ios" ? { title, url } : { title, message: url },
    )
}
