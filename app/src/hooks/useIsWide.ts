import { useWindowDimensions } from "react-native"

const TWO_PANE_WIDTH = 900

/** True where there is room for two panes. */
export function useIsWide(): boolean {
    return useWindowDimensions().width >= TWO_PANE_WIDTH
}
