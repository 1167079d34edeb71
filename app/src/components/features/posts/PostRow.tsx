import { thumbnailOf } from "@avalado/contract/media/urls"
import type { Post } from "@avalado/contract/posts/schemas"
import { Image } from "expo-image"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { RADIUS } from "../../../config/theme/tokens"
import { useImpression } from "../../../hooks/posts/useImpression"
import { useFormat } from "../../../hooks/useFormat"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { createStyles } from "../../../hooks/useTheme"
import { goTo } from "../../../navigation/navigate"
import { serverUrl } from "../../../services/api/http"
import { Icon } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"
import { TYPE_ICONS } from "./postLabels"

const EXCERPT_LENGTH = 56

function excerptOf(text: string): string {
    const letters = [...text.replace(/\s+/g, " ")]
    const start = letters.slice(0, EXCERPT_LENGTH).join("")
    return letters.length > EXCERPT_LENGTH
        ? `${start.replace(/[\s,.:;]+\S*$/, "")}…`
        : start
}

/** A post in one line, with `detail` before its date in place of its type. */
export function PostRow({
    post,
    detail,
}: {
    post: Post
    detail?: string
}): ReactElement {
    const { t } = useTranslation("posts")
    const styles = useStyles()
    const format = useFormat()
    const isCramped = useIsCramped()
    const type = t(`types.${post.type}`)
    const picture = post.type === "image" ? post.mediaUrl : post.posterUrl
    return (
        <View ref={useImpression(post)} collapsable={false}>
            <ListRow
                title={
                    post.removed
                        ? t("removed")
                        : excerptOf(post.text ?? post.caption ?? type)
                }
                subtitle={`${detail ?? type} · ${format.recent(post.createdAt)}`}
                leading={
                    !isCramped && (
                        <View style={styles.picture}>
                            <Icon
                                name={
                                    post.removed
                                        ? "eye-off-outline"
                                        : TYPE_ICONS[post.type]
                                }
                                size={28}
                            />
                            {!!picture && (
                                <Image
                                    source={{
                                        uri: serverUrl(thumbnailOf(picture)),
                                    }}
                                    accessibilityLabel=""
                                    style={StyleSheet.absoluteFill}
                                />
                            )}
                        </View>
                    )
                }
                trailing={<Icon name="chevron-right" size={20} color="muted" />}
                onPress={() => goTo("Post", { postId: post.id })}
            />
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    picture: {
        width: 56,
        height: 56,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: RADIUS.sm,
        backgroundColor: colors.tint,
    },
}))
