import type {
    StaffAction,
    TargetType,
} from "@avalado/contract/moderation/schemas"
import { useTranslation } from "react-i18next"
import { askToConfirm } from "../../store/overlayStore"

type Ask = (action: StaffAction, target: TargetType) => Promise<boolean>

/** Asks a staff member to confirm, saying what the action will do. */
export function useStaffQuestion(): Ask {
    const { t } = useTranslation("safety")
    return (action, target) =>
        askToConfirm({
            title: t(`questions.${action}`),
            message:
                t(`warnings.${action === "remove" ? target : action}`) +
                (action === "suspend" && target === "review"
                    ? ` ${t("warnings.review")}`
                    : ""),
            confirmLabel: t(`confirm.${action}`),
            isDestructive: action !== "dismiss",
        })
}
