import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { StoryViewer } from "../../components/features/stories/StoryViewer"
import { useStories } from "../../hooks/posts/useStories"
import { useParams } from "../../navigation/navigate"

export function StoriesScreen(): ReactElement {
    const title = useTranslation("posts").t("stories.title")
    const navigation = useNavigation()
    const { authorId } = useParams<"Stories">()
    const { query, groups } = useStories()

    // The system's swipe back would take the swipe to the previous story.
    useEffect(
        () => navigation.setOptions({ title, gestureEnabled: false }),
        [navigation, title],
    )

    if (query.data) return <StoryViewer groups={groups} authorId={authorId} />
    return (
        <Screen title={title}>
            <QueryState query={query}>{() => null}</QueryState>
        </Screen>
    )
}
