import type { Post } from "@avalado/contract/posts/schemas"
import { useIsFocused } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, View } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { useImpression } from "../../../hooks/posts/useImpression"
import { useFormat } from "../../../hooks/useFormat"
import { useReducedMotion } from "../../../hooks/useReducedMotion"
import { useUser } from "../../../hooks/useUser"
import { goBack } from "../../../navigation/navigate"
import { serverUrl } from "../../../services/api/http"
import { AppText } from "../../common/AppText"
import { EmptyState } from "../../common/EmptyState"
import { SCROLL_PROPS } from "../../common/scrollProps"
import { Stack } from "../../common/Stack"
import { PdfViewer } from "../media/PdfViewer"
import { MediaFrame } from "./MediaFrame"
import { PostByline } from "./PostByline"
import { PostMedia } from "./PostMedia"
import { TextCard } from "./TextCard"

export function PostDetail({ post }: { post: Post }): ReactElement {
    const { t } = useTranslation("posts")
    const format = useFormat()
    const isFocused = useIsFocused()
    const isMotionReduced = useReducedMotion()
    const isOwn = useUser().id === post.authorId
    const view = useImpression(post)
    const words = (
        <Stack gap="xs">
            {!!post.caption && <AppText selectable>{post.caption}</AppText>}
            {isOwn && !post.removed && (
                <AppText variant="small" color="muted">
                    {t("views", {
                        count: post.views,
                        total: format.number(post.views),
                    })}
                </AppText>
            )}
        </Stack>
    )

    function renderContent(): ReactElement {
        if (post.removed)
            return <EmptyState icon="eye-off-outline" message={t("removed")} />
        if (post.type === "pdf") {
            return (
                <>
                    <ScrollView
                        {...SCROLL_PROPS}
                        tabIndex={0}
                        style={styles.pdfCaption}
                    >
                        {words}
                    </ScrollView>
                    <PdfViewer uri={serverUrl(post.mediaUrl ?? "")} />
                </>
            )
        }
        return (
            <>
                {post.type === "text_card" ? (
                    <TextCard text={post.text ?? ""} />
                ) : (
                    <MediaFrame
                        aspectRatio={post.aspectRatio}
                        isStage={post.type === "video"}
                    >
                        <PostMedia
                            post={post}
                            isPlaying={isFocused && !isMotionReduced}
                            hasControls
                        />
                    </MediaFrame>
                )}
                {words}
            </>
        )
    }

    return (
        <View ref={view} collapsable={false} role="article" style={styles.post}>
            <PostByline post={post} onDeleted={goBack} />
            {renderContent()}
        </View>
    )
}

const styles = StyleSheet.create({
    post: { flexGrow: 1, flexShrink: 1, gap: SPACE.ms },
    pdfCaption: { flexGrow: 0, maxHeight: 120 },
})
