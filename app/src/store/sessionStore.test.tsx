import { accountApi } from "@avalado/contract/accounts/endpoints"
import { commonErrors } from "@avalado/contract/core/errors"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, renderHook, waitFor } from "@testing-library/react-native"
import * as SecureStore from "expo-secure-store"
import { AppProviders } from "../context/AppProviders"
import { useApiQuery } from "../hooks/useApiQuery"
import { MOST_CHARACTERS, purgeCache } from "../services/api/offlineCache"
import { keyOf, queryClient } from "../services/api/queryClient"
import { answer, NO_REPLY, refuse } from "../testing/fakeApi"
import { sessionOf } from "../testing/sessions"
import { createUserStore } from "./createUserStore"
import {
    endSession,
    getSession,
    restoreSession,
    startSession,
    useSessionStore,
} from "./sessionStore"

const useDraft = createUserStore({ name: "draft", version: 1 }, () => ({
    text: "",
}))
const routeAt = (path, access = "member") => ({
    ...accountApi.me,
    path,
    access,
})
const FEED = routeAt("/feed")

async function deviceText() {
    return JSON.stringify(
        await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    )
}

async function read(endpoint, options = { persist: true }) {
    const hook = renderHook(() => ({ ...useApiQuery(endpoint, {}, options) }), {
        wrapper: AppProviders,
    })
    await waitFor(() => expect(hook.result.current.isFetching).toBe(false))
    return hook
}

async function restart() {
    useSessionStore.setState({ session: null })
    queryClient.clear()
    await restoreSession()
}

beforeEach(async () => {
    await restoreSession()
    await startSession(sessionOf())
})

test("a restart keeps the sign-in, and a store made later starts with what was saved", async () => {
    useDraft.setState({ text: "Hola" })
    await restart()

    expect(getSession()).toEqual(sessionOf())
    expect(
        createUserStore({ name: "draft", version: 1 }, () => ({
            text: "",
        })).getState(),
    ).toEqual({ text: "Hola" })
    expect(
        createUserStore({ name: "draft", version: 2 }, () => ({
            text: "",
        })).getState(),
    ).toEqual({ text: "" })
})

test("a reinstall clears the tokens that the keychain kept", async () => {
    await AsyncStorage.clear()
    expect(await SecureStore.getItemAsync("avalado.session")).not.toBeNull()
    await restart()

    expect(getSession()).toBeNull()
    expect(await SecureStore.getItemAsync("avalado.session")).toBeNull()
})

test("the next account finds none of the last one's drafts or cache", async () => {
    answer(FEED, "private feed")
    useDraft.setState({ text: "private draft" })
    const { unmount } = await read(FEED)
    await waitFor(async () =>
        expect(await deviceText()).toMatch(/private feed/),
    )
    unmount()

    await endSession()
    expect(await deviceText()).not.toMatch(/private/)
    useDraft.setState({ text: "private and late" })
    await startSession(sessionOf({ id: "next" }))

    expect(useDraft.getState()).toEqual({ text: "" })
    expect(queryClient.getQueryCache().getAll()).toEqual([])
    expect(await deviceText()).not.toMatch(/private/)
})

test("only answers that ask for it reach the device, never staff's, and within the cap", async () => {
    const [staff, search, huge] = [
        routeAt("/staff/cases", "staff"),
        routeAt("/search"),
        routeAt("/huge"),
    ]
    answer(staff, "a case")
    answer(search, "results")
    answer(huge, "x".repeat(MOST_CHARACTERS))
    answer(FEED, "the feed")
    await read(staff)
    await read(search, { persist: false })
    await read(huge)
    await read(FEED)

    await waitFor(async () => expect(await deviceText()).toMatch(/the feed/))
    expect(await deviceText()).not.toMatch(/a case|results|xxx/)
})

test("a cached answer is readable after a restart without a network", async () => {
    answer(FEED, "the feed")
    const { unmount } = await read(FEED)
    await waitFor(async () => expect(await deviceText()).toMatch(/the feed/))
    unmount()
    answer(FEED, () => Promise.reject(NO_REPLY))
    await restart()

    expect((await read(FEED)).result.current).toMatchObject({
        data: "the feed",
        error: { code: "network" },
    })
})

test.each([
    ["a purge", purgeCache],
    ["a 404", () => queryClient.refetchQueries()],
])("%s removes the cached copy", async (_, remove) => {
    answer(FEED, "the feed")
    await read(FEED)
    await waitFor(async () => expect(await deviceText()).toMatch(/the feed/))

    refuse(FEED, commonErrors.not_found)
    await act(remove)

    expect(queryClient.getQueryData(keyOf(FEED, {}))).toBeUndefined()
    await waitFor(async () =>
        expect(await deviceText()).not.toMatch(/the feed/),
    )
})
