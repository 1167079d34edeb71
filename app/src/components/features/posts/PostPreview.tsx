import { thumbnailOf } from "@avalado/contract/media/urls"
import type { Post } from "@avalado/contract/posts/schemas"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { RADIUS, SPACE } from "../../../config/theme/tokens"
import { createStyles } from "../../../hooks/useTheme"
import { serverUrl } from "../../../services/api/http"
import { AppText } from "../../common/AppText"
import { Card } from "../../common/Card"
import { Icon } from "../../common/Icon"
import { InlineAlert } from "../../common/InlineAlert"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { MediaFrame } from "./MediaFrame"
import { describeLength, describeSize } from "./postLabels"
import { TextCard } from "./TextCard"

/** A post's content as lists show it: thumbnails, and nothing that plays. */
export function PostPreview({ post }: { post: Post }): ReactElement {
    const { t } = useTranslation("posts")
    const styles = useStyles()
    if (post.removed)
        return (
            <InlineAlert
                tone="neutral"
                icon="eye-off-outline"
                message={t("removed")}
            />
        )
    if (post.type === "text_card")
        return <TextCard text={post.text ?? ""} mostLines={16} />
    if (post.type === "pdf") {
        return (
            <Card>
                <Row gap="ms">
                    <Icon name="file-pdf-box" size={44} color="danger" />
                    <Stack grow gap="none">
                        <AppText weight="medium" color="accentText">
                            {t("openPdf")}
                        </AppText>
                        <AppText
                            variant="small"
                            color="muted"
                        >{`PDF · ${describeSize(post.bytes ?? 0)}`}</AppText>
                    </Stack>
                    <Icon name="arrow-right" size={20} />
                </Row>
            </Card>
        )
    }
    const isVideo = post.type === "video"
    const picture = isVideo ? post.posterUrl : post.mediaUrl
    return (
        <MediaFrame aspectRatio={post.aspectRatio} isStage={isVideo}>
            <Icon
                name="image-outline"
                size={40}
                color={isVideo ? "clear" : "outline"}
            />
            {!!picture && (
                <Image
                    source={{ uri: serverUrl(thumbnailOf(picture)) }}
                    recyclingKey={picture}
                    accessibilityLabel={isVideo ? "" : t("types.image")}
                    style={StyleSheet.absoluteFill}
                />
            )}
            {isVideo && (
                <View style={styles.play}>
                    <Icon
                        name="play"
                        size={28}
                        color="onFill"
                        label={t("types.video")}
                    />
                    <AppText variant="label" color="onFill">
                        {describeLength(post.durationMs ?? 0)}
                    </AppText>
                </View>
            )}
        </MediaFrame>
    )
}

const useStyles = createStyles(({ colors }) => ({
    play: {
        position: "absolute",
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.xs,
        padding: SPACE.sm,
        paddingRight: SPACE.md,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.stage,
    },
}))
