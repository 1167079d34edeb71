import { blockApi } from "@avalado/contract/accounts/blocks"
import { accountApi } from "@avalado/contract/accounts/endpoints"
import { recoveryApi } from "@avalado/contract/accounts/recovery"
import { secondFactorApi } from "@avalado/contract/accounts/secondFactor"
import type { Context } from "../platform/context"
import type { Feature } from "../platform/feature"
import type { Api } from "../platform/http/api"
import { languageOf } from "../platform/http/language"
import { block, listBlocked, unblock } from "./blocks"
import {
    confirmEmail,
    mustConfirmEmail,
    resendConfirmation,
} from "./emailConfirmation"
import { readLegalDocument } from "./legal"
import { requestReset, resetPassword } from "./passwordReset"
import { checkPassword, logIn, register } from "./passwords"
import { sendCode, sweepPhoneCodes, verifyCode } from "./phoneCodes"
import { beginEnrolment, removeSecondFactor } from "./secondFactor"
import { endSession, refreshSession, sweepSessions } from "./sessions"
import { acceptTerms } from "./terms"
import { readUser, toUser, updateUser } from "./users"

function addSignInRoutes({ route }: Api, context: Context): void {
    const { settings } = context
    route(accountApi.serverInfo, () => ({
        isDemo: settings.mode === "demo",
        hasPhoneSignIn: context.sms !== null,
        hasMail: context.mail !== null,
        publicUrl: context.publicUrl,
        registryUrl: settings.REGISTRY_URL,
        operator: {
            name: settings.OPERATOR_NAME,
            contact: settings.OPERATOR_CONTACT,
        },
    }))
    route(accountApi.legalDocument, ({ params, request }) =>
        readLegalDocument(settings, params.name, languageOf(request)),
    )
    route(accountApi.register, ({ body, request }) =>
        register(context, body, languageOf(request)),
    )
    route(accountApi.login, ({ body }) => logIn(context, body))
    route(accountApi.requestCode, ({ body, request }) =>
        sendCode(context, body.phone, languageOf(request)),
    )
    route(accountApi.verifyCode, ({ body, request }) =>
        verifyCode(context, body, languageOf(request)),
    )
    route(accountApi.refresh, ({ body }) =>
        refreshSession(context, body.refreshToken),
    )
    route(accountApi.logout, ({ caller }) =>
        endSession(context.db, caller.sessionId),
    )
}

function addRecoveryRoutes({ route }: Api, context: Context): void {
    route(secondFactorApi.enrol, async ({ body }) =>
        beginEnrolment(context, await checkPassword(context, body)),
    )
    route(recoveryApi.requestReset, ({ body }) =>
        requestReset(context, body.email),
    )
    route(recoveryApi.resetPassword, ({ body }) => resetPassword(context, body))
    route(recoveryApi.emailState, async ({ caller }) => ({
        mustConfirm: mustConfirmEmail(
            context,
            await readUser(context.db, caller.id),
        ),
    }))
    route(recoveryApi.resendConfirmation, ({ caller }) =>
        resendConfirmation(context, caller.id),
    )
    route(recoveryApi.confirmEmail, ({ body }) =>
        confirmEmail(context, body.token),
    )
}

function addAccountRoutes({ route }: Api, context: Context): void {
    route(accountApi.me, async ({ caller }) =>
        toUser(await readUser(context.db, caller.id)),
    )
    route(accountApi.acceptTerms, ({ caller, body }) =>
        acceptTerms(context, caller, body),
    )
    route(accountApi.setPreferences, async ({ caller, body }) =>
        toUser(await updateUser(context.db, caller.id, body)),
    )
    route(blockApi.list, ({ caller, query }) =>
        listBlocked(context, caller.id, query),
    )
    route(blockApi.block, ({ caller, params }) =>
        block(context, caller.id, params.userId),
    )
    route(blockApi.unblock, ({ caller, params }) =>
        unblock(context, caller.id, params.userId),
    )
}

export const accountsFeature: Feature = {
    setUp(api, context) {
        addSignInRoutes(api, context)
        addRecoveryRoutes(api, context)
        addAccountRoutes(api, context)
        context.hooks.add({
            accountErased: (tx, { userId }) => removeSecondFactor(tx, userId),
        })
    },
    sweeps: { sweepSessions, sweepPhoneCodes },
}
