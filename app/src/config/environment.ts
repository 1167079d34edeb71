import Constants from "expo-constants"

// To a phone, localhost is the phone. In development, Expo names the computer.
const COMPUTER = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost"

/** The server's origin, without a closing slash. */
export const SERVER_URL: string = (
    process.env.EXPO_PUBLIC_API_URL || `http://${COMPUTER}:3000`
).replace(/\/+$/, "")
