import { followApi, postApi } from "@avalado/contract/posts/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { Button } from "../../common/Button"
import type { ProfileSlotProps } from "../profiles/ProfileSlotProps"

export function FollowButton({ profile }: ProfileSlotProps): ReactElement {
    const { t } = useTranslation("posts")
    const isOnline = useIsOnline()
    const request = { params: { userId: profile.userId } }
    const query = useApiQuery(followApi.read, request, { persist: true })
    const isFollowing = query.data?.isFollowing
    const { run } = useApiMutation(
        isFollowing ? followApi.unfollow : followApi.follow,
        { invalidates: [followApi.read, postApi.feed, postApi.stories] },
    )
    return (
        <Button
            variant="outlined"
            isCompact
            icon={isFollowing ? "check" : "plus"}
            label={t(isFollowing ? "following" : "follow")}
            aria-label={t(isFollowing ? "unfollow" : "follow")}
            isDisabled={!isOnline || query.isPending}
            onPress={() => run(request)}
        />
    )
}
