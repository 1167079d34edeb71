import { Platform, type ScrollViewProps } from "react-native"

export const SCROLL_PROPS: Pick<
    ScrollViewProps,
    "keyboardShouldPersistTaps" | "tabIndex"
> = {
    keyboardShouldPersistTaps: "handled",
    // In a browser, the keyboard can scroll only what can take the focus.
    ...Platform.select({ web: { tabIndex: 0 } }),
}
