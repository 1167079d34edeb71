import type { Availability } from "@avalado/contract/booking/availability"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useFormat } from "../../../hooks/useFormat"
import { useLanguage } from "../../../hooks/useLanguage"
import { capitalize } from "../../../utils/format"
import { AppText } from "../../common/AppText"
import { Button } from "../../common/Button"
import { DateField } from "../../common/DateField"
import { IconButton } from "../../common/IconButton"
import { InlineAlert } from "../../common/InlineAlert"
import { ListRow } from "../../common/ListRow"
import { Section } from "../../common/Section"
import { Stack } from "../../common/Stack"
import { type HoursForm, PAST_DATE } from "./hoursForm"

interface BlockedDatesProps {
    form: HoursForm
    availability: Availability
}

export function BlockedDates({
    form,
    availability: { today, bookedDates },
}: BlockedDatesProps): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "hours" })
    const format = useFormat()
    const language = useLanguage()
    const {
        value: dates,
        onChange: setDates,
        error,
    } = form.field("blockedDates")
    const newDate = form.field("newDate")
    const isPast = !!newDate.value && newDate.value < today

    function warningFor(date: string): string | undefined {
        const count = bookedDates.find((day) => day.date === date)?.count
        return count ? t("booked", { count }) : undefined
    }

    function addDate(): void {
        setDates([...new Set([...dates, newDate.value])].sort())
        newDate.onChange("")
    }

    return (
        <Section title={t("blocked")}>
            <DateField
                {...newDate}
                label={t("date")}
                hint={t("blockedHint")}
                min={today}
                error={isPast ? PAST_DATE[language] : error}
            />
            <InlineAlert tone="warning" message={warningFor(newDate.value)} />
            <Button
                variant="outlined"
                isCompact
                label={t("block")}
                isDisabled={!newDate.value || isPast}
                onPress={addDate}
            />
            <Stack gap="none">
                {dates.map((date) => (
                    <ListRow
                        key={date}
                        title={format.date(date, "long")}
                        subtitle={capitalize(format.date(date, "weekday"))}
                        action={
                            <IconButton
                                icon="close"
                                color="muted"
                                label={t("unblock", {
                                    date: format.date(date, "long"),
                                })}
                                onPress={() =>
                                    setDates(dates.filter((d) => d !== date))
                                }
                            />
                        }
                    >
                        {!!warningFor(date) && (
                            <AppText variant="small" color="warning">
                                {warningFor(date)}
                            </AppText>
                        )}
                    </ListRow>
                ))}
            </Stack>
        </Section>
    )
}
