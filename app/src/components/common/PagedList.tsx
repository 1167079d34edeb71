import type { FlashListProps, FlashListRef } from "@shopify/flash-list"
import type { ReactElement, Ref } from "react"
import { Platform, RefreshControl, StyleSheet, View } from "react-native"
import { SPACE } from "../../config/theme/tokens"
import { useIsOnline } from "../../hooks/useIsOnline"
import type { PagedQuery } from "../../hooks/usePagedQuery"
import { usePress } from "../../hooks/usePress"
import { useTheme } from "../../hooks/useTheme"
import { ErrorState } from "./ErrorState"
import { LongList } from "./LongList"
import { SCROLL_PROPS } from "./scrollProps"
import { Spinner } from "./Spinner"
import { WaitingVeil } from "./WaitingVeil"

interface PagedListProps<Item, Response> extends Pick<
    FlashListProps<Item>,
    "contentContainerStyle" | "getItemType"
> {
    query: PagedQuery<Item, Response>
    keyOf: (item: Item, index: number) => string
    renderItem: (item: Item, index: number) => ReactElement | null
    /** Scrolls with the rows. */
    header?: ReactElement
    empty: ReactElement
    /** In place of the error and Retry, when trying again cannot help. */
    refusal?: ReactElement | false
    /** Without side margins. */
    isFlush?: boolean
    listRef?: Ref<FlashListRef<Item>>
}

/** Goes in a `Screen` with `isFixed` and `isFlush`. Rows are recycled, so they keep no state of their own. */
export function PagedList<Item, Response>({
    query,
    keyOf,
    renderItem,
    header,
    empty,
    refusal,
    isFlush,
    listRef,
    contentContainerStyle,
    ...rest
}: PagedListProps<Item, Response>): ReactElement {
    const { colors } = useTheme()
    const isOnline = useIsOnline()
    const refresh = usePress(() => query.refetch())
    const hasItems = query.items.length > 0
    const isStale = hasItems && isOnline && query.isRefetchError

    function loadMore(): void {
        if (
            query.hasNextPage &&
            !query.isFetchNextPageError &&
            !query.isPlaceholderData
        ) {
            void query
                .fetchNextPage({ cancelRefetch: false })
                .then((result) => {
                    // A refresh under way answers in place of the page that was asked for.
                    if (
                        query.isRefetching &&
                        result.hasNextPage &&
                        !result.isError
                    )
                        void result.fetchNextPage({ cancelRefetch: false })
                })
        }
    }

    function renderEmpty(): ReactElement {
        if (query.error)
            return (
                refusal || (
                    <ErrorState error={query.error} onRetry={query.refetch} />
                )
            )
        return query.isPending ? <Spinner /> : empty
    }

    return (
        <View style={styles.frame}>
            <LongList
                {...SCROLL_PROPS}
                ref={listRef}
                data={query.items}
                keyExtractor={keyOf}
                renderItem={({ item, index }) => renderItem(item, index)}
                onEndReached={loadMore}
                onEndReachedThreshold={1}
                keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
                contentContainerStyle={StyleSheet.flatten([
                    styles.content,
                    !isFlush && styles.inset,
                    contentContainerStyle,
                ])}
                refreshControl={
                    Platform.OS === "web" ? undefined : (
                        <RefreshControl
                            refreshing={refresh.isBusy}
                            onRefresh={refresh.press}
                            tintColor={colors.accent}
                            colors={[colors.fill]}
                        />
                    )
                }
                ListHeaderComponent={
                    <>
                        {header}
                        {isStale && (
                            <ErrorState
                                isInline
                                error={query.error}
                                onRetry={query.refetch}
                            />
                        )}
                    </>
                }
                ListEmptyComponent={renderEmpty()}
                ListFooterComponent={
                    <View style={styles.footer}>
                        {query.isFetchingNextPage && <Spinner isInline />}
                        {query.isFetchNextPageError && (
                            <ErrorState
                                isInline
                                error={query.error}
                                onRetry={() => query.fetchNextPage()}
                            />
                        )}
                    </View>
                }
                {...rest}
            />
            {query.isPlaceholderData && <WaitingVeil />}
        </View>
    )
}

const styles = StyleSheet.create({
    frame: { flex: 1 },
    content: { paddingBottom: SPACE.sm },
    inset: { paddingHorizontal: SPACE.side },
    footer: { paddingVertical: SPACE.md },
})
