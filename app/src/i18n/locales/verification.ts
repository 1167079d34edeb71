import { defineTexts } from "../defineTexts"

export const verification = defineTexts({ es: {}, en: {} })
