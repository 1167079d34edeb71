import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Platform, StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { AppText } from "../../common/AppText"
import { Row } from "../../common/Row"
import { Tag } from "../../common/Tag"

const KEYS = {
    flip: "F",
    checks: "1 2 3",
    copy: "C",
    open: "O",
    match: "M",
    mismatch: "X",
    reject: "R",
    revoke: "R",
    approve: "Ctrl+Enter",
    next: "N",
}
export type ShortcutName = keyof typeof KEYS

export function ShortcutLegend({
    names,
}: {
    names: ShortcutName[]
}): ReactElement {
    const { t } = useTranslation("staff")
    return (
        <Row grow wrap gap="ms" style={styles.legend}>
            {Platform.OS === "web" &&
                names.map((name) => (
                    <Row key={name} gap="xs">
                        <Tag label={KEYS[name]} />
                        <AppText variant="caption" color="muted">
                            {t(`keys.${name}`)}
                        </AppText>
                    </Row>
                ))}
        </Row>
    )
}

const styles = StyleSheet.create({ legend: { rowGap: SPACE.xs } })
