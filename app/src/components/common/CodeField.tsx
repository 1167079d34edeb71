import { CODE_LENGTH } from "@avalado/contract/accounts/schemas"
import { type ReactElement, useState } from "react"
import { TextInput, View } from "react-native"
import OtpCells from "react-native-otp-textinput"
import { FONTS, RADIUS, SIZE, SPACE } from "../../config/theme/tokens"
import { createStyles, useTheme } from "../../hooks/useTheme"
import { FieldFrame, type FieldProps } from "./FieldFrame"

interface CodeFieldProps extends FieldProps<string> {
    autoFocus?: boolean
    /** Runs at the last digit, and on Enter. */
    onComplete: () => void
}

/**
 * A six-digit one-time code. The library's cells keep one digit of a pasted
 * code and cannot be labelled, so one clear input over them takes the typing.
 */
export function CodeField({
    value,
    onChange,
    focusRef,
    autoFocus,
    onComplete,
    isDisabled,
    ...frame
}: CodeFieldProps): ReactElement {
    const { colors } = useTheme()
    const styles = useStyles()
    const [isFocused, setIsFocused] = useState(false)
    const next = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : -1
    const idleColor = frame.error ? colors.danger : colors.outline
    const outlines = Array.from({ length: CODE_LENGTH }, (_, place) =>
        place === next ? colors.accent : idleColor,
    )

    function enter(text: string): void {
        const digits = text.replace(/\D/g, "")
        // A whole code pasted after some digits replaces them, and so does typing on after a full one.
        const added = digits.length - value.length
        const isNew =
            added >= CODE_LENGTH || (added > 0 && value.length === CODE_LENGTH)
        const code = digits
            .slice(isNew ? value.length : 0)
            .slice(0, CODE_LENGTH)
        if (code === value) return
        onChange(code)
        if (code.length === CODE_LENGTH) onComplete()
    }

    return (
        <FieldFrame {...frame}>
            <View>
                <View aria-hidden style={styles.picture}>
                    <OtpCells
                        key={value}
                        defaultValue={value}
                        inputCount={CODE_LENGTH}
                        tintColor={outlines}
                        offTintColor={outlines}
                        containerStyle={styles.cells}
                        textInputStyle={styles.cell}
                        maxFontSizeMultiplier={1.4}
                        tabIndex={-1}
                        disabled
                    />
                </View>
                <TextInput
                    ref={focusRef}
                    aria-label={frame.label}
                    aria-invalid={!!frame.error}
                    value={value}
                    onChangeText={enter}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    onSubmitEditing={onComplete}
                    autoFocus={autoFocus}
                    readOnly={isDisabled}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    caretHidden
                    style={styles.input}
                />
            </View>
        </FieldFrame>
    )
}

const useStyles = createStyles(({ colors }) => ({
    picture: { pointerEvents: "none" },
    cells: { gap: SPACE.sm },
    cell: {
        flex: 1,
        minWidth: 0,
        height: SIZE.row,
        margin: 0,
        borderWidth: 1.5,
        borderBottomWidth: 1.5,
        borderRadius: RADIUS.md,
        backgroundColor: colors.field,
        color: colors.text,
        fontFamily: FONTS.semibold,
        fontWeight: "normal",
    },
    // iOS ignores touches on a view that is fully transparent.
    input: {
        position: "absolute",
        width: "100%",
        height: "100%",
        opacity: 0.02,
        color: colors.clear,
        fontSize: 16,
    },
}))
