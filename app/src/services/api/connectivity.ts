import NetInfo from "@react-native-community/netinfo"
import { focusManager, onlineManager } from "@tanstack/react-query"
import { AppState } from "react-native"
import { serverUrl } from "./http"

/** Tells the query cache when the phone loses its network, and when the app returns to the front. */
export function watchConnectivity(): void {
    NetInfo.configure({
        reachabilityUrl: serverUrl("/health"),
        reachabilityMethod: "GET",
        // Android's own verdict comes first, and is "no" on any network that cannot reach Google.
        async reachabilityTest({ ok }) {
            onlineManager.setOnline(ok)
            return ok
        },
        useNativeReachability: false,
    })
    onlineManager.setEventListener((setIsOnline) =>
        NetInfo.addEventListener((state) =>
            setIsOnline(
                state.isConnected !== false &&
                    state.isInternetReachable !== false,
            ),
        ),
    )
    AppState.addEventListener("change", (state) => {
        focusManager.setFocused(state === "active")
        if (state === "active") void NetInfo.refresh()
    })
}
