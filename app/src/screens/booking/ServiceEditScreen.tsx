import type { Catalog } from "@avalado/contract/booking/services"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { Screen } from "../../components/common/Screen"
import { Awaiting } from "../../components/features/booking/Awaiting"
import { ServiceForm } from "../../components/features/booking/ServiceForm"
import { useCatalog } from "../../hooks/booking/useCatalog"
import { useUser } from "../../hooks/useUser"
import { useParams } from "../../navigation/navigate"

export function ServiceEditScreen(): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "services" })
    const { serviceId } = useParams<"ServiceEdit">() ?? {}
    const catalog = useCatalog(useUser().id)
    if (!serviceId) return <ServiceForm />

    function renderService({ items }: Catalog): ReactElement {
        const service = items.find(({ id }) => id === serviceId)
        if (service)
            return (
                <ServiceForm key={JSON.stringify(service)} service={service} />
            )
        return (
            <Screen title={t("edit")}>
                <EmptyState icon="briefcase-outline" message={t("gone")} />
            </Screen>
        )
    }

    return (
        <Awaiting title={t("edit")} query={catalog}>
            {renderService}
        </Awaiting>
    )
}
