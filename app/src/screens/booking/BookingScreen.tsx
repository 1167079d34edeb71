import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { EmptyState } from "../../components/common/EmptyState"
import { Screen } from "../../components/common/Screen"
import { Awaiting } from "../../components/features/booking/Awaiting"
import { BookingForm } from "../../components/features/booking/BookingForm"
import { useCatalog } from "../../hooks/booking/useCatalog"
import { goTo, useParams } from "../../navigation/navigate"

export function BookingScreen(): ReactElement {
    const { t } = useTranslation("booking")
    const query = useCatalog(useParams<"Booking">().professionalId)
    return (
        <Awaiting title={t("book.title")} query={query}>
            {(catalog) =>
                catalog.items.length > 0 ? (
                    <BookingForm catalog={catalog} />
                ) : (
                    <Screen title={t("book.title")}>
                        <EmptyState
                            icon="briefcase-outline"
                            message={t("services.none")}
                            action={{
                                label: t("appointments.find"),
                                onPress: () => goTo("Search"),
                            }}
                        />
                    </Screen>
                )
            }
        </Awaiting>
    )
}
