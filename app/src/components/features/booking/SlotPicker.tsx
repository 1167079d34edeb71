import type { Slot, SlotList } from "@avalado/contract/booking/availability"
import { datesBetween } from "@avalado/contract/booking/dates"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useBookingTexts } from "../../../hooks/booking/useBookingTexts"
import { useFormat } from "../../../hooks/useFormat"
import { capitalize } from "../../../utils/format"
import { AppText } from "../../common/AppText"
import { Icon } from "../../common/Icon"
import { Row } from "../../common/Row"
import { Stack } from "../../common/Stack"
import { DayGrid } from "./DayGrid"
import { TimePill } from "./TimePill"

interface SlotPickerProps {
    list: SlotList
    value?: Slot
    /** Without it the times are only shown. */
    onPick?: (slot: Slot) => void
    /** Makes the times a choice to keep, not links. Called when its day is left. */
    onUnpick?: () => void
}

export function SlotPicker({
    list,
    value,
    onPick,
    onUnpick,
}: SlotPickerProps): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "slots" })
    const format = useFormat()
    const texts = useBookingTexts()
    const [tapped, setTapped] = useState<string>()
    const isChoice = !!onUnpick
    const slotsOn = (date?: string): Slot[] =>
        list.items.filter((slot) => slot.localDate === date)
    const date = [tapped, value?.localDate, list.items[0]?.localDate].find(
        (candidate) => slotsOn(candidate).length > 0,
    )
    const slots = slotsOn(date)
    const zone = slots.map(texts.zone).find(Boolean)
    if (!date) return <AppText color="muted">{t("none")}</AppText>

    return (
        <Stack gap="ms">
            <DayGrid
                days={datesBetween(list.from, list.to).map((day) => {
                    const count = slotsOn(day).length
                    const mark = count ? t("free", { count }) : undefined
                    return { date: day, mark, isDisabled: !count }
                })}
                today={list.today}
                value={date}
                onChange={(day) => {
                    setTapped(day)
                    if (value && day !== value.localDate) onUnpick?.()
                }}
            />
            <AppText variant="label">
                {capitalize(format.date(date, "weekdayLong"))}
            </AppText>
            <Row
                wrap
                role={isChoice ? "radiogroup" : "group"}
                aria-label={t("times")}
            >
                {slots.map((slot) => (
                    <TimePill
                        key={slot.startAt}
                        time={slot.localTime}
                        isSelected={
                            isChoice
                                ? slot.startAt === value?.startAt
                                : undefined
                        }
                        onPress={
                            onPick &&
                            (() => {
                                setTapped(slot.localDate)
                                onPick(slot)
                            })
                        }
                    />
                ))}
            </Row>
            {!!zone && (
                <Row gap="xs">
                    <Icon name="earth" size={16} color="muted" />
                    <AppText variant="small" color="muted">
                        {t("zone", { zone })}
                    </AppText>
                </Row>
            )}
        </Stack>
    )
}
