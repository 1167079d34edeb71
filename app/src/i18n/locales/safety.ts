import { defineTexts } from "../defineTexts"

export const safety = defineTexts({ es: {}, en: {} })
