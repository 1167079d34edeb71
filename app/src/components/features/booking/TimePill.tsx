import type { ReactElement } from "react"
import { RADIUS, SIZE, SPACE } from "../../../config/theme/tokens"
import { createStyles } from "../../../hooks/useTheme"
import { AppText } from "../../common/AppText"
import { Tag } from "../../common/Tag"
import { Touchable } from "../../common/Touchable"

interface TimePillProps {
    time: string
    /** Makes it a radio button. */
    isSelected?: boolean
    onPress?: () => void
}

export function TimePill({
    time,
    isSelected,
    onPress,
}: TimePillProps): ReactElement {
    const styles = useStyles()
    if (!onPress) return <Tag tone="accent" label={time} />
    return (
        <Touchable
            role={isSelected === undefined ? "button" : "radio"}
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.pill, isSelected && styles.selected]}
        >
            <AppText
                variant="label"
                weight="semibold"
                color={isSelected ? "onFill" : "accentText"}
            >
                {time}
            </AppText>
        </Touchable>
    )
}

const useStyles = createStyles(({ colors }) => ({
    pill: {
        minWidth: 81,
        minHeight: SIZE.touch,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: SPACE.ms,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: colors.accent,
    },
    selected: { borderColor: colors.fill, backgroundColor: colors.fill },
}))
