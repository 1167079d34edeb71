import {
    SLOT_DAYS,
    type SlotList,
} from "@avalado/contract/booking/availability"
import { shiftDate } from "@avalado/contract/booking/dates"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { BookingFlow } from "../../../hooks/booking/useBookingFlow"
import { goTo, useParams } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { QueryState } from "../../common/QueryState"
import { Spinner } from "../../common/Spinner"
import { RangeStepper } from "./RangeStepper"
import { SlotPicker } from "./SlotPicker"

/** The free times, two weeks at a time, up to a year ahead. */
export function SlotChooser({ flow }: { flow: BookingFlow }): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "slots" })
    const { professionalId: userId } = useParams<"Booking">()
    const { query, showFrom } = flow.slots
    // What is confirmed must be a time that is in view.
    const unpick = (): void => flow.chooseSlot(undefined)

    function stepTo(list: SlotList, steps: number): (() => void) | undefined {
        const from = shiftDate(list.from, steps * SLOT_DAYS.usual)
        const last = shiftDate(from, SLOT_DAYS.usual - 1)
        const isOpen = last >= list.today && from <= list.lastDate
        if (!isOpen) return undefined
        return () => {
            showFrom(from)
            unpick()
        }
    }

    function renderTimes(list: SlotList): ReactElement {
        if (query.isPlaceholderData) return <Spinner isInline />
        return (
            <>
                <SlotPicker
                    list={list}
                    value={flow.slot}
                    onPick={flow.chooseSlot}
                    onUnpick={unpick}
                />
                {list.items.length === 0 && (
                    <Button
                        variant="link"
                        icon="message-outline"
                        label={t("ask")}
                        onPress={() => goTo("ChatThread", { userId })}
                    />
                )}
            </>
        )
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
                    {renderTimes(list)}
                </>
            )}
        </QueryState>
    )
}
