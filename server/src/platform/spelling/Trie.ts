const ROOT = 0
/** The root is nobody's child or sibling. */
const NONE = 0

// A node is four numbers in a row. WORD counts from 1.
const LETTER = 0
const CHILD = 1
const SIBLING = 2
const WORD = 3
const NODE_SIZE = 4

/** Distinct words, in one flat array so that a search for typos stays in the cache. */
export class Trie {
    private nodes = new Int32Array(NODE_SIZE * 64)
    private end = NODE_SIZE
    private readonly words = [""]

    add(word: string): void {
        const node = this.grow(word)
        this.nodes[node + WORD] = this.words.push(word) - 1
    }

    remove(word: string): void {
        const node = this.grow(word)
        this.words[this.nodes[node + WORD]!] = ""
        this.nodes[node + WORD] = 0
    }

    /**
     * The words within `edits` insertions, deletions, replacements or swaps of
     * `typed`; with `asPrefix`, the words that begin so.
     */
    near(typed: string, edits: number, asPrefix: boolean): string[] {
        const { nodes, words } = this
        const found = new Set<string>()

        const childOf = (node: number, letter: number): number => {
            let child = nodes[node + CHILD]!
            while (child !== NONE && nodes[child + LETTER]! < letter) {
                child = nodes[child + SIBLING]!
            }
            return nodes[child + LETTER] === letter ? child : NONE
        }

        const collect = (node: number): void => {
            const word = nodes[node + WORD]!
            if (word > 0) found.add(words[word]!)
            let child = asPrefix ? nodes[node + CHILD]! : NONE
            for (; child !== NONE; child = nodes[child + SIBLING]!)
                collect(child)
        }

        // The letters down to `node` account for `used` typed ones.
        const visit = (node: number, used: number, left: number): void => {
            const isSpent = used === typed.length
            if (isSpent) collect(node)
            else {
                const next = childOf(node, typed.charCodeAt(used))
                if (next !== NONE) visit(next, used + 1, left)
                if (left > 0) visit(node, used + 1, left - 1)
            }
            if (left === 0 || (isSpent && asPrefix)) return
            let child = nodes[node + CHILD]!
            for (; child !== NONE; child = nodes[child + SIBLING]!) {
                visit(child, used, left - 1)
                if (!isSpent) visit(child, used + 1, left - 1)
                if (used + 1 >= typed.length) continue
                if (nodes[child + LETTER] !== typed.charCodeAt(used + 1))
                    continue
                const swapped = childOf(child, typed.charCodeAt(used))
                if (swapped !== NONE) visit(swapped, used + 2, left - 1)
            }
        }

        visit(ROOT, 0, edits)
        return [...found]
    }

    /** The word's node, made if need be. Siblings stay in order. */
    private grow(word: string): number {
        const room = this.end + word.length * NODE_SIZE
        if (room > this.nodes.length) {
            const old = this.nodes
            this.nodes = new Int32Array(Math.ceil(room * 1.25))
            this.nodes.set(old)
        }
        const { nodes } = this
        let node = ROOT
        for (let at = 0; at < word.length; at++) {
            const letter = word.charCodeAt(at)
            let link = node + CHILD
            while (
                (node = nodes[link]!) !== NONE &&
                nodes[node + LETTER]! < letter
            ) {
                link = node + SIBLING
            }
            if (node !== NONE && nodes[node + LETTER] === letter) continue
            nodes[this.end + LETTER] = letter
            nodes[this.end + SIBLING] = node
            node = nodes[link] = this.end
            this.end += NODE_SIZE
        }
        return node
    }
}
