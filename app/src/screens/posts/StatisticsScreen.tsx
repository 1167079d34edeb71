import { statsApi } from "@avalado/contract/stats/endpoints"
import { STAT_RANGES, type StatRange } from "@avalado/contract/stats/schemas"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { Section } from "../../components/common/Section"
import { SegmentedControl } from "../../components/common/SegmentedControl"
import { Stack } from "../../components/common/Stack"
import { PostRow } from "../../components/features/posts/PostRow"
import { WritePrompt } from "../../components/features/posts/WritePrompt"
import { DailyChart } from "../../components/features/stats/DailyChart"
import { FigureCard } from "../../components/features/stats/FigureCard"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useFormat } from "../../hooks/useFormat"

export function StatisticsScreen(): ReactElement {
    const { t } = useTranslation("posts")
    const format = useFormat()
    const [days, setDays] = useState<StatRange>(STAT_RANGES[0])
    const query = useApiQuery(statsApi.read, { query: { days } })
    return (
        <Screen title={t("stats.title")}>
            <SegmentedControl
                label={t("stats.range")}
                options={STAT_RANGES.map((value) => ({
                    value,
                    label: t("stats.days", { days: value }),
                }))}
                value={days}
                onChange={setDays}
            />
            <QueryState query={query}>
                {({ views, reach, daily, mostViewedPost: best }) => (
                    <Stack gap="lg">
                        <Stack gap="ms">
                            <FigureCard
                                icon="eye-outline"
                                label={t("stats.views")}
                                meaning={t("stats.viewsMeaning")}
                                value={views}
                            />
                            <FigureCard
                                icon="account-group-outline"
                                label={t("stats.reach")}
                                meaning={t("stats.reachMeaning")}
                                value={reach}
                            />
                        </Stack>
                        <Section title={t("stats.daily")}>
                            <DailyChart daily={daily} />
                        </Section>
                        <Section title={t("stats.mostViewed")}>
                            {best ? (
                                <PostRow
                                    post={best.post}
                                    detail={t("views", {
                                        count: best.impressions,
                                        total: format.number(best.impressions),
                                    })}
                                />
                            ) : (
                                <WritePrompt message={t("stats.noPost")} />
                            )}
                        </Section>
                    </Stack>
                )}
            </QueryState>
        </Screen>
    )
}
