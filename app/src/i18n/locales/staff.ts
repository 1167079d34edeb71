import { defineTexts } from "../defineTexts"

export const staff = defineTexts({ es: {}, en: {} })
