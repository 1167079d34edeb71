import type { ReactElement } from "react"
import { Chip } from "../../common/Chip"
import type { FieldProps } from "../../common/FieldFrame"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { TextField } from "../../common/TextField"

interface NameFieldProps extends FieldProps<string> {
    /** A name that one tap copies, for when the two are the same. */
    known: string | null | undefined
    knownLabel: string
}

export function NameField({
    known,
    knownLabel,
    ...field
}: NameFieldProps): ReactElement {
    return (
        <Stack gap="none" align="stretch">
            <TextField
                {...field}
                autoCapitalize="characters"
                autoCorrect={false}
                autoComplete="off"
            />
            {!!known && !field.value && (
                <Row>
                    <Chip
                        icon="equal"
                        label={knownLabel}
                        isDisabled={field.isDisabled}
                        onPress={() => field.onChange(known)}
                    />
                </Row>
            )}
        </Stack>
    )
}
