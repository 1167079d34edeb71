import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useIsCramped, useTextRoom } from "../../hooks/useTextRoom"
import { AppText } from "./AppText"
import { Button } from "./Button"
import { Chip, type ChipProps } from "./Chip"
import { ChipRow } from "./ChipRow"
import { Row } from "./Row"

const LETTER_WIDTH = 6.4
const CHIP_FRAME = 46
/** The margins, the caption and the link that clears. */
const AROUND_CHIPS = 170

export type ActiveFilter = Pick<ChipProps, "label" | "icon"> & {
    onRemove: () => void
}

/** Draws nothing while no filter is on. */
export function ActiveFilters({
    filters,
    onClear,
}: {
    filters: ActiveFilter[]
    onClear: () => void
}): ReactElement | null {
    const { t } = useTranslation()
    const room = useTextRoom()
    const isCramped = useIsCramped()
    if (filters.length === 0) return null

    // The caption gives way before the chips need a second line.
    const hasCaption =
        filters.reduce(
            (width, { label }) =>
                width + CHIP_FRAME + label.length * LETTER_WIDTH,
            AROUND_CHIPS,
        ) <= room
    const clear = <Button variant="link" label={t("clear")} onPress={onClear} />
    return (
        <Row role="group" aria-label={t("filteredBy")} align="flex-start">
            <ChipRow grow>
                {hasCaption && (
                    <AppText variant="caption" color="muted">
                        {t("filteredBy")}
                    </AppText>
                )}
                {filters.map((filter) => (
                    <Chip key={filter.label} {...filter} />
                ))}
                {isCramped && clear}
            </ChipRow>
            {!isCramped && clear}
        </Row>
    )
}
