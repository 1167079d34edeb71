import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { SIZE, SPACE } from "../../config/theme/tokens"
import { AppText } from "./AppText"
import { FieldFrame, type FieldProps } from "./FieldFrame"
import { Icon } from "./Icon"
import { Touchable } from "./Touchable"

export function Checkbox({
    label,
    value,
    onChange,
    error,
    hint,
    isDisabled,
    focusRef,
}: FieldProps<boolean>): ReactElement {
    const idleColor = error ? "danger" : "muted"
    return (
        <FieldFrame error={error} hint={hint}>
            <Touchable
                ref={focusRef}
                role="checkbox"
                aria-checked={value}
                aria-label={label}
                onPress={() => onChange(!value)}
                isDisabled={isDisabled}
                style={styles.row}
            >
                <Icon
                    name={value ? "checkbox-marked" : "checkbox-blank-outline"}
                    size={26}
                    color={value ? "accent" : idleColor}
                />
                <AppText>{label}</AppText>
            </Touchable>
        </FieldFrame>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.ms,
        minHeight: SIZE.touch,
    },
})
