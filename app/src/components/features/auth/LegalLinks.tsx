import { LEGAL_DOCUMENTS } from "@avalado/contract/accounts/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { ChipRow } from "../../common/ChipRow"

export function LegalLinks({
    justify = "center",
}: {
    justify?: "center" | "flex-start"
}): ReactElement {
    const { t } = useTranslation("account")
    return (
        <ChipRow justify={justify} style={styles.links}>
            {LEGAL_DOCUMENTS.map((name) => (
                <Button
                    key={name}
                    variant="link"
                    label={t(`legal.${name}`)}
                    onPress={() => goTo("Legal", { name })}
                />
            ))}
        </ChipRow>
    )
}

const styles = StyleSheet.create({ links: { columnGap: SPACE.lg } })
