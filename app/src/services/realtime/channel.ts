import { accountApi } from "@avalado/contract/accounts/endpoints"
import { type Channel, createChannel } from "@avalado/contract/realtime/channel"
import { SOCKET_PATH, SOCKET_PROTOCOL } from "@avalado/contract/realtime/events"
import { i18n } from "../../i18n/i18n"
import { onSignOut } from "../../store/sessionStore"
import { withAccessToken } from "../api/client"
import { sendTo, serverUrl } from "../api/http"

/** A refused handshake gives no reason, so a plain call renews the token, or signs out, first. */
function dial(): Promise<WebSocket> {
    return withAccessToken(async (accessToken) => {
        await sendTo(accountApi.me, {}, { accessToken })
        const url = serverUrl(SOCKET_PATH).replace(/^http/, "ws")
        return new WebSocket(`${url}?language=${i18n.language}`, [
            SOCKET_PROTOCOL,
            accessToken,
        ])
    })
}

/** The app's one socket. */
export const channel: Channel = createChannel(dial)

onSignOut(channel.stop)
