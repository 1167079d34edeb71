import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Row } from "./Row"
import type { StackProps } from "./Stack"

export function ChipRow({ style, ...rest }: StackProps): ReactElement {
    return <Row wrap style={[styles.row, style]} {...rest} />
}

const styles = StyleSheet.create({ row: { rowGap: 0 } })
