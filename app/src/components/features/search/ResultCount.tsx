import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, Platform } from "react-native"
import { useResultCount } from "../../../hooks/search/useResultCount"
import type { Search } from "../../../hooks/search/useSearch"
import { AppText } from "../../common/AppText"

export function ResultCount({ search }: { search: Search }): ReactElement {
    const { t } = useTranslation("search")
    const { results, criteria } = search
    const count = useResultCount(results.firstPage, criteria.verified)
    const text = count ? t("count", { ...count }) : ""

    // iOS has no live regions.
    useEffect(() => {
        if (Platform.OS !== "ios" || !text) return
        AccessibilityInfo.announceForAccessibilityWithOptions(text, {
            queue: true,
        })
    }, [text])

    return (
        <AppText variant="label" role="status" aria-live="polite">
            {text}
        </AppText>
    )
}
