import { type ReactElement, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, ScrollView, StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import type { Bubble, ThreadView } from "../../../hooks/chat/useThread"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { EmptyState } from "../../common/EmptyState"
import { ErrorState } from "../../common/ErrorState"
import { SCROLL_PROPS } from "../../common/scrollProps"
import { Spinner } from "../../common/Spinner"
import { MessageRow } from "./MessageRow"

export function MessageList({ thread }: { thread: ThreadView }): ReactElement {
    const { t } = useTranslation("chat")
    const { bubbles, history, isGone } = thread
    const isOnline = useIsOnline()
    const list = useRef<FlatList<Bubble>>(null)
    const justWritten = bubbles[0]?.unsent?.clientId

    useEffect(() => {
        if (justWritten)
            list.current?.scrollToOffset({ offset: 0, animated: false })
    }, [justWritten])

    function loadOlder(): void {
        if (
            history.hasNextPage &&
            !history.isFetchingNextPage &&
            !history.error
        ) {
            void history.fetchNextPage()
        }
    }

    function renderEmpty(): ReactElement {
        if (isGone)
            return (
                <EmptyState
                    icon="eye-off-outline"
                    message={t("thread.unavailable")}
                />
            )
        if (history.isPending) return <Spinner />
        if (!history.data)
            return (
                <ErrorState error={history.error} onRetry={history.refetch} />
            )
        return (
            <EmptyState
                icon="message-text-outline"
                message={t("thread.empty")}
                detail={t("thread.emptyDetail")}
            />
        )
    }

    function renderTop(): ReactElement | null {
        if (history.isFetchingNextPage) return <Spinner isInline />
        if (!history.error || !isOnline) return null
        const retry = history.isFetchNextPageError
            ? history.fetchNextPage
            : history.refetch
        return (
            <ErrorState
                isInline
                error={history.error}
                onRetry={() => retry()}
            />
        )
    }

    if (bubbles.length === 0) {
        return (
            <ScrollView {...SCROLL_PROPS} contentContainerStyle={styles.empty}>
                {renderEmpty()}
            </ScrollView>
        )
    }
    return (
        <FlatList
            {...SCROLL_PROPS}
            ref={list}
            inverted
            role="log"
            aria-label={t("thread.messages")}
            data={bubbles}
            renderItem={({ item }) => <MessageRow bubble={item} />}
            initialNumToRender={20}
            onEndReached={loadOlder}
            ListFooterComponent={renderTop()}
            contentContainerStyle={styles.content}
        />
    )
}

const styles = StyleSheet.create({
    empty: { flexGrow: 1 },
    content: { paddingHorizontal: SPACE.side, paddingVertical: SPACE.sm },
})
