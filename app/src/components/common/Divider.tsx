import type { ReactElement } from "react"
import { View } from "react-native"
import { createStyles } from "../../hooks/useTheme"

export function Divider(): ReactElement {
    return <View style={useStyles().line} />
}

const useStyles = createStyles(({ colors }) => ({
    line: { height: 1, backgroundColor: colors.hairline },
}))
