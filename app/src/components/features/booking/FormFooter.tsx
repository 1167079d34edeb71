import type { ReactElement } from "react"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { Button } from "../../common/Button"
import { InlineAlert } from "../../common/InlineAlert"
import { OfflineNotice } from "../../common/OfflineNotice"

interface FormFooterProps {
    form: { error: string | undefined; submit: () => Promise<void> }
    label: string
    isDisabled?: boolean
}

/** A form's failure and its button, which waits for a connection. */
export function FormFooter({
    form,
    label,
    isDisabled,
}: FormFooterProps): ReactElement {
    const isOnline = useIsOnline()
    return (
        <>
            <OfflineNotice />
            {isOnline && <InlineAlert tone="danger" message={form.error} />}
            <Button
                label={label}
                isDisabled={isDisabled || !isOnline}
                onPress={form.submit}
            />
        </>
    )
}
