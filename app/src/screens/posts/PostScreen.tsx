import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { PostDetail } from "../../components/features/posts/PostDetail"
import { usePost } from "../../hooks/posts/usePost"
import { useParams } from "../../navigation/navigate"

export function PostScreen(): ReactElement {
    const { t } = useTranslation("posts")
    const query = usePost(useParams<"Post">().postId)
    return (
        <Screen title={t("post")} isFixed={query.data?.type === "pdf"}>
            <QueryState query={query}>
                {(post) => <PostDetail post={post} />}
            </QueryState>
        </Screen>
    )
}
