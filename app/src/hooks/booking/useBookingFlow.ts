import { bookingInput } from "@avalado/contract/booking/appointments"
import type { Slot } from "@avalado/contract/booking/availability"
import { appointmentApi, serviceApi } from "@avalado/contract/booking/endpoints"
import type { Service } from "@avalado/contract/booking/services"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { goTo, useParams } from "../../navigation/navigate"
import { ApiError } from "../../services/api/ApiError"
import { showToast } from "../../store/overlayStore"
import { useAskForNotifications } from "../chat/useAskForNotifications"
import { useApiMutation } from "../useApiMutation"
import type { CheckedForm } from "../useCheckedForm"
import { useScreenForm } from "../useScreenForm"
import { APPOINTMENT_READS } from "./appointmentReads"
import { type Slots, useSlots } from "./useSlots"

export interface BookingFlow {
    service: Service | undefined
    slots: Slots
    slot: Slot | undefined
    form: CheckedForm<{ note: string }>
    chooseService: (id: string) => void
    chooseSlot: (slot: Slot | undefined) => void
}

const noteInput = bookingInput.pick({ note: true })

export function useBookingFlow(services: Service[]): BookingFlow {
    const { t } = useTranslation("booking")
    const { professionalId, ...link } = useParams<"Booking">()
    const [serviceId, setServiceId] = useState(link.serviceId)
    const service =
        services.find(({ id }) => id === serviceId) ??
        (services.length === 1 ? services[0] : undefined)
    const slots = useSlots(professionalId, service?.id)

    // The choice outlives the list: after a lost reply the slot reads as taken,
    // and confirming again must still be possible, to get the first booking back.
    const [choice, setChoice] = useState<{ slot?: Slot; serviceId?: string }>()
    const linked = slots.query.data?.items.find(
        ({ startAt }) => startAt === link.startAt,
    )
    const chosen = choice?.serviceId === service?.id ? choice?.slot : undefined
    const slot = service && (choice ? chosen : linked)

    const askForNotifications = useAskForNotifications()
    const book = useApiMutation(appointmentApi.book, {
        invalidates: [...APPOINTMENT_READS, serviceApi.list],
    })
    const form = useScreenForm({
        schema: noteInput,
        defaults: { note: "" },
        async onSubmit({ note }) {
            if (!service || !slot) return
            setChoice({ slot, serviceId: service.id })
            const body = {
                serviceId: service.id,
                startAt: slot.startAt,
                note,
                shownTerms: service,
            }
            await book.run({ body }).catch((error: unknown) => {
                const isRefused =
                    error instanceof ApiError && error.status === 409
                if (isRefused) setChoice({})
                throw error
            })
            showToast(t("book.sent"))
            goTo("Appointments", { list: "upcoming" })
            askForNotifications()
        },
    })

    function choose(next: Slot | undefined): void {
        setChoice({ slot: next, serviceId: service?.id })
        // Drops the last refusal and keeps the note.
        form.field("note").onChange(form.values.note)
    }

    return {
        service,
        slots,
        slot,
        form,
        chooseService(id) {
            if (id === service?.id) return
            setServiceId(id)
            choose(undefined)
        },
        chooseSlot: choose,
    }
}
