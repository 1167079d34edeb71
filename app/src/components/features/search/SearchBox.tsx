import { LONGEST_QUERY } from "@avalado/contract/places/schemas"
import { type ReactElement, startTransition, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import type { Search } from "../../../hooks/search/useSearch"
import { SearchPill } from "../../common/SearchPill"

/** Holds a text until its answer is in, so that a key redraws only the box, and the answer redraws the screen once. */
export function SearchBox({ search }: { search: Search }): ReactElement {
    const { t } = useTranslation("search")
    const [draft, setDraft] = useState<string>()
    const turn = useRef(0)
    const value = draft ?? search.criteria.q

    function handOver(take: (text: string) => void, text = value): void {
        turn.current++
        take(text)
        setDraft(undefined)
    }

    async function type(text: string): Promise<void> {
        const mine = ++turn.current
        setDraft(text)
        search.hold()
        await search.askAhead(text)
        if (mine !== turn.current) return
        // On a slow phone, the next key cuts this drawing short.
        startTransition(() => handOver(search.type, text))
    }

    return (
        <SearchPill
            label={t("box")}
            value={value}
            onChange={type}
            onSubmit={() => handOver(search.keep)}
            // Browser history must hold the text before another screen opens.
            onBlur={() => handOver((q) => search.change({ q }))}
            maxLength={LONGEST_QUERY}
        />
    )
}
