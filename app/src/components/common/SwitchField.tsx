import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { SIZE, SPACE } from "../../config/theme/tokens"
import { useFieldNote } from "../../hooks/useFieldNote"
import { useIsCramped } from "../../hooks/useTextRoom"
import { AppText } from "./AppText"
import { FieldFrame, type FieldProps } from "./FieldFrame"
import { Stack } from "./Stack"
import { SwitchTrack } from "./SwitchTrack"
import { Touchable } from "./Touchable"

export function SwitchField({
    label,
    value,
    onChange,
    error,
    hint,
    isDisabled,
}: FieldProps<boolean>): ReactElement {
    const { noteId, described } = useFieldNote(hint)
    const isCramped = useIsCramped()
    return (
        <FieldFrame
            noteId={isCramped ? noteId : undefined}
            error={error}
            hint={isCramped ? hint : undefined}
        >
            <Touchable
                role="switch"
                aria-checked={value}
                aria-label={label}
                {...described}
                onPress={() => onChange(!value)}
                isDisabled={isDisabled}
                style={styles.row}
            >
                <Stack grow gap="none">
                    <AppText weight="medium">{label}</AppText>
                    {!!hint && !isCramped && (
                        <AppText id={noteId} variant="small" color="muted">
                            {hint}
                        </AppText>
                    )}
                </Stack>
                <SwitchTrack isOn={value} />
            </Touchable>
        </FieldFrame>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.md,
        minHeight: SIZE.touch,
    },
})
