import { useSyncExternalStore } from "react"
import { channel } from "../../services/realtime/channel"

function subscribe(listener: () => void): () => void {
    const stops = [channel.on("open", listener), channel.on("close", listener)]
    return () => stops.forEach((stop) => stop())
}

export function useIsConnected(): boolean {
    return useSyncExternalStore(subscribe, channel.isOpen)
}
