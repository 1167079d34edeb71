import { accountApi } from "@avalado/contract/accounts/endpoints"
import { SIGN_OUT_CODES } from "@avalado/contract/accounts/errors"
import type { Session } from "@avalado/contract/accounts/schemas"
import type {
    Endpoint,
    RequestOf,
    ResponseOf,
} from "@avalado/contract/core/endpoint"
import { commonErrors } from "@avalado/contract/core/errors"
import type { AxiosRequestConfig } from "axios"
import { i18n } from "../../i18n/i18n"
import { endSession, getSession, saveSession } from "../../store/sessionStore"
import { ApiError, hasCode } from "./ApiError"
import { type CallOptions, send, sendTo } from "./http"

const UNAUTHENTICATED = commonErrors.unauthenticated.code

let renewal: { of: string; token: Promise<string> } | undefined

function signedOutError(): ApiError {
    return new ApiError(401, {
        code: UNAUTHENTICATED,
        message: i18n.t("errors.sessionEnded"),
    })
}

function isStillSignedIn(session: Session): boolean {
    return getSession()?.user.id === session.user.id
}

function endIfBarred(session: Session, error: unknown): void {
    if (
        error instanceof ApiError &&
        SIGN_OUT_CODES.includes(error.code) &&
        isStillSignedIn(session)
    ) {
        void endSession(error.message)
    }
}

async function refresh(session: Session): Promise<string> {
    const { refreshToken } = session
    const isCurrent = (): boolean => getSession()?.refreshToken === refreshToken
    try {
        const renewed = await sendTo(accountApi.refresh, {
            body: { refreshToken },
        })
        if (!isCurrent()) throw signedOutError()
        saveSession(renewed)
        return renewed.accessToken
    } catch (error) {
        // A lost reply or a server fault must not sign anyone out.
        if (error instanceof ApiError && error.status === 401 && isCurrent())
            void endSession(signedOutError().message)
        endIfBarred(session, error)
        throw error
    } finally {
        if (renewal?.of === refreshToken) renewal = undefined
    }
}

/** A token to use in place of one that the server refused. Parallel callers share one refresh. */
async function renewAccessToken(refusedToken: string): Promise<string> {
    const session = getSession()
    if (!session) throw signedOutError()
    if (session.accessToken !== refusedToken) return session.accessToken
    if (renewal?.of !== session.refreshToken)
        renewal = { of: session.refreshToken, token: refresh(session) }
    return renewal.token
}

/** Runs a call that needs the token, and once more with a new token if it throws the 401 ApiError. */
export async function withAccessToken<Result>(
    call: (accessToken: string) => Promise<Result>,
): Promise<Result> {
    const session = getSession()
    if (!session) throw signedOutError()
    try {
        return await call(session.accessToken).catch(async (error: unknown) => {
            if (!hasCode(error, UNAUTHENTICATED) || !isStillSignedIn(session))
                throw error
            return call(await renewAccessToken(session.accessToken))
        })
    } catch (error) {
        endIfBarred(session, error)
        throw error
    }
}

export function callApi<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options: CallOptions = {},
): Promise<ResponseOf<E>> {
    if (endpoint.access === "public") return sendTo(endpoint, request, options)
    return withAccessToken((accessToken) =>
        sendTo(endpoint, request, { ...options, accessToken }),
    )
}

/** For what is not JSON, such as an upload or an ID photo. */
export function requestSignedIn<Data>(
    config: AxiosRequestConfig,
): Promise<Data> {
    return withAccessToken((accessToken) => send<Data>(config, accessToken))
}
