import NetInfo from "@react-native-community/netinfo"
import { onlineManager } from "@tanstack/react-query"
import { watchConnectivity } from "./connectivity"

test("an answer from the server outweighs Android's verdict on the network", async () => {
    watchConnectivity()
    const [[report]] = jest.mocked(NetInfo.addEventListener).mock.calls
    const [[probe]] = jest.mocked(NetInfo.configure).mock.calls
    expect(probe.reachabilityUrl).toBe("http://localhost:3000/health")

    report({ isConnected: true, isInternetReachable: false })
    expect(onlineManager.isOnline()).toBe(false)
    await probe.reachabilityTest({ ok: true })
    expect(onlineManager.isOnline()).toBe(true)
})
