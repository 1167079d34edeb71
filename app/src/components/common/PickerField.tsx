import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "./AppText"
import { FieldFrame, type FieldProps } from "./FieldFrame"
import { useFieldStyles } from "./fieldStyles"
import { Icon, type IconName } from "./Icon"
import { Stack } from "./Stack"
import { Touchable } from "./Touchable"

interface PickerFieldProps extends Omit<
    FieldProps<never>,
    "value" | "onChange"
> {
    /** The choice in words, if there is one. */
    text: string | undefined
    placeholder?: string
    icon?: IconName
    onPress: () => void
}

/** Looks like a field, and opens a picker of the caller's. */
export function PickerField({
    text,
    placeholder,
    icon = "chevron-down",
    onPress,
    isDisabled,
    focusRef,
    ...frame
}: PickerFieldProps): ReactElement {
    const { t } = useTranslation()
    const styles = useFieldStyles()
    return (
        <FieldFrame {...frame}>
            <Touchable
                ref={focusRef}
                aria-label={text ? `${frame.label}: ${text}` : frame.label}
                onPress={onPress}
                isDisabled={isDisabled}
                style={[
                    styles.box,
                    styles.padded,
                    !!frame.error && styles.invalid,
                ]}
            >
                <Stack grow>
                    <AppText color={text ? "text" : "muted"}>
                        {text || (placeholder ?? t("choose"))}
                    </AppText>
                </Stack>
                <Icon name={icon} color="muted" />
            </Touchable>
        </FieldFrame>
    )
}
