import type { AppointmentList } from "@avalado/contract/booking/appointments"
import { appointmentApi } from "@avalado/contract/booking/endpoints"
import type { Side } from "@avalado/contract/booking/states"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { SPACE } from "../../../config/theme/tokens"
import { KEEP_CURRENT } from "../../../hooks/booking/appointmentReads"
import { usePagedQuery } from "../../../hooks/usePagedQuery"
import { PagedList } from "../../common/PagedList"
import { AppointmentCard } from "./AppointmentCard"

interface AppointmentCardsProps {
    side: Side
    list: AppointmentList
    header?: ReactElement
    empty: ReactElement
}

export function AppointmentCards({
    side,
    list,
    header,
    empty,
}: AppointmentCardsProps): ReactElement {
    const query = usePagedQuery(
        appointmentApi.list,
        { query: { side, list } },
        KEEP_CURRENT,
    )
    return (
        <PagedList
            key={list}
            query={query}
            keyOf={({ id }) => id}
            renderItem={(appointment) => (
                <View style={styles.spaced}>
                    <AppointmentCard appointment={appointment} />
                </View>
            )}
            header={header}
            empty={empty}
        />
    )
}

const styles = StyleSheet.create({ spaced: { paddingTop: SPACE.ms } })
