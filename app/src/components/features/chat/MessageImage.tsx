import { chatApi } from "@avalado/contract/chat/endpoints"
import { thumbnailOf } from "@avalado/contract/media/urls"
import { Image, type ImageSource } from "expo-image"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions } from "react-native"
import { RADIUS, SPACE } from "../../../config/theme/tokens"
import { createStyles } from "../../../hooks/useTheme"
import { serverUrl } from "../../../services/api/http"
import { invalidate } from "../../../services/api/queryClient"
import { Icon } from "../../common/Icon"
import { Sheet } from "../../common/Sheet"
import { Touchable } from "../../common/Touchable"

/** The signature changes, and the picture does not. */
function sourceOf(signedUrl: string): ImageSource {
    return { uri: serverUrl(signedUrl), cacheKey: signedUrl.split("?")[0] }
}

/** Without an address, as while it is being sent, it shows an icon. */
export function MessageImage({
    signedUrl,
}: {
    signedUrl: string | null | undefined
}): ReactElement {
    const { t } = useTranslation("chat")
    const styles = useStyles()
    const [isOpen, setIsOpen] = useState(false)
    const large = { height: useWindowDimensions().height * 0.65 }
    // Private pictures stay off the disk, where they would outlast a sign-out.
    const picture = {
        cachePolicy: "memory",
        accessibilityLabel: t("thread.image"),
        // A signature expires, and reading the thread again brings a new one.
        onError: () => void invalidate(chatApi.threadMessages),
    } as const
    return (
        <>
            <Touchable
                aria-label={t("thread.openImage")}
                isDisabled={!signedUrl}
                onPress={() => setIsOpen(true)}
                style={styles.frame}
            >
                <Icon name="image-outline" size={40} />
                {!!signedUrl && (
                    <Image
                        {...picture}
                        source={sourceOf(thumbnailOf(signedUrl))}
                        style={StyleSheet.absoluteFill}
                    />
                )}
            </Touchable>
            {isOpen && !!signedUrl && (
                <Sheet
                    title={t("thread.image")}
                    isOpen
                    onClose={() => setIsOpen(false)}
                    isFlush
                >
                    <Image
                        {...picture}
                        accessible
                        source={sourceOf(signedUrl)}
                        placeholder={sourceOf(thumbnailOf(signedUrl))}
                        placeholderContentFit="contain"
                        contentFit="contain"
                        style={large}
                    />
                </Sheet>
            )}
        </>
    )
}

const useStyles = createStyles(({ colors }) => ({
    frame: {
        width: 208,
        height: 156,
        maxWidth: "100%",
        marginVertical: SPACE.xs,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: RADIUS.sm,
        backgroundColor: colors.pale,
    },
}))
