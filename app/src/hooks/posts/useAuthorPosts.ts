import type { Page } from "@avalado/contract/core/paging"
import { postApi } from "@avalado/contract/posts/endpoints"
import type { Post } from "@avalado/contract/posts/schemas"
import { type PagedQuery, usePagedQuery } from "../usePagedQuery"

export function useAuthorPosts(id: string): PagedQuery<Post, Page<Post>> {
    return usePagedQuery(
        postApi.byAuthor,
        { params: { id }, query: {} },
        { persist: true },
    )
}
