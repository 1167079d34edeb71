import { defineTexts } from "../defineTexts"

export const profiles = defineTexts({ es: {}, en: {} })
