import { accountApi } from "@avalado/contract/accounts/endpoints"
import { act, renderHook } from "@testing-library/react-native"
import { AppProviders } from "../context/AppProviders"
import { startSession } from "../store/sessionStore"
import { answer, NO_REPLY } from "../testing/fakeApi"
import { sessionOf } from "../testing/sessions"
import { useApiMutation } from "./useApiMutation"

test("a retry keeps its idempotency key; a changed or a new request gets another", async () => {
    await startSession(sessionOf())
    const route = answer(accountApi.setPreferences, {})
        .mockRejectedValueOnce(NO_REPLY)
        .mockRejectedValueOnce(NO_REPLY)
    const { result } = renderHook(
        () => useApiMutation(accountApi.setPreferences),
        { wrapper: AppProviders },
    )

    for (const language of ["es", "es", "en", "en"] as const) {
        await act(() =>
            result.current.run({ body: { language } }).catch(() => undefined),
        )
    }

    const [first, retry, changed, again] = route.mock.calls.map(
        ([{ headers }]) => headers["Idempotency-Key"],
    )
    expect(retry).toBe(first)
    expect(new Set([first, changed, again]).size).toBe(3)
})
