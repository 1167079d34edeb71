import { type ReactElement, useState } from "react"
import { FlatList, type FlatListProps } from "react-native"

/** In screens. A list at its top draws little, since a search replaces it at every key. */
const DRAWN = { atTop: 2, scrolled: 7 }

/** FlashList reorders recycled rows only on screen, so Tab and screen readers would jump about. */
export function LongList<Item>(props: FlatListProps<Item>): ReactElement {
    const [isAtTop, setIsAtTop] = useState(true)
    return (
        <FlatList
            initialNumToRender={6}
            windowSize={isAtTop ? DRAWN.atTop : DRAWN.scrolled}
            onScroll={({ nativeEvent }) =>
                setIsAtTop(nativeEvent.contentOffset.y <= 0)
            }
            {...props}
        />
    )
}
