import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useFormat } from "../../../hooks/useFormat"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { Avatar } from "../../common/Avatar"
import { Button } from "../../common/Button"
import { ListRow } from "../../common/ListRow"
import { Row } from "../../common/Row"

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
    const isCramped = useIsCramped()
    const lift = (
        <Button
            variant="link"
            label={liftLabel}
            aria-label={`${liftLabel}: ${name}`}
            onPress={onLift}
        />
    )
    return (
        <ListRow
            title={name}
            subtitle={t("since", { date: format.date(since) })}
            leading={!isCramped && <Avatar name={name} />}
            action={!isCramped && lift}
        >
            {isCramped && <Row>{lift}</Row>}
        </ListRow>
    )
}
