import { defineTexts } from "../defineTexts"

export const chat = defineTexts({ es: {}, en: {} })
