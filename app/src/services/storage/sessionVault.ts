import AsyncStorage from "@react-native-async-storage/async-storage"
import * as SecureStore from "expo-secure-store"

const KEY = "avalado.session"
const INSTALLED_KEY = "avalado.installed"

export const sessionVault = {
    async read(): Promise<string | null> {
        // The iOS keychain outlives the app, so a new install may find old tokens.
        if (!(await AsyncStorage.getItem(INSTALLED_KEY))) {
            await SecureStore.deleteItemAsync(KEY)
            await AsyncStorage.setItem(INSTALLED_KEY, "true")
        }
        return SecureStore.getItemAsync(KEY)
    },
    write: (text: string): Promise<void> =>
        SecureStore.setItemAsync(KEY, text, {
            keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }),
    clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
}
