import type { Service } from "@avalado/contract/booking/services"
import type { ReactElement } from "react"
import { useBookingTexts } from "../../../hooks/booking/useBookingTexts"
import { useIsCramped } from "../../../hooks/useTextRoom"
import { AppText } from "../../common/AppText"
import { Icon } from "../../common/Icon"
import { ListRow } from "../../common/ListRow"
import { FORMAT_ICONS } from "./looks"

interface ServiceRowProps {
    service: Service
    onPress?: () => void
    /** Makes it a radio button. */
    isSelected?: boolean
}

export function ServiceRow({
    service,
    onPress,
    isSelected,
}: ServiceRowProps): ReactElement {
    const texts = useBookingTexts()
    const isChoice = isSelected !== undefined
    const dot = isSelected ? "radiobox-marked" : "radiobox-blank"
    const isCramped = useIsCramped()
    const price = (
        <AppText variant="strong">{texts.price(service.priceMxn)}</AppText>
    )
    return (
        <ListRow
            title={service.name}
            subtitle={texts.terms(service)}
            leading={
                (isChoice || !isCramped) && (
                    <Icon
                        name={isChoice ? dot : FORMAT_ICONS[service.format]}
                        color="accent"
                    />
                )
            }
            trailing={!isCramped && price}
            role={isChoice ? "radio" : "button"}
            isSelected={isSelected}
            isInset={isChoice}
            onPress={onPress}
        >
            {isCramped && price}
        </ListRow>
    )
}
