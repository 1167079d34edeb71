import { accountApi } from "@avalado/contract/accounts/endpoints"
import { type ReactElement, useEffect } from "react"
import { RealtimeHost } from "../components/features/chat/RealtimeHost"
import { ReportHost } from "../components/features/safety/ReportHost"
import { useAccountLanguage } from "../hooks/useAccountLanguage"
import { useApiQuery } from "../hooks/useApiQuery"
import { setUser } from "../store/sessionStore"

/** What runs beside the screens while someone is signed in. */
export function MemberHosts(): ReactElement {
    const { data: user } = useApiQuery(accountApi.me, {})
    useEffect(() => user && setUser(user), [user])
    useAccountLanguage(user)
    return (
        <>
            <RealtimeHost />
            <ReportHost />
        </>
    )
}
