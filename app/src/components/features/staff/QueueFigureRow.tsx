import { caseApi } from "@avalado/contract/verification/staffEndpoints"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { RADIUS, SPACE } from "../../../config/theme/tokens"
import { useApiQuery } from "../../../hooks/useApiQuery"
import { useFormat } from "../../../hooks/useFormat"
import { createStyles } from "../../../hooks/useTheme"
import { AppText } from "../../common/AppText"
import { Row } from "../../common/Row"
import { formatWait, formatWaitSince } from "./waiting"

const REFRESH_MS = 30_000

export function QueueFigureRow(): ReactElement {
    const { t } = useTranslation("staff")
    const format = useFormat()
    const styles = useStyles()
    const { data } = useApiQuery(
        caseApi.figures,
        {},
        { refetchInterval: REFRESH_MS },
    )
    const median = data?.medianDecisionMs ?? null
    const figures = [
        [t("queue.waiting"), data && format.number(data.waiting)],
        [
            t("queue.oldest"),
            data?.oldestSince && formatWaitSince(data.oldestSince),
        ],
        [t("queue.median"), median !== null && formatWait(median)],
    ] as const
    return (
        <Row
            wrap
            align="flex-start"
            justify="space-between"
            style={styles.figures}
        >
            {figures.map(([label, value]) => (
                <View key={label} accessible>
                    <AppText variant="strong" weight="bold" color="accentText">
                        {value || "–"}
                    </AppText>
                    <AppText variant="caption">{label}</AppText>
                </View>
            ))}
        </Row>
    )
}

const useStyles = createStyles(({ colors }) => ({
    figures: {
        marginBottom: SPACE.xs,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.ms,
        borderRadius: RADIUS.md,
        backgroundColor: colors.tint,
    },
}))
