import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { IconButton } from "./IconButton"

export function FilterButton({
    count,
    onPress,
}: {
    count: number
    onPress: () => void
}): ReactElement {
    const { t } = useTranslation()
    return (
        <IconButton
            icon="filter"
            label={t("filters")}
            color={count > 0 ? "accent" : "muted"}
            count={count}
            onPress={onPress}
        />
    )
}
