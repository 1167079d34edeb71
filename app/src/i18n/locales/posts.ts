import { defineTexts } from "../defineTexts"

export const posts = defineTexts({ es: {}, en: {} })
