import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { TextField, type TextFieldProps } from "../../common/TextField"

export function EmailField(props: Omit<TextFieldProps, "label">): ReactElement {
    const { t } = useTranslation("auth")
    return (
        <TextField
            label={t("email")}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            {...props}
        />
    )
}
