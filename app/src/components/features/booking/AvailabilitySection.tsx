import type { Slot } from "@avalado/contract/booking/availability"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useCatalog } from "../../../hooks/booking/useCatalog"
import { useSlots } from "../../../hooks/booking/useSlots"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { goTo } from "../../../navigation/navigate"
import { AppText } from "../../common/AppText"
import { IconButton } from "../../common/IconButton"
import { QueryState } from "../../common/QueryState"
import { Section } from "../../common/Section"
import { Spinner } from "../../common/Spinner"
import type { ProfileSlotProps } from "../profiles/ProfileSlotProps"
import { SlotPicker } from "./SlotPicker"

/** The next 14 days, for the professional's first service. */
export function AvailabilitySection({
    profile: { userId: professionalId },
    isOwn,
}: ProfileSlotProps): ReactElement | null {
    const { t } = useTranslation("booking")
    const isOnline = useIsOnline()
    const service = useCatalog(professionalId).data?.items[0]
    const { query } = useSlots(professionalId, service?.id)
    if (!service) return null

    const book = ({ startAt }: Slot): void =>
        goTo("Booking", { professionalId, serviceId: service.id, startAt })

    return (
        <Section
            title={t("slots.title")}
            action={
                isOwn && (
                    <IconButton
                        icon="clock-edit-outline"
                        variant="pale"
                        label={t("calendar.editHours")}
                        onPress={() => goTo("Availability")}
                    />
                )
            }
        >
            <AppText variant="small" color="muted">
                {isOnline
                    ? t("slots.forService", { name: service.name })
                    : t("slots.offline")}
            </AppText>
            {isOnline && (
                <QueryState query={query} isInline>
                    {(list) =>
                        query.isPlaceholderData ? (
                            <Spinner isInline />
                        ) : (
                            <SlotPicker
                                list={list}
                                onPick={isOwn ? undefined : book}
                            />
                        )
                    }
                </QueryState>
            )}
        </Section>
    )
}
