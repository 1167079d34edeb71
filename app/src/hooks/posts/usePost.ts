import type { Page } from "@avalado/contract/core/paging"
import { postApi } from "@avalado/contract/posts/endpoints"
import type { Post } from "@avalado/contract/posts/schemas"
import type { InfiniteData } from "@tanstack/react-query"
import { isOutOfReach } from "../../services/api/ApiError"
import { queryClient } from "../../services/api/queryClient"
import { type ApiQuery, useApiQuery } from "../useApiQuery"

function findInLists(id: string): Post | undefined {
    return [postApi.feed, postApi.byAuthor]
        .flatMap(({ path }) =>
            queryClient.getQueriesData<InfiniteData<Page<Post>>>({
                queryKey: [path],
            }),
        )
        .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
        .find((post) => post.id === id)
}

/** Shows the list's copy until the server answers, and so offline too. */
export function usePost(
    id: string,
): Pick<ApiQuery<Post>, "data" | "error" | "refetch"> {
    const { data, error, refetch } = useApiQuery(postApi.read, {
        params: { id },
    })
    return {
        data: data ?? (isOutOfReach(error) ? undefined : findInLists(id)),
        error,
        refetch,
    }
}
