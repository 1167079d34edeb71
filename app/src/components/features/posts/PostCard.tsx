import type { Post } from "@avalado/contract/posts/schemas"
import type { ReactElement } from "react"
import { View } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { useImpression } from "../../../hooks/posts/useImpression"
import { createStyles } from "../../../hooks/useTheme"
import { goTo } from "../../../navigation/navigate"
import { AppText } from "../../common/AppText"
import { Touchable } from "../../common/Touchable"
import { PostByline } from "./PostByline"
import { PostPreview } from "./PostPreview"

export function PostCard({ post }: { post: Post }): ReactElement {
    const styles = useStyles()
    return (
        <View ref={useImpression(post)} role="article" style={styles.post}>
            <PostByline post={post} />
            <Touchable
                onPress={() => goTo("Post", { postId: post.id })}
                style={styles.body}
            >
                <PostPreview post={post} />
                {!!post.caption && (
                    <AppText numberOfLines={4}>{post.caption}</AppText>
                )}
            </Touchable>
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    post: {
        gap: SPACE.ms,
        paddingVertical: SPACE.md,
        borderBottomWidth: 1,
        borderColor: colors.hairline,
    },
    body: { gap: SPACE.ms },
}))
