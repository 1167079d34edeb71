import type { ServiceFormat } from "@avalado/contract/booking/services"
import type { AppointmentState } from "@avalado/contract/booking/states"
import type { Tone } from "../../../config/theme/palettes"
import type { IconName } from "../../common/Icon"

export const STATE_LOOKS: Record<
    AppointmentState,
    { tone: Tone; icon: IconName }
> = {
    requested: { tone: "warning", icon: "calendar-clock-outline" },
    confirmed: { tone: "accent", icon: "calendar-check-outline" },
    completed: { tone: "success", icon: "check-circle-outline" },
    declined: { tone: "danger", icon: "calendar-remove-outline" },
    cancelled: { tone: "neutral", icon: "calendar-remove-outline" },
    no_show: { tone: "danger", icon: "account-off-outline" },
}

export const FORMAT_ICONS: Record<ServiceFormat, IconName> = {
    in_person: "office-building-outline",
    online: "video-outline",
    home_visit: "home-outline",
}
