import { accountApi } from "@avalado/contract/accounts/endpoints"
import { accountErrors } from "@avalado/contract/accounts/errors"
import { commonErrors } from "@avalado/contract/core/errors"
import { AxiosError } from "axios"
import {
    endSession,
    getSession,
    startSession,
    useSessionStore,
} from "../../store/sessionStore"
import { answer, NO_REPLY, refuse } from "../../testing/fakeApi"
import { sessionOf } from "../../testing/sessions"
import { callApi } from "./client"
import { http } from "./http"

const renewed = {
    ...sessionOf(),
    accessToken: "access-2",
    refreshToken: "refresh-2",
}
const readMe = () => callApi(accountApi.me, {})

function expireFirstToken() {
    return answer(accountApi.me, ({ headers }) =>
        headers.Authorization === "Bearer access-2"
            ? renewed.user
            : Promise.reject(commonErrors.unauthenticated),
    )
}

beforeEach(() => startSession(sessionOf()))

test("a token that expires under three calls is refreshed once, and all three are answered", async () => {
    expireFirstToken()
    const refresh = answer(accountApi.refresh, renewed)

    expect(await Promise.all([readMe(), readMe(), readMe()])).toEqual([
        renewed.user,
        renewed.user,
        renewed.user,
    ])
    expect(refresh).toHaveBeenCalledTimes(1)
    expect(getSession()).toEqual(renewed)
})

test("a refresh whose reply is lost signs nobody out, and is tried again", async () => {
    expireFirstToken()
    answer(accountApi.refresh, renewed).mockRejectedValueOnce(NO_REPLY)

    await expect(readMe()).rejects.toMatchObject({ code: "network" })
    expect(await readMe()).toEqual(renewed.user)
})

test("a refused refresh signs out with a message", async () => {
    expireFirstToken()
    refuse(accountApi.refresh, commonErrors.unauthenticated)

    await expect(readMe()).rejects.toMatchObject({ status: 401 })
    expect(useSessionStore.getState()).toMatchObject({
        session: null,
        notice: "Your session has ended. Sign in again.",
    })
})

test("a refresh that answers after sign-out does not sign back in", async () => {
    expireFirstToken()
    answer(accountApi.refresh, () => endSession().then(() => renewed))

    await expect(readMe()).rejects.toMatchObject({ status: 401 })
    expect(getSession()).toBeNull()
})

test("one account's call is never repeated with the next account's token", async () => {
    const next = { ...renewed, user: sessionOf({ id: "someone-else" }).user }
    const me = answer(accountApi.me, async () => {
        await endSession()
        await startSession(next)
        throw commonErrors.unauthenticated
    })

    await expect(readMe()).rejects.toMatchObject({ status: 401 })
    expect(me).toHaveBeenCalledTimes(1)
    expect(getSession()).toEqual(next)
})

test.each([accountErrors.account_suspended, accountErrors.account_deleted])(
    "$code signs out with the server's message",
    async (kind) => {
        refuse(accountApi.me, kind)
        await expect(readMe()).rejects.toMatchObject({ code: kind.code })
        expect(useSessionStore.getState()).toMatchObject({
            session: null,
            notice: kind.en,
        })
    },
)

test("any other 403 leaves the account signed in", async () => {
    refuse(accountApi.me, commonErrors.forbidden)
    await expect(readMe()).rejects.toMatchObject({ status: 403 })
    expect(getSession()).not.toBeNull()
})

test("a network error after 15 seconds, as Android reports its timeout, is a timeout", async () => {
    const now = jest.spyOn(Date, "now")
    answer(accountApi.me, () => {
        now.mockReturnValue(Date.now() + 15_000)
        throw new AxiosError("Network Error", "ERR_NETWORK", {
            ...http.defaults,
        })
    })
    await expect(readMe()).rejects.toMatchObject({ code: "timeout" })
    now.mockRestore()
})

test("a timeout is told apart from a missing network", async () => {
    answer(accountApi.me, () =>
        Promise.reject(new AxiosError("timeout", "ETIMEDOUT")),
    )
    await expect(readMe()).rejects.toMatchObject({
        code: "timeout",
        message: "The server took too long to answer. Try again.",
    })
})
