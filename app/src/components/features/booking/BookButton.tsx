import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useCatalog } from "../../../hooks/booking/useCatalog"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { goTo } from "../../../navigation/navigate"
import { Button } from "../../common/Button"
import { OfflineNotice } from "../../common/OfflineNotice"
import type { ProfileSlotProps } from "../profiles/ProfileSlotProps"

export function BookButton({
    profile: { userId },
}: ProfileSlotProps): ReactElement {
    const { t } = useTranslation("booking")
    const isOnline = useIsOnline()
    const hasNoServices = useCatalog(userId).data?.items.length === 0
    return (
        <>
            <OfflineNotice />
            <Button
                icon="calendar-plus"
                label={t(hasNoServices ? "book.nothingToBook" : "book.button")}
                isDisabled={!isOnline || hasNoServices}
                onPress={() => goTo("Booking", { professionalId: userId })}
            />
        </>
    )
}
