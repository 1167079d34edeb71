import { defineTexts } from "../defineTexts"

export const search = defineTexts({ es: {}, en: {} })
