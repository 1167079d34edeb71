import {
    SLOT_DAYS,
    type SlotList,
} from "@avalado/contract/booking/availability"
import { shiftDate } from "@avalado/contract/booking/dates"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { BookingFlow } from "../../../hooks/booking/useBookingFlow"
import { QueryState } from "../../common/QueryState"
import { RangeStepper } from "./RangeStepper"
import { SlotPicker } from "./SlotPicker"

/** The free times, two weeks at a time, up to a year ahead. */
export function SlotChooser({ flow }: { flow: BookingFlow }): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "slots" })
    const { query, showFrom } = flow.slots

    function stepTo(list: SlotList, steps: number): (() => void) | undefined {
        const from = shiftDate(list.from, steps * SLOT_DAYS.usual)
        const last = shiftDate(from, SLOT_DAYS.usual - 1)
        const isOpen = last >= list.today && from <= list.lastDate
        return isOpen ? () => showFrom(from) : undefined
    }

    return (
        <QueryState query={query} isInline>
            {(list) => (
                <>
                    <RangeStepper
                        from={list.from}
                        to={list.to}
                        back={{
                            label: t("earlier"),
                            onPress: stepTo(list, -1),
                        }}
                        forward={{
                            label: t("later"),
                            onPress: stepTo(list, 1),
                        }}
                    />
                    <SlotPicker
                        isChoice
                        list={list}
                        value={flow.slot}
                        onPick={flow.chooseSlot}
                    />
                </>
            )}
        </QueryState>
    )
}
