import type { Stats } from "@avalado/contract/stats/schemas"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useFormat } from "../../../hooks/useFormat"
import { createStyles } from "../../../hooks/useTheme"
import { AppText } from "../../common/AppText"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"

const HEIGHT = 140

export function DailyChart({ daily }: Pick<Stats, "daily">): ReactElement {
    const { t } = useTranslation("posts")
    const styles = useStyles()
    const format = useFormat()
    const best = daily.reduce((most, day) =>
        day.views >= most.views ? day : most,
    )
    if (best.views === 0)
        return <AppText color="muted">{t("stats.noViews")}</AppText>

    const dayMonth = (date: string): string => format.date(date, "dayMonth")
    const sizeOf = (views: number): { height: number } => ({
        height: (HEIGHT * views) / best.views,
    })
    return (
        <Stack gap="sm">
            <AppText variant="small" color="muted">
                {t("stats.chart", {
                    views: format.number(best.views),
                    date: dayMonth(best.date),
                })}
            </AppText>
            <View
                accessible
                role="img"
                aria-label={daily
                    .map(({ date, views }) => `${dayMonth(date)}: ${views}`)
                    .join(", ")}
                style={styles.plot}
            >
                {daily.map(({ date, views }) => (
                    <View key={date} style={styles.day}>
                        <View style={[styles.bar, sizeOf(views)]} />
                    </View>
                ))}
            </View>
            <Row justify="space-between" aria-hidden>
                {[daily[0], daily.at(-1)].map(
                    (day) =>
                        day && (
                            <AppText
                                key={day.date}
                                variant="caption"
                                color="muted"
                            >
                                {dayMonth(day.date)}
                            </AppText>
                        ),
                )}
            </Row>
        </Stack>
    )
}

const useStyles = createStyles(({ colors }) => ({
    plot: {
        flexDirection: "row",
        alignItems: "flex-end",
        borderBottomWidth: 1,
        borderColor: colors.outline,
    },
    day: { flex: 1, alignItems: "center" },
    bar: {
        width: "68%",
        borderTopLeftRadius: 4,
        borderTopRightRadius: 4,
        backgroundColor: colors.accent,
    },
}))
