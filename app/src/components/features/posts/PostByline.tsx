import { thumbnailOf } from "@avalado/contract/media/urls"
import type { Post } from "@avalado/contract/posts/schemas"
import { professionLabel } from "@avalado/contract/profiles/professions"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SIZE, SPACE } from "../../../config/theme/tokens"
import { useFormat } from "../../../hooks/useFormat"
import { useLanguage } from "../../../hooks/useLanguage"
import { goTo } from "../../../navigation/navigate"
import { AppText } from "../../common/AppText"
import { Avatar } from "../../common/Avatar"
import { Icon } from "../../common/Icon"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { Touchable } from "../../common/Touchable"
import { PostActions } from "./PostActions"

interface PostBylineProps {
    post: Post
    /** Over the story viewer's black ground. */
    isOnStage?: boolean
    onDeleted?: () => void
    /** Further buttons. */
    children?: ReactNode
}

export function PostByline({
    post,
    isOnStage,
    onDeleted,
    children,
}: PostBylineProps): ReactElement {
    const { t } = useTranslation("posts")
    const format = useFormat()
    const { userId, displayName, photoUrl, profession, verifiedState } =
        post.author
    const field = professionLabel(profession ?? "", useLanguage())
    const ink = isOnStage ? "onFill" : undefined
    return (
        <Row gap="none" style={styles.line}>
            <Touchable
                onPress={() => goTo("Profile", { userId })}
                style={styles.author}
            >
                <Avatar
                    name={displayName}
                    path={photoUrl && thumbnailOf(photoUrl)}
                    size={40}
                />
                <Stack grow gap="none">
                    <Row gap="xs">
                        <AppText
                            variant="strong"
                            color={ink}
                            numberOfLines={isOnStage ? 1 : 2}
                        >
                            {displayName}
                        </AppText>
                        {verifiedState === "verified" && (
                            <Icon
                                name="check-decagram"
                                size={16}
                                color={ink ?? "accent"}
                                label={t("verified")}
                            />
                        )}
                    </Row>
                    <AppText
                        variant="small"
                        color={ink ?? "muted"}
                        numberOfLines={isOnStage ? 1 : 2}
                    >
                        {`${field} · ${format.recent(post.createdAt)}`}
                    </AppText>
                </Stack>
            </Touchable>
            <PostActions
                post={post}
                color={ink ?? "muted"}
                onDeleted={onDeleted}
            />
            {children}
        </Row>
    )
}

const styles = StyleSheet.create({
    line: { marginRight: -SPACE.ms },
    author: {
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.ms,
        minHeight: SIZE.touch,
    },
})
