import type { ReactElement } from "react"
import { FlatList, type FlatListProps } from "react-native"

/** FlashList reorders recycled rows only on screen, so Tab and screen readers would jump about. */
export function LongList<Item>(props: FlatListProps<Item>): ReactElement {
    return <FlatList initialNumToRender={6} windowSize={3} {...props} />
}
