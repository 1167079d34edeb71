import { type ReactElement, type Ref, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, TextInput, type TextInputProps, View } from "react-native"
import { RADIUS, SIZE, SPACE } from "../../config/theme/tokens"
import { useIsWide } from "../../hooks/useIsWide"
import { createStyles, useTheme } from "../../hooks/useTheme"
import { useFieldStyles } from "./fieldStyles"
import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { Touchable } from "./Touchable"

interface SearchPillProps extends Omit<TextInputProps, "onChange" | "style"> {
    /** Also the placeholder, unless one is given. */
    label: string
    value: string
    onChange: (text: string) => void
    onSubmit?: () => void
    focusRef?: Ref<TextInput>
}

export function SearchPill({
    label,
    value,
    onChange,
    onSubmit,
    focusRef,
    onFocus,
    onBlur,
    ...rest
}: SearchPillProps): ReactElement {
    const { t } = useTranslation()
    const { colors, isDark } = useTheme()
    const field = useFieldStyles()
    const styles = useStyles()
    const isWide = useIsWide()
    const [isFocused, setIsFocused] = useState(false)

    function submit(): void {
        // At a desk no keyboard covers the results, and the focus stays in the box.
        if (!isWide) Keyboard.dismiss()
        onSubmit?.()
    }

    return (
        <View style={[field.box, styles.pill, isFocused && field.focused]}>
            <TextInput
                ref={focusRef}
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.muted}
                keyboardAppearance={isDark ? "dark" : "light"}
                value={value}
                onChangeText={onChange}
                onSubmitEditing={submit}
                blurOnSubmit={false}
                enterKeyHint="search"
                autoCapitalize="none"
                autoCorrect={false}
                autoComplete="off"
                maxFontSizeMultiplier={2}
                onFocus={(event) => {
                    setIsFocused(true)
                    onFocus?.(event)
                }}
                onBlur={(event) => {
                    setIsFocused(false)
                    onBlur?.(event)
                }}
                style={[field.input, styles.input]}
                {...rest}
            />
            {value !== "" && (
                <IconButton
                    icon="close"
                    label={t("clearText")}
                    color="muted"
                    onPress={() => onChange("")}
                />
            )}
            <Touchable
                aria-label={t("search")}
                onPress={submit}
                style={styles.target}
            >
                <View style={styles.disc}>
                    <Icon name="magnify" size={22} color="onFill" />
                </View>
            </Touchable>
        </View>
    )
}

const useStyles = createStyles(({ colors }) => ({
    pill: { borderRadius: RADIUS.pill, paddingRight: 2 },
    input: { paddingRight: SPACE.xs },
    target: { width: SIZE.touch, height: SIZE.touch, padding: 4 },
    disc: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
        backgroundColor: colors.fill,
    },
}))
