import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { PagedList } from "../../components/common/PagedList"
import { Screen } from "../../components/common/Screen"
import { PostCard } from "../../components/features/posts/PostCard"
import { useAuthorPosts } from "../../hooks/posts/useAuthorPosts"
import { useParams } from "../../navigation/navigate"

export function AuthorPostsScreen(): ReactElement {
    const { t } = useTranslation("posts")
    const query = useAuthorPosts(useParams<"AuthorPosts">().userId)
    return (
        <Screen title={t("posts")} isFixed isFlush>
            <PagedList
                query={query}
                keyOf={({ id }) => id}
                getItemType={({ type }) => type}
                renderItem={(post) => <PostCard post={post} />}
                empty={
                    <EmptyState
                        icon="newspaper-variant-outline"
                        message={t("none")}
                    />
                }
            />
        </Screen>
    )
}
