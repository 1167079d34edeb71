import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { Screen } from "../../components/common/Screen"
import { SegmentedControl } from "../../components/common/SegmentedControl"
import { AppointmentCards } from "../../components/features/booking/AppointmentCards"
import { CalendarEntry } from "../../components/features/booking/CalendarEntry"
import { useUser } from "../../hooks/useUser"
import { goTo, useParams, useSetParams } from "../../navigation/navigate"

const LISTS = ["upcoming", "past"] as const

export function AppointmentsScreen(): ReactElement {
    const { t } = useTranslation("booking", { keyPrefix: "appointments" })
    const { isProfessional } = useUser()
    const list =
        useParams<"Appointments">()?.list === "past" ? "past" : "upcoming"
    const setParams = useSetParams<"Appointments">()
    return (
        <Screen
            title={t("title")}
            isFixed
            isFlush
            toolbar={
                <SegmentedControl
                    label={t("title")}
                    options={LISTS.map((value) => ({
                        value,
                        label: t(value),
                    }))}
                    value={list}
                    onChange={(next) => setParams({ list: next })}
                />
            }
        >
            <AppointmentCards
                side="client"
                list={list}
                header={isProfessional ? <CalendarEntry /> : undefined}
                empty={
                    <EmptyState
                        icon="calendar-blank-outline"
                        message={t(`empty.${list}`)}
                        action={{
                            label: t("find"),
                            onPress: () => goTo("Search"),
                        }}
                    />
                }
            />
        </Screen>
    )
}
