import { defineTexts } from "../defineTexts"
import { bookingEn } from "./bookingEn"
import { bookingEs } from "./bookingEs"

export const booking = defineTexts({ es: bookingEs, en: bookingEn })
