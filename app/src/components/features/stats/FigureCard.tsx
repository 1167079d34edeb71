import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useFormat } from "../../../hooks/useFormat"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { AppText } from "../../common/AppText"
import { Card } from "../../common/Card"
import { Icon, type IconName } from "../../common/Icon"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"

interface FigureCardProps {
    icon: IconName
    label: string
    meaning: string
    value: number
}

export function FigureCard({
    icon,
    label,
    meaning,
    value,
}: FigureCardProps): ReactElement {
    const figure = useFormat().number(value)
    const isCramped = useIsCramped()
    return (
        <Card accessible role="group" aria-label={`${label}: ${figure}`}>
            <Row gap="md" wrap>
                {!isCramped && <Icon name={icon} size={32} />}
                <Stack
                    gap="none"
                    style={isCramped ? styles.alone : styles.words}
                >
                    <AppText weight="medium">{label}</AppText>
                    <AppText variant="small" color="muted">
                        {meaning}
                    </AppText>
                </Stack>
                <AppText variant="title" role="none">
                    {figure}
                </AppText>
            </Row>
        </Card>
    )
}

const styles = StyleSheet.create({
    alone: { width: "100%" },
    words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
})
