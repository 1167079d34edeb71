import { tidyParagraph } from "@avalado/contract/core/text"
import { type ReactElement, type ReactNode, type Ref, useState } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, type TextInputProps, View } from "react-native"
import { useFieldNote } from "../../hooks/useFieldNote"
import { useTheme } from "../../hooks/useTheme"
import { FieldFrame, type FieldProps } from "./FieldFrame"
import { useFieldStyles } from "./fieldStyles"
import { IconButton } from "./IconButton"

export interface TextFieldProps
    extends
        Omit<FieldProps<string>, "value" | "focusRef">,
        Omit<TextInputProps, "value" | "onChange" | "onChangeText"> {
    value: string | null | undefined
    focusRef?: Ref<TextInput>
    /** Shows a counter. Longer text is refused by the form, never cut. */
    limit?: number
    isPassword?: boolean
    trailing?: ReactNode
}

export function TextField({
    label,
    value,
    onChange,
    error,
    hint,
    isOptional,
    isDisabled,
    focusRef,
    limit,
    isPassword,
    trailing,
    style,
    onFocus,
    onBlur,
    ...rest
}: TextFieldProps): ReactElement {
    const { t } = useTranslation()
    const { colors, isDark } = useTheme()
    const styles = useFieldStyles()
    const [isFocused, setIsFocused] = useState(false)
    const [isRevealed, setIsRevealed] = useState(false)
    const { noteId, described } = useFieldNote(error || hint)
    const text = value ?? ""
    return (
        <FieldFrame
            label={label}
            error={error}
            hint={hint}
            noteId={noteId}
            isOptional={isOptional}
            counter={
                limit
                    ? `${[...tidyParagraph(text)].length}/${limit}`
                    : undefined
            }
        >
            <View
                style={[
                    styles.box,
                    isFocused && styles.focused,
                    !!error && styles.invalid,
                    isDisabled && styles.disabled,
                ]}
            >
                <TextInput
                    ref={focusRef}
                    aria-label={label}
                    aria-invalid={!!error}
                    {...described}
                    value={text}
                    onChangeText={onChange}
                    readOnly={isDisabled}
                    placeholderTextColor={colors.muted}
                    keyboardAppearance={isDark ? "dark" : "light"}
                    maxFontSizeMultiplier={2}
                    {...(isPassword && {
                        secureTextEntry: !isRevealed,
                        autoCapitalize: "none",
                        autoCorrect: false,
                    })}
                    onFocus={(event) => {
                        setIsFocused(true)
                        onFocus?.(event)
                    }}
                    onBlur={(event) => {
                        setIsFocused(false)
                        onBlur?.(event)
                    }}
                    style={[
                        styles.input,
                        rest.multiline && styles.multiline,
                        style,
                    ]}
                    {...rest}
                />
                {isPassword && (
                    <IconButton
                        icon={isRevealed ? "eye-off-outline" : "eye-outline"}
                        label={t(isRevealed ? "hidePassword" : "showPassword")}
                        color="muted"
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                )}
                {trailing}
            </View>
        </FieldFrame>
    )
}
