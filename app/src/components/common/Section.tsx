import type { ReactElement, ReactNode } from "react"
import { AppText } from "./AppText"
import { Row } from "./Row"
import { Stack } from "./Stack"

interface SectionProps {
    title: string
    action?: ReactNode
    children: ReactNode
}

export function Section({
    title,
    action,
    children,
}: SectionProps): ReactElement {
    return (
        <Stack gap="ms">
            <Row justify="space-between">
                <AppText variant="heading">{title}</AppText>
                {action}
            </Row>
            {children}
        </Stack>
    )
}
