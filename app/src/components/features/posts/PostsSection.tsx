import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useAuthorPosts } from "../../../hooks/posts/useAuthorPosts"
import { goTo } from "../../../navigation/navigate"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { QueryState } from "../../common/QueryState"
import { Section } from "../../common/Section"
import type { ProfileSlotProps } from "../profiles/ProfileSlotProps"
import { PostRow } from "./PostRow"
import { WritePrompt } from "./WritePrompt"

const SHOWN = 3

export function PostsSection({
    profile: { userId },
    isOwn,
}: ProfileSlotProps): ReactElement {
    const { t } = useTranslation("posts")
    const query = useAuthorPosts(userId)
    const { items } = query

    const renderEmpty = (): ReactElement =>
        isOwn ? (
            <WritePrompt message={t("none")} />
        ) : (
            <AppText color="muted">{t("none")}</AppText>
        )

    return (
        <Section
            title={t("posts")}
            action={
                items.length > SHOWN && (
                    <Button
                        variant="link"
                        label={t("seeAll")}
                        onPress={() => goTo("AuthorPosts", { userId })}
                    />
                )
            }
        >
            <QueryState query={query} isInline>
                {() =>
                    items.length > 0 ? (
                        <View>
                            {items.slice(0, SHOWN).map((post) => (
                                <PostRow key={post.id} post={post} />
                            ))}
                        </View>
                    ) : (
                        renderEmpty()
                    )
                }
            </QueryState>
        </Section>
    )
}
