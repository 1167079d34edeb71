import type { ReactElement } from "react"
import { View } from "react-native"
import { createStyles } from "../../hooks/useTheme"

/** The teal line down the left of a chosen row or tile. */
export function SelectedEdge(): ReactElement {
    return <View style={useStyles().edge} />
}

const useStyles = createStyles(({ colors }) => ({
    edge: {
        position: "absolute",
        top: 0,
        bottom: 0,
        left: 0,
        width: 4,
        backgroundColor: colors.accent,
    },
}))
