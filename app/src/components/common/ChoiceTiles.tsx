import type { ReactElement } from "react"
import { View } from "react-native"
import { RADIUS, SPACE } from "../../config/theme/tokens"
import { useTextRoom } from "../../hooks/useTextRoom"
import { createStyles } from "../../hooks/useTheme"
import { AppText } from "./AppText"
import { FieldFrame, type FieldProps } from "./FieldFrame"
import { Icon } from "./Icon"
import type { Option } from "./Option"
import { SelectedEdge } from "./SelectedEdge"
import { Stack } from "./Stack"
import { Touchable } from "./Touchable"

// Below this width, in units of the text size, two tiles would break words.
const TWO_COLUMN_WIDTH = 350

interface ChoiceTilesProps<Value> extends Omit<FieldProps<Value>, "value"> {
    value: Value | "" | null | undefined
    options: readonly Option<Value>[]
    columns?: 1 | 2
    isLabelHidden?: boolean
}

export function ChoiceTiles<Value extends string | number | boolean>({
    value,
    onChange,
    options,
    columns = 2,
    isLabelHidden,
    isDisabled,
    label,
    ...frame
}: ChoiceTilesProps<Value>): ReactElement {
    const styles = useStyles()
    const isPaired = useTextRoom() >= TWO_COLUMN_WIDTH && columns === 2
    return (
        <FieldFrame {...frame} label={isLabelHidden ? undefined : label}>
            <View role="radiogroup" aria-label={label} style={styles.grid}>
                {options.map((option) => (
                    <View
                        key={String(option.value)}
                        style={[styles.cell, isPaired && styles.half]}
                    >
                        <Touchable
                            role="radio"
                            aria-checked={option.value === value}
                            onPress={() => onChange(option.value)}
                            isDisabled={isDisabled}
                            style={[
                                styles.tile,
                                option.value === value && styles.chosen,
                            ]}
                        >
                            {option.value === value && <SelectedEdge />}
                            {option.icon && (
                                <Icon
                                    name={option.icon}
                                    size={isPaired ? 26 : 32}
                                />
                            )}
                            <Stack grow gap="none">
                                <AppText
                                    variant={isPaired ? "label" : "strong"}
                                >
                                    {option.label}
                                </AppText>
                                {!!option.description && (
                                    <AppText
                                        variant={isPaired ? "caption" : "small"}
                                        weight="regular"
                                        color="muted"
                                    >
                                        {option.description}
                                    </AppText>
                                )}
                            </Stack>
                        </Touchable>
                    </View>
                ))}
            </View>
        </FieldFrame>
    )
}

const useStyles = createStyles(({ colors }) => ({
    grid: {
        flexDirection: "row",
        flexWrap: "wrap",
        marginHorizontal: -6,
        marginVertical: -2,
    },
    cell: { width: "100%", padding: 6 },
    half: { width: "50%" },
    tile: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.ms,
        minHeight: 64,
        padding: SPACE.ms,
        paddingLeft: 14,
        borderRadius: RADIUS.md,
        borderWidth: 1.5,
        borderColor: colors.outline,
        overflow: "hidden",
    },
    chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
}))
