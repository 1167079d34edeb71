import { caseApi } from "@avalado/contract/verification/staffEndpoints"
import { type ReactElement, useId } from "react"
import { useTranslation } from "react-i18next"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { CaseDesk } from "../../components/features/staff/CaseDesk"
import { useScreenshotBlock } from "../../hooks/staff/useScreenshotBlock"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useParams } from "../../navigation/navigate"

export function StaffCaseScreen(): ReactElement {
    const { t } = useTranslation("staff")
    const { professionalId } = useParams<"StaffCase">()
    const query = useApiQuery(
        caseApi.read,
        { params: { professionalId } },
        { gcTime: 0 },
    )
    // Each screen has its own key, so that leaving one does not unblock another.
    useScreenshotBlock(useId())
    if (query.data)
        return <CaseDesk key={professionalId} staffCase={query.data} />
    return (
        <Screen title={t("case.title")}>
            <QueryState query={query}>{() => null}</QueryState>
        </Screen>
    )
}
