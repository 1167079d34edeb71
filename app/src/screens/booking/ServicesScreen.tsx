import { availabilityApi } from "@avalado/contract/booking/endpoints"
import type { Catalog } from "@avalado/contract/booking/services"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "../../components/common/Button"
import { EmptyState } from "../../components/common/EmptyState"
import { InlineAlert } from "../../components/common/InlineAlert"
import { QueryState } from "../../components/common/QueryState"
import { Screen } from "../../components/common/Screen"
import { Stack } from "../../components/common/Stack"
import { ServiceRow } from "../../components/features/booking/ServiceRow"
import { useCatalog } from "../../hooks/booking/useCatalog"
import { useApiQuery } from "../../hooks/useApiQuery"
import { useUser } from "../../hooks/useUser"
import { goTo } from "../../navigation/navigate"

export function ServicesScreen(): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "services" })
    const catalog = useCatalog(useUser().id)
    const availability = useApiQuery(availabilityApi.read, {})

    function renderServices({ items }: Catalog): ReactElement {
        if (items.length === 0) {
            return (
                <EmptyState
                    icon="briefcase-outline"
                    message={t("empty")}
                    detail={t("emptyDetail")}
                />
            )
        }
        return (
            <Stack gap="sm">
                {availability.data?.rules.length === 0 && (
                    <InlineAlert
                        tone="warning"
                        message={t("needsHours")}
                        action={
                            <Button
                                variant="link"
                                label={t("setHours")}
                                onPress={() => goTo("Availability")}
                            />
                        }
                    />
                )}
                <Stack gap="none">
                    {items.map((service) => (
                        <ServiceRow
                            key={service.id}
                            service={service}
                            onPress={() =>
                                goTo("ServiceEdit", { serviceId: service.id })
                            }
                        />
                    ))}
                </Stack>
            </Stack>
        )
    }

    return (
        <Screen
            title={t("title")}
            footer={
                <Button
                    icon="plus"
                    label={t("add")}
                    onPress={() => goTo("ServiceEdit")}
                />
            }
        >
            <QueryState query={catalog}>{renderServices}</QueryState>
        </Screen>
    )
}
