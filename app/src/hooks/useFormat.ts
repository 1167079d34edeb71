import { useMemo } from "react"
import { createFormat, type Format } from "../utils/format"
import { useLanguage } from "./useLanguage"

export function useFormat(): Format {
    const language = useLanguage()
    return useMemo(() => createFormat(language), [language])
}
