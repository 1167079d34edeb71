import { defineTexts } from "../defineTexts"

export const security = defineTexts({ es: {}, en: {} })
