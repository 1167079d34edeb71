import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { AppText } from "../../common/AppText"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"

const BULLET = "• "

export function LegalBlock({
    isHeading,
    text,
}: {
    isHeading: boolean
    text: string
}): ReactElement {
    if (isHeading)
        return (
            <AppText variant="heading" selectable style={styles.heading}>
                {text}
            </AppText>
        )
    if (!text.startsWith(BULLET)) return <AppText selectable>{text}</AppText>
    return (
        <Row align="flex-start">
            <AppText aria-hidden color="accentText">
                •
            </AppText>
            <Stack grow>
                <AppText selectable>{text.slice(BULLET.length)}</AppText>
            </Stack>
        </Row>
    )
}

const styles = StyleSheet.create({ heading: { marginTop: SPACE.ms } })
