import { defineTexts } from "../defineTexts"

export const media = defineTexts({ es: {}, en: {} })
