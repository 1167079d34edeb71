import type { ReactElement } from "react"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { AppText } from "../../common/AppText"
import { Icon, type IconName } from "../../common/Icon"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"

interface FactProps {
    icon: IconName
    text: string
    detail?: string
}

export function Fact({ icon, text, detail }: FactProps): ReactElement {
    return (
        <Row gap="ms" align="flex-start">
            {!useIsCramped() && <Icon name={icon} color="accent" />}
            <Stack grow gap="none">
                <AppText weight="medium">{text}</AppText>
                {!!detail && (
                    <AppText variant="small" color="muted">
                        {detail}
                    </AppText>
                )}
            </Stack>
        </Row>
    )
}
