import { type ReactElement, useState } from "react"
import { FlatList, type FlatListProps, type ViewStyle } from "react-native"

/** In screens. A list at its top draws little, since a search replaces it at every key. */
const DRAWN = { atTop: 1.2, scrolled: 7 }

// The rows keep to the screen's centred column, and the wheel also works beside it.
const ACROSS_THE_WINDOW = {
    marginHorizontal: "calc(50% - 50vw)",
    paddingHorizontal: "calc(50vw - 50%)",
} as unknown as ViewStyle

/** FlashList reorders recycled rows only on screen, so Tab and screen readers would jump about. */
export function LongList<Item>(props: FlatListProps<Item>): ReactElement {
    const [isAtTop, setIsAtTop] = useState(true)
    return (
        <FlatList
            style={ACROSS_THE_WINDOW}
            initialNumToRender={5}
            windowSize={isAtTop ? DRAWN.atTop : DRAWN.scrolled}
            onScroll={({ nativeEvent }) =>
                setIsAtTop(nativeEvent.contentOffset.y <= 0)
            }
            {...props}
        />
    )
}
