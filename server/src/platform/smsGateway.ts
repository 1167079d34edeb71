import { Outage } from "./errors"
import type { SmsSender } from "./messengers"

const TIMEOUT_MS = 8000

/** Posts `{to, text}` to the operator's gateway. Any 2xx means sent. */
export function createSmsGateway(url: string, token?: string): SmsSender {
    return {
        async send({ to, text }) {
            const response = await fetch(url, {
                method: "POST",
                headers: {
                    "content-type": "application/json",
                    ...(token && { authorization: `Bearer ${token}` }),
                },
                body: JSON.stringify({ to, text }),
                redirect: "manual",
                signal: AbortSignal.timeout(TIMEOUT_MS),
            }).catch((cause: unknown) => {
                throw new Outage("The SMS gateway did not answer", { cause })
            })
            await response.body?.cancel()
            if (!response.ok) {
                throw new Outage(`The SMS gateway answered ${response.status}`)
            }
        },
    }
}
