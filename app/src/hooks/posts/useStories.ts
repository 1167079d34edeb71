import { type Page, PAGE_SIZE } from "@avalado/contract/core/paging"
import { postApi } from "@avalado/contract/posts/endpoints"
import type { Story } from "@avalado/contract/posts/schemas"
import { groupStories, type StoryGroup } from "../../utils/storyGroups"
import { type PagedQuery, usePagedQuery } from "../usePagedQuery"
import { useUser } from "../useUser"

export function useStories(): {
    query: PagedQuery<Story, Page<Story>>
    groups: StoryGroup[]
} {
    const query = usePagedQuery(postApi.stories, {
        query: { limit: PAGE_SIZE.most },
    })
    return {
        query,
        groups: groupStories(query.items, useUser().id, new Date()),
    }
}
