import { accountApi } from "@avalado/contract/accounts/endpoints"
import type { Session } from "@avalado/contract/accounts/schemas"
import { endSession, getSession } from "../../store/sessionStore"
import { createLogger } from "../monitoring/logger"
import { sendTo } from "./http"

const log = createLogger("sign-out")

async function revoke({ accessToken, refreshToken }: Session): Promise<void> {
    await sendTo(accountApi.logout, {}, { accessToken }).catch(async () => {
        const renewed = await sendTo(accountApi.refresh, {
            body: { refreshToken },
        })
        await sendTo(
            accountApi.logout,
            {},
            { accessToken: renewed.accessToken },
        )
    })
}

/** Leaves at once, even offline, and tells the server in the background. */
export function signOut(): void {
    const session = getSession()
    if (!session) return
    endSession()
        .then(() => revoke(session))
        .catch((error) => log.warn("Could not tell the server", error))
}
