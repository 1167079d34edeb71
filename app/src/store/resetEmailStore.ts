import { create } from "zustand"

/** Carries the email typed on Welcome to the reset screen, outside its address. */
export const useResetEmailStore = create<{ email: string }>(() => ({
    email: "",
}))
