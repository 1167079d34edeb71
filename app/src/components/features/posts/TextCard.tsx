import type { ReactElement } from "react"
import { View } from "react-native"
import { RADIUS, SPACE, TYPE } from "../../../config/theme/tokens"
import { createStyles } from "../../../hooks/useTheme"
import { AppText } from "../../common/AppText"

const SHORT_LENGTH = 160

interface TextCardProps {
    text: string
    /** In lists, where a card made of line breaks must not fill the screen. */
    mostLines?: number
}

export function TextCard({ text, mostLines }: TextCardProps): ReactElement {
    const styles = useStyles()
    const isShort = text.length <= SHORT_LENGTH
    return (
        <View style={styles.card}>
            <AppText
                weight={isShort ? "semibold" : "medium"}
                align={isShort ? "center" : "left"}
                numberOfLines={mostLines}
                style={isShort && styles.short}
            >
                {text}
            </AppText>
        </View>
    )
}

const useStyles = createStyles(({ washes }) => ({
    card: {
        justifyContent: "center",
        minHeight: 160,
        padding: SPACE.lg,
        borderRadius: RADIUS.md,
        backgroundColor: washes.accent,
    },
    short: {
        fontSize: TYPE.body.fontSize * 1.25,
        lineHeight: TYPE.body.lineHeight * 1.25,
    },
}))
