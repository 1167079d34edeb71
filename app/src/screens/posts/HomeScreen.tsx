import { postApi } from "@avalado/contract/posts/endpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { PagedList } from "../../components/common/PagedList"
import { Screen } from "../../components/common/Screen"
import { Stack } from "../../components/common/Stack"
import {
    CREATE_BUTTON_ROOM,
    CreateButton,
} from "../../components/features/composer/CreateButton"
import { DraftReminder } from "../../components/features/composer/DraftReminder"
import { EmptyFeed } from "../../components/features/posts/EmptyFeed"
import { PostCard } from "../../components/features/posts/PostCard"
import { StoriesRow } from "../../components/features/stories/StoriesRow"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { useUser } from "../../hooks/useUser"
import { invalidate } from "../../services/api/queryClient"

export function HomeScreen(): ReactElement {
    const { t } = useTranslation("posts")
    const { isProfessional } = useUser()
    const feed = usePagedQuery(postApi.feed, { query: {} }, { persist: true })

    // Pulling down and Retry reload the stories too.
    function refetch(): ReturnType<typeof feed.refetch> {
        void invalidate(postApi.stories)
        return feed.refetch()
    }

    return (
        <Screen title={t("home")} offlineMessage={t("offline")} isFixed isFlush>
            <PagedList
                query={{ ...feed, refetch }}
                keyOf={({ id }) => id}
                getItemType={({ type }) => type}
                renderItem={(post) => <PostCard post={post} />}
                header={
                    <Stack gap="ms">
                        <DraftReminder />
                        <StoriesRow />
                    </Stack>
                }
                empty={<EmptyFeed />}
                contentContainerStyle={isProfessional && styles.aboveButton}
            />
            {isProfessional && <CreateButton />}
        </Screen>
    )
}

const styles = StyleSheet.create({
    aboveButton: { paddingBottom: CREATE_BUTTON_ROOM },
})
