import { defineTexts } from "../defineTexts"

export const booking = defineTexts({ es: {}, en: {} })
