import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, Platform } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { useStories } from "../../../hooks/posts/useStories"
import { createStyles } from "../../../hooks/useTheme"
import { StoryBubble } from "./StoryBubble"

/** A list, since the carousel hides all but its current item from screen readers. */
export function StoriesRow(): ReactElement | null {
    const { t } = useTranslation("posts")
    const styles = useStyles()
    const { query, groups } = useStories()
    if (groups.length === 0) return null
    return (
        <FlatList
            horizontal
            role="group"
            aria-label={t("stories.title")}
            data={groups}
            keyExtractor={({ author }) => author.userId}
            renderItem={({ item }) => <StoryBubble {...item} />}
            onEndReached={() =>
                query.hasNextPage &&
                query.fetchNextPage({ cancelRefetch: false })
            }
            showsHorizontalScrollIndicator={Platform.OS === "web"}
            style={styles.row}
            contentContainerStyle={styles.bubbles}
        />
    )
}

const useStyles = createStyles(({ colors }) => ({
    row: {
        marginHorizontal: -SPACE.side,
        borderBottomWidth: 1,
        borderColor: colors.hairline,
    },
    bubbles: {
        gap: SPACE.ms,
        paddingHorizontal: SPACE.side,
        paddingTop: SPACE.xs,
        paddingBottom: SPACE.ms,
    },
}))
