import type { ReactElement } from "react"
import { View } from "react-native"
import { SIZE, SPACE } from "../../config/theme/tokens"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import type { Option } from "./Option"
import { Touchable } from "./Touchable"

interface SegmentedControlProps<Value> {
    /** Read aloud, not drawn. */
    label: string
    options: readonly Option<Value>[]
    value: Value
    onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string | number>({
    label,
    options,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactElement {
    const styles = useStyles()
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isChosen = option.value === value
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isChosen}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isChosen && styles.chosen]}
                    >
                        <AppText
                            variant="label"
                            weight="semibold"
                            color={isChosen ? "onFill" : "muted"}
                            align="center"
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                )
            })}
        </View>
    )
}

const useStyles = createStyles(({ colors, washes }) => ({
    track: {
        flexDirection: "row",
        flexWrap: "wrap",
        borderRadius: SIZE.touch / 2,
        backgroundColor: washes.neutral,
    },
    segment: {
        flexGrow: 1,
        minHeight: SIZE.touch,
        justifyContent: "center",
        paddingHorizontal: SPACE.ms,
        borderRadius: SIZE.touch / 2,
    },
    chosen: { backgroundColor: colors.fill },
}))
