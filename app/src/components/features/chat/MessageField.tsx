import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import {
    Platform,
    StyleSheet,
    TextInput,
    type TextInputKeyPressEvent,
    View,
} from "react-native"
import { SIZE } from "../../../config/theme/tokens"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { useTheme } from "../../../hooks/useTheme"
import { useFieldStyles } from "../../common/fieldStyles"

interface MessageFieldProps {
    value: string
    onChange: (text: string) => void
    onSubmit: () => void
}

// Phones grow a multiline field by themselves.
const GROWS = Platform.select<object>({ web: { fieldSizing: "content" } })

export function MessageField({
    value,
    onChange,
    onSubmit,
}: MessageFieldProps): ReactElement {
    const { t } = useTranslation("chat")
    const { colors, isDark } = useTheme()
    const field = useFieldStyles()
    const isCramped = useIsCramped()
    const [isFocused, setIsFocused] = useState(false)

    /** In a browser Enter sends, and Shift+Enter breaks the line. */
    function onKeyPress(event: TextInputKeyPressEvent): void {
        const { key, shiftKey, isComposing } =
            event.nativeEvent as KeyboardEvent
        if (key !== "Enter" || shiftKey || isComposing) return
        event.preventDefault()
        onSubmit()
    }

    return (
        <View style={[field.box, styles.pill, isFocused && field.focused]}>
            <TextInput
                multiline
                aria-label={t("composer.label")}
                placeholder={t(
                    isCramped ? "composer.label" : "composer.placeholder",
                )}
                placeholderTextColor={colors.muted}
                keyboardAppearance={isDark ? "dark" : "light"}
                maxFontSizeMultiplier={2}
                value={value}
                onChangeText={onChange}
                onKeyPress={Platform.OS === "web" ? onKeyPress : undefined}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[field.input, styles.input, GROWS]}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    pill: { flex: 1, minHeight: SIZE.touch, borderRadius: SIZE.touch / 2 },
    input: { maxHeight: 132, paddingTop: 11, paddingBottom: 11 },
})
