import { useRoute } from "@react-navigation/native"
import type { ReactElement } from "react"
import { EmptyState } from "../components/common/EmptyState"
import { Screen } from "../components/common/Screen"

export function UnbuiltScreen(): ReactElement {
    const { name } = useRoute()
    return (
        <Screen title={name}>
            <EmptyState icon="hammer-wrench" message={name} />
        </Screen>
    )
}
