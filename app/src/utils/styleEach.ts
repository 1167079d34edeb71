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

/** The same for keywords, each of which names its own style. */
export function styleEachOf<Word extends string, Style extends TextStyle>(
    words: Word[],
    toStyle: (word: Word) => Style,
): Record<Word, Style> {
    const tokens = Object.fromEntries(words.map((word) => [word, word]))
    return styleEach(tokens, toStyle) as Record<Word, Style>
}
