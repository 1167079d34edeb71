import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useCatalog } from "../../../hooks/booking/useCatalog"
import { goTo } from "../../../navigation/navigate"
import { AppText } from "../../common/AppText"
import { IconButton } from "../../common/IconButton"
import { QueryState } from "../../common/QueryState"
import { Section } from "../../common/Section"
import { Stack } from "../../common/Stack"
import type { ProfileSlotProps } from "../profiles/ProfileSlotProps"
import { ServiceRow } from "./ServiceRow"

export function ServicesSection({
    profile: { userId },
    isOwn,
}: ProfileSlotProps): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "services" })
    const catalog = useCatalog(userId)

    function open(serviceId: string): void {
        if (isOwn) goTo("ServiceEdit", { serviceId })
        else goTo("Booking", { professionalId: userId, serviceId })
    }

    return (
        <Section
            title={t("title")}
            action={
                isOwn && (
                    <IconButton
                        icon="plus"
                        variant="pale"
                        label={t("add")}
                        onPress={() => goTo("ServiceEdit")}
                    />
                )
            }
        >
            <QueryState query={catalog} isInline>
                {({ items }) => (
                    <Stack gap="none">
                        {items.length === 0 && (
                            <AppText color="muted">
                                {t(isOwn ? "emptyDetail" : "none")}
                            </AppText>
                        )}
                        {items.map((service) => (
                            <ServiceRow
                                key={service.id}
                                service={service}
                                onPress={() => open(service.id)}
                            />
                        ))}
                    </Stack>
                )}
            </QueryState>
        </Section>
    )
}
