import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { useAnnouncement } from "../../hooks/useAnnouncement"
import { AppText } from "./AppText"
import { Row } from "./Row"
import { Stack } from "./Stack"

export interface FieldProps<Value> {
    label: string
    value: Value
    onChange: (value: Value) => void
    error?: string
    hint?: string
    isOptional?: boolean
    isDisabled?: boolean
    /** Lets a form move to the first field that is wrong. */
    focusRef?: (input: { focus(): void } | null) => void
}

interface FieldFrameProps extends Partial<
    Pick<FieldProps<never>, "label" | "error" | "hint" | "isOptional">
> {
    counter?: string
    noteId?: string
    children: ReactNode
}

/** The label above a field, and its hint or error beneath. */
export function FieldFrame({
    label,
    error,
    hint,
    isOptional,
    counter,
    noteId,
    children,
}: FieldFrameProps): ReactElement {
    const { t } = useTranslation()
    useAnnouncement(error)
    const note = error || hint
    return (
        <Stack gap="xs">
            {!!label && (
                <AppText variant="label">
                    {label}
                    {isOptional && (
                        <AppText
                            variant="small"
                            color="muted"
                        >{` (${t("optional")})`}</AppText>
                    )}
                </AppText>
            )}
            {children}
            {!!(note || counter) && (
                <Row align="flex-start">
                    <Stack grow>
                        {!!note && (
                            <AppText
                                key={note}
                                id={noteId}
                                variant="small"
                                color={error ? "danger" : "muted"}
                                role={error ? "alert" : undefined}
                            >
                                {note}
                            </AppText>
                        )}
                    </Stack>
                    {!!counter && (
                        <AppText variant="caption" color="muted">
                            {counter}
                        </AppText>
                    )}
                </Row>
            )}
        </Stack>
    )
}
