import type { CalendarDay } from "@avalado/contract/booking/appointments"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useFormat } from "../../../hooks/useFormat"
import { capitalize } from "../../../utils/format"
import { AppText } from "../../common/AppText"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { Tag } from "../../common/Tag"

interface DayHeadingProps {
    day: CalendarDay
    today: string
}

export function DayHeading({ day, today }: DayHeadingProps): ReactElement {
    const { t } = useTranslation("booking")
    const format = useFormat()
    const hours = day.hours
        .map(({ start, end }) => `${start}–${end}`)
        .join(", ")
    return (
        <Stack gap="xs">
            <Row wrap>
                <AppText variant="heading">
                    {capitalize(format.date(day.date, "weekdayLong"))}
                </AppText>
                {day.date === today && (
                    <Tag tone="accent" label={t("calendar.today")} />
                )}
            </Row>
            {day.isBlocked ? (
                <Row>
                    <Tag
                        tone="warning"
                        icon="cancel"
                        label={t("calendar.blocked")}
                    />
                </Row>
            ) : (
                <AppText variant="small" color="muted">
                    {hours || t("hours.closed")}
                </AppText>
            )}
        </Stack>
    )
}
