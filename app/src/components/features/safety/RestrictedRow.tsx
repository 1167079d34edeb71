import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useFormat } from "../../../hooks/useFormat"
import { Avatar } from "../../common/Avatar"
import { Button } from "../../common/Button"
import { ListRow } from "../../common/ListRow"

interface RestrictedRowProps {
    name: string
    since: string
    liftLabel: string
    onLift: () => Promise<void>
}

/** Someone blocked or suspended, with the button that undoes it. */
export function RestrictedRow({
    name,
    since,
    liftLabel,
    onLift,
}: RestrictedRowProps): ReactElement {
    const { t } = useTranslation("safety")
    const format = useFormat()
    return (
        <ListRow
            title={name}
            subtitle={t("since", { date: format.date(since) })}
            leading={<Avatar name={name} />}
            action={
                <Button
                    variant="link"
                    label={liftLabel}
                    aria-label={`${liftLabel}: ${name}`}
                    onPress={onLift}
                />
            }
        />
    )
}
