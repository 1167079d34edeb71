import { StyleSheet, type TextStyle } from "react-native"

/** One style for each token. A browser turns these into classes once, where an inline style costs at every drawing. */
export function styleEach<Name extends string, Token, Style extends TextStyle>(
    tokens: Record<Name, Token>,
    toStyle: (token: Token) => Style,
): Record<Name, Style> {
    const styles = Object.entries<Token>(tokens).map(([name, token]) => [
        name,
        toStyle(token),
    ])
    return StyleSheet.create(Object.fromEntries(styles))
}
