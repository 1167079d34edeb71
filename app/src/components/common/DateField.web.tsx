import type { CSSProperties, ReactElement } from "react"
import { View } from "react-native"
import { RADIUS, SPACE, TYPE } from "../../config/theme/tokens"
import { useTheme } from "../../hooks/useTheme"
import type { DateFieldProps } from "./DateFieldProps"
import { FieldFrame } from "./FieldFrame"
import { useFieldStyles } from "./fieldStyles"

export function DateField({
    value,
    onChange,
    min,
    max = "2199-12-31",
    isDisabled,
    focusRef,
    ...frame
}: DateFieldProps): ReactElement {
    const { colors } = useTheme()
    const styles = useFieldStyles()
    const look: CSSProperties = {
        flex: 1,
        minWidth: 0,
        alignSelf: "stretch",
        padding: `${SPACE.sm}px ${SPACE.md}px`,
        border: 0,
        borderRadius: RADIUS.md,
        background: "none",
        color: value ? colors.text : colors.muted,
        outlineColor: colors.accent,
        fontFamily: TYPE.body.fontFamily,
        fontSize: TYPE.body.fontSize,
    }
    return (
        <FieldFrame {...frame}>
            <View
                style={[
                    styles.box,
                    !!frame.error && styles.invalid,
                    isDisabled && styles.disabled,
                ]}
            >
                <input
                    ref={focusRef}
                    type="date"
                    aria-label={frame.label}
                    aria-invalid={!!frame.error}
                    value={value}
                    min={min}
                    max={max}
                    disabled={isDisabled}
                    onChange={(event) => onChange(event.target.value)}
                    style={look}
                />
            </View>
        </FieldFrame>
    )
}
