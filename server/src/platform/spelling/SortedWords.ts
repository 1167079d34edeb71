/** Distinct words in order. A range of them with one prefix acts as a trie's node. */
export class SortedWords {
    private readonly words: string[] = []
    private isSorted = true

    add(word: string): void {
        this.words.push(word)
        this.isSorted = false
    }

    remove(word: string): void {
        this.words.splice(this.words.indexOf(word), 1)
    }

    /**
     * The words within `edits` insertions, deletions, replacements or swaps of
     * `typed`; with `asPrefix`, the words that begin so.
     */
    near(typed: string, edits: number, asPrefix: boolean): string[] {
        const { words } = this
        if (!this.isSorted) words.sort()
        this.isSorted = true
        const found = new Set<string>()

        const firstFrom = (
            from: number,
            to: number,
            depth: number,
            letter: number,
        ): number => {
            while (from < to) {
                const middle = (from + to) >>> 1
                // NaN past a word's end, which therefore sorts first.
                if (words[middle]!.charCodeAt(depth) >= letter) to = middle
                else from = middle + 1
            }
            return from
        }

        // words[from..to) share `depth` letters, which account for `used` typed ones.
        const visit = (
            from: number,
            to: number,
            depth: number,
            used: number,
            left: number,
        ): void => {
            if (from === to) return
            if (used === typed.length) {
                if (asPrefix) {
                    for (let at = from; at < to; at++) found.add(words[at]!)
                    return
                }
                if (words[from]!.length === depth) found.add(words[from]!)
            } else {
                const letter = typed.charCodeAt(used)
                const start = firstFrom(from, to, depth, letter)
                if (start < to && words[start]!.charCodeAt(depth) === letter) {
                    const end = firstFrom(start + 1, to, depth, letter + 1)
                    visit(start, end, depth + 1, used + 1, left)
                }
                if (left > 0) visit(from, to, depth, used + 1, left - 1)
            }
            if (left === 0) return
            for (let start = firstFrom(from, to, depth, 0); start < to;) {
                const letter = words[start]!.charCodeAt(depth)
                const end = firstFrom(start, to, depth, letter + 1)
                visit(start, end, depth + 1, used, left - 1)
                if (used < typed.length) {
                    visit(start, end, depth + 1, used + 1, left - 1)
                }
                if (letter === typed.charCodeAt(used + 1)) {
                    const swapped = typed.charCodeAt(used)
                    const first = firstFrom(start, end, depth + 1, swapped)
                    const last = firstFrom(first, end, depth + 1, swapped + 1)
                    visit(first, last, depth + 2, used + 2, left - 1)
                }
                start = end
            }
        }

        visit(0, words.length, 0, 0, edits)
        return [...found]
    }
}
