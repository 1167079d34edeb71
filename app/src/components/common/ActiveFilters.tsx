import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { AppText } from "./AppText"
import { Button } from "./Button"
import { Chip, type ChipProps } from "./Chip"
import { ChipRow } from "./ChipRow"
import { Row } from "./Row"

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
    if (filters.length === 0) return null
    return (
        <Row align="flex-start">
            <ChipRow grow>
                <AppText variant="caption" color="muted">
                    {t("filteredBy")}
                </AppText>
                {filters.map((filter) => (
                    <Chip key={filter.label} {...filter} />
                ))}
            </ChipRow>
            <Button variant="link" label={t("clear")} onPress={onClear} />
        </Row>
    )
}
