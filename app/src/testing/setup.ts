import "react-native-gesture-handler/jestSetup"
import "./mocks"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { onlineManager } from "@tanstack/react-query"
import { cleanup, configure } from "@testing-library/react-native"
import { startOfflineCache } from "../services/api/offlineCache"
import { queryClient } from "../services/api/queryClient"
import { endSession, useSessionStore } from "../store/sessionStore"
import { resetFakeApi } from "./fakeApi"
import { disk, sendUpload } from "./fakeDisk"

// The first use of a screen compiles it.
configure({ asyncUtilTimeout: 15_000 })
startOfflineCache()
queryClient.setDefaultOptions({
    ...queryClient.getDefaultOptions(),
    mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: 0 },
})

beforeEach(resetFakeApi)

afterEach(async () => {
    cleanup()
    await endSession()
    useSessionStore.setState({ notice: null })
    queryClient.clear()
    onlineManager.setOnline(true)
    await AsyncStorage.clear()
    disk.clear()
    sendUpload.mockReset()
})
