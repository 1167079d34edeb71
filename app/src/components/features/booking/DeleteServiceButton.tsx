import { serviceApi } from "@avalado/contract/booking/endpoints"
import type { Service } from "@avalado/contract/booking/services"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useApiMutation } from "../../../hooks/useApiMutation"
import { useIsOnline } from "../../../hooks/useIsOnline"
import { usePress } from "../../../hooks/usePress"
import { goBack } from "../../../navigation/navigate"
import { invalidate } from "../../../services/api/queryClient"
import { askToConfirm, showToast } from "../../../store/overlayStore"
import { Button } from "../../common/Button"

interface DeleteServiceButtonProps {
    service: Service
    /** Called first, so that leaving does not ask about unsaved changes. */
    onDeleted: () => void
}

export function DeleteServiceButton({
    service,
    onDeleted,
}: DeleteServiceButtonProps): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "services" })
    const isOnline = useIsOnline()
    const remove = useApiMutation(serviceApi.remove)

    async function askAndDelete(): Promise<void> {
        const isSure = await askToConfirm({
            title: t("deleteQuestion", { name: service.name }),
            message: t("keepsAppointments"),
            confirmLabel: t("delete"),
            isDestructive: true,
        })
        if (!isSure) return
        await remove.run({ params: { id: service.id } })
        onDeleted()
        await invalidate(serviceApi.list)
        showToast(t("deleted"))
        goBack()
    }

    const { press } = usePress(askAndDelete)

    return (
        <Button
            variant="dangerOutlined"
            label={t("delete")}
            isDisabled={!isOnline}
            isLoading={remove.isPending}
            onPress={press}
        />
    )
}
