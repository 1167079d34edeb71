import { createFormat, type Format } from "../utils/format"
import { useLanguage } from "./useLanguage"

const FORMATS = { es: createFormat("es"), en: createFormat("en") }

export function useFormat(): Format {
    return FORMATS[useLanguage()]
}
