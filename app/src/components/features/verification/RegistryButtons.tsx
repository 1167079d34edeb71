import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { useRegistry } from "../../../hooks/verification/useRegistry"
import { Button } from "../../common/Button"
import { Row } from "../../common/Row"

/** The registry takes no number in its link, so a person pastes it there. */
export function RegistryButtons({
    licenseNumber,
}: {
    licenseNumber: string
}): ReactElement {
    const { t } = useTranslation("verification")
    const registry = useRegistry(licenseNumber)
    return (
        <Row wrap>
            <Button
                variant="outlined"
                isCompact
                icon="content-copy"
                label={t("registry.copy")}
                onPress={registry.copy}
                style={styles.button}
            />
            <Button
                variant="outlined"
                isCompact
                icon="open-in-new"
                label={t("registry.open")}
                onPress={registry.open}
                style={styles.button}
            />
        </Row>
    )
}

const styles = StyleSheet.create({
    button: { flexGrow: 1, paddingHorizontal: SPACE.sm },
})
