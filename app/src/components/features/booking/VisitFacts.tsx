import type { Slot } from "@avalado/contract/booking/availability"
import type { ServiceTerms } from "@avalado/contract/booking/services"
import type { ReactElement, ReactNode } from "react"
import { useBookingTexts } from "../../../hooks/booking/useBookingTexts"
import { useFormat } from "../../../hooks/useFormat"
import { capitalize } from "../../../utils/format"
import { Card } from "../../common/Card"
import { Fact } from "./Fact"
import { FORMAT_ICONS } from "./looks"

interface VisitFactsProps {
    slot: Slot
    serviceName: string
    terms: ServiceTerms
    children?: ReactNode
}

/** When, what and how much: the same before booking as after. */
export function VisitFacts({
    slot,
    serviceName,
    terms,
    children,
}: VisitFactsProps): ReactElement {
    const format = useFormat()
    const texts = useBookingTexts()
    const weekday = capitalize(format.date(slot.localDate, "weekday"))
    return (
        <Card gap="md">
            <Fact
                icon="calendar-blank-outline"
                text={`${weekday}, ${format.date(slot.localDate, "long")}`}
                detail={texts.hours(slot)}
            />
            <Fact
                icon={FORMAT_ICONS[terms.format]}
                text={serviceName}
                detail={texts.terms(terms)}
            />
            <Fact icon="cash" text={texts.price(terms.priceMxn)} />
            {children}
        </Card>
    )
}
