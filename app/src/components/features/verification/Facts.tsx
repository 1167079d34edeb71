import type { ReactElement } from "react"
import { View } from "react-native"
import { AppText } from "../../common/AppText"
import { Stack } from "../../common/Stack"

export type Fact = [label: string, value: string | number | null | undefined]

/** Labelled values. One without a value is left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactElement {
    return (
        <Stack gap="sm">
            {facts
                .filter(([, value]) => value)
                .map(([label, value]) => (
                    <View key={label}>
                        <AppText variant="caption" color="muted">
                            {label}
                        </AppText>
                        <AppText selectable>{value}</AppText>
                    </View>
                ))}
        </Stack>
    )
}
