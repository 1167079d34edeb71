import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { usePicker } from "../../../hooks/media/usePicker"
import { Avatar } from "../../common/Avatar"
import { Button } from "../../common/Button"
import { FieldFrame, type FieldProps } from "../../common/FieldFrame"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { PickerNotice } from "../media/PickerNotice"

interface PhotoFieldProps extends Omit<FieldProps<string | null>, "label"> {
    /** Its initials stand in for a photo. */
    name: string
}

export function PhotoField({
    name,
    value,
    onChange,
    error,
}: PhotoFieldProps): ReactElement {
    const { t } = useTranslation("profiles", { keyPrefix: "form" })
    const { pick, problem } = usePicker()

    async function choose(): Promise<void> {
        const file = await pick({ purpose: "avatar" })
        if (file) onChange(file.uri)
    }

    return (
        <FieldFrame error={error}>
            <Stack gap="xs" align="center">
                <Avatar name={name} path={value} size={96} />
                <Row wrap justify="center" gap="md">
                    <Button
                        variant="link"
                        icon="camera-outline"
                        label={t(value ? "changePhoto" : "addPhoto")}
                        onPress={choose}
                    />
                    {!!value && (
                        <Button
                            variant="dangerLink"
                            label={t("removePhoto")}
                            onPress={() => onChange(null)}
                        />
                    )}
                </Row>
            </Stack>
            <PickerNotice problem={problem} />
        </FieldFrame>
    )
}
