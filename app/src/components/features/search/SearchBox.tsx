import { LONGEST_QUERY } from "@avalado/contract/places/schemas"
import {
    type ReactElement,
    useEffect,
    useEffectEvent,
    useRef,
    useState,
} from "react"
import { useTranslation } from "react-i18next"
import { SearchPill } from "../../common/SearchPill"

/** Joins a burst of keys into one search, and is too short to feel. */
const PAUSE_MS = 40

interface SearchBoxProps {
    value: string
    onChange: (text: string) => void
    onSubmit: (text: string) => void
}

/** Holds what is being typed, so that a key redraws only the box. */
export function SearchBox({
    value,
    onChange,
    onSubmit,
}: SearchBoxProps): ReactElement {
    const { t } = useTranslation("search")
    const [draft, setDraft] = useState(value)
    const reported = useRef(value)
    const report = useEffectEvent((text: string) => {
        reported.current = text
        onChange(text)
    })

    useEffect(() => {
        if (draft === reported.current) return undefined
        const timer = setTimeout(() => report(draft), PAUSE_MS)
        return () => clearTimeout(timer)
    }, [draft])

    // A chip or a link changed the text. Our own report must not undo later keys.
    useEffect(() => {
        if (value === reported.current) return
        reported.current = value
        setDraft(value)
    }, [value])

    return (
        <SearchPill
            label={t("box")}
            value={draft}
            onChange={setDraft}
            onSubmit={() => onSubmit(draft)}
            maxLength={LONGEST_QUERY}
        />
    )
}
