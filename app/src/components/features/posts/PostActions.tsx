import { postApi } from "@avalado/contract/posts/endpoints"
import type { Post } from "@avalado/contract/posts/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ColorName } from "../../../config/theme/palettes"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { useUser } from "../../../hooks/useUser"
import { isOutOfReach } from "../../../services/api/ApiError"
import { callApi } from "../../../services/api/client"
import { invalidate } from "../../../services/api/queryClient"
import { askToConfirm, showToast } from "../../../store/overlayStore"
import { IconButton } from "../../common/IconButton"
import { ContentActions } from "../safety/ContentActions"

interface PostActionsProps {
    post: Post
    color: ColorName
    onDeleted?: () => void
}

/** Delete on one's own post; Report and Block on another's. */
export function PostActions({
    post,
    color,
    onDeleted,
}: PostActionsProps): ReactElement | null {
    const { t } = useTranslation(["posts", "common"])
    const isOwn = useUser().id === post.authorId
    const isOnline = useIsOnline()
    const label = t(`delete.${post.surface}`)

    async function deletePost(): Promise<void> {
        const isSure = await askToConfirm({
            title: label,
            message: t("delete.warning"),
            confirmLabel: t("common:delete"),
            isDestructive: true,
        })
        if (!isSure) return
        await callApi(postApi.delete, { params: { id: post.id } }).catch(
            (error: unknown) => {
                // Already gone, as after a lost reply.
                if (!isOutOfReach(error)) throw error
            },
        )
        showToast(t("delete.done"))
        onDeleted?.()
        await invalidate(postApi.feed, postApi.stories, postApi.byAuthor)
    }

    if (isOwn)
        return (
            <IconButton
                icon="trash-can-outline"
                label={label}
                color={color}
                isDisabled={!isOnline}
                onPress={deletePost}
            />
        )
    if (post.removed) return null
    return (
        <ContentActions
            targetType="post"
            targetId={post.id}
            authorId={post.authorId}
            authorName={post.author.displayName}
            color={color}
        />
    )
}
