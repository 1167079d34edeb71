import { thumbnailOf } from "@avalado/contract/media/urls"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { RADIUS, SPACE } from "../../../config/theme/tokens"
import { createStyles } from "../../../hooks/useTheme"
import { goTo } from "../../../navigation/navigate"
import type { StoryGroup } from "../../../utils/storyGroups"
import { AppText } from "../../common/AppText"
import { Avatar } from "../../common/Avatar"
import { Touchable } from "../../common/Touchable"

export function StoryBubble({
    author,
    isOwn,
    hasUnseen,
}: StoryGroup): ReactElement {
    const { t } = useTranslation("posts")
    const styles = useStyles()
    const { userId, displayName: name, photoUrl } = author
    const firstName = name.split(" ").find((word) => !word.endsWith("."))
    return (
        <Touchable
            aria-label={t(hasUnseen ? "stories.unseen" : "stories.seen", {
                name,
            })}
            onPress={() => goTo("Stories", { authorId: userId })}
            style={styles.bubble}
        >
            <View style={[styles.ring, hasUnseen && styles.unseen]}>
                <Avatar
                    name={name}
                    path={photoUrl && thumbnailOf(photoUrl)}
                    size={56}
                />
            </View>
            <AppText
                variant="caption"
                weight={hasUnseen ? "semibold" : "regular"}
                numberOfLines={1}
            >
                {isOwn ? t("stories.own") : (firstName ?? name)}
            </AppText>
        </Touchable>
    )
}

const useStyles = createStyles(({ colors }) => ({
    bubble: {
        alignItems: "center",
        gap: SPACE.xs,
        minWidth: 68,
        maxWidth: 110,
    },
    ring: {
        width: 68,
        height: 68,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.hairline,
    },
    unseen: { borderWidth: 3, borderColor: colors.accent },
}))
