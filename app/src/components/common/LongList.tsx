import {
    FlashList,
    type FlashListProps,
    type FlashListRef,
} from "@shopify/flash-list"
import type { ReactElement, Ref } from "react"

// New rows at the top should come into view, not push the list down unseen.
const KEEP_AT_TOP = { disabled: true }

export function LongList<Item>(
    props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
    return <FlashList maintainVisibleContentPosition={KEEP_AT_TOP} {...props} />
}
