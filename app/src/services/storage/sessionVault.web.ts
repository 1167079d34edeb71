const KEY = "avalado.session"

/** A browser has no keychain, so the sign-in lasts as long as the tab. */
export const sessionVault = {
    read: async (): Promise<string | null> => sessionStorage.getItem(KEY),
    write: async (text: string): Promise<void> =>
        sessionStorage.setItem(KEY, text),
    clear: async (): Promise<void> => sessionStorage.removeItem(KEY),
}
