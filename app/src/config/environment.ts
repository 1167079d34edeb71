/** The server's origin, without a closing slash. */
export const SERVER_URL: string = (
    process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:3000"
).replace(/\/+$/, "")
