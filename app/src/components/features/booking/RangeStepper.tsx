import type { ReactElement } from "react"
import { useFormat } from "../../../hooks/useFormat"
import { AppText } from "../../common/AppText"
import { IconButton } from "../../common/IconButton"
import { Row } from "../../common/Row"

interface Step {
    label: string
    /** Without it the step is disabled. */
    onPress?: () => void
}

interface RangeStepperProps {
    from: string
    to: string
    back: Step
    forward: Step
}

export function RangeStepper({
    from,
    to,
    back,
    forward,
}: RangeStepperProps): ReactElement {
    const format = useFormat()
    // A line may break only between the two dates.
    const ends = [format.date(from, "dayMonth"), format.date(to)].map((text) =>
        text.replaceAll(" ", "\u00a0"),
    )
    return (
        <Row justify="space-between">
            <IconButton
                icon="chevron-left"
                isDisabled={!back.onPress}
                {...back}
            />
            <AppText
                variant="strong"
                align="center"
                aria-live="polite"
                maxFontSizeMultiplier={1.5}
            >
                {ends.join("\u00a0– ")}
            </AppText>
            <IconButton
                icon="chevron-right"
                isDisabled={!forward.onPress}
                {...forward}
            />
        </Row>
    )
}
