import {
    CONFIRMATION_LINK,
    mailLink,
    RESET_LINK,
} from "../../accounts/mailedLinks"
import { sendCode } from "../../accounts/phoneCodes"
import { readUser } from "../../accounts/users"
import { type Actor, freshAddresses, PASSWORD } from "./cast"
import { bare, listing, naming, type Samples } from "./sample"
import type { Scene } from "./scene"

const emailOf = (caller: Actor | null) => (caller ?? freshAddresses()).email
const phoneOf = (caller: Actor | null) => (caller ?? freshAddresses()).phone
const signIn = (_: Scene, caller: Actor | null) => ({
    body: { email: emailOf(caller), password: PASSWORD },
})

/** Takes the place of mail or SMS, and keeps the last text. */
function listener() {
    const heard = {
        text: "",
        check: async () => undefined,
        send: async ({ text }: { text: string }) => void (heard.text = text),
    }
    return heard
}

async function mailedToken(
    { server }: Scene,
    caller: Actor | null,
    kind: typeof RESET_LINK,
) {
    if (!caller) return "none"
    const mail = listener()
    const user = { ...(await readUser(server.db, caller.id)), ...caller }
    await mailLink({ ...server.context, mail }, kind, user)
    return /token=(\S+)/.exec(mail.text)![1]
}

const ownerAsUser = naming("userId", (scene) => scene.owner())

export const ACCOUNT_SAMPLES: Samples = {
    "GET /health": bare,
    "GET /openapi.json": bare,
    "GET /info": bare,
    "GET /legal/:name": () => ({ params: { name: "privacy" } }),
    "GET /app": bare,
    "GET /app/* (a file that is not there)": () => ({
        params: { "*": "missing.js" },
    }),
    "POST /auth/register": (_, caller) => ({
        body: { email: emailOf(caller), password: "otra contraseña" },
    }),
    "POST /auth/login": signIn,
    "POST /auth/totp/enrol": signIn,
    "POST /auth/otp/request": (_, caller) => ({
        body: { phone: phoneOf(caller) },
    }),
    async "POST /auth/otp/verify"({ server }, caller) {
        const [phone, sms] = [phoneOf(caller), listener()]
        await sendCode({ ...server.context, sms }, phone, "en")
        return { body: { phone, code: /\d+/.exec(sms.text)![0] } }
    },
    "POST /auth/refresh": (_, caller) => ({
        body: { refreshToken: caller?.session.refreshToken ?? "none" },
    }),
    "POST /auth/reset/request": (_, caller) => ({
        body: { email: emailOf(caller) },
    }),
    "POST /auth/reset": async (scene, caller) => ({
        body: {
            token: await mailedToken(scene, caller, RESET_LINK),
            password: PASSWORD,
        },
    }),
    "POST /auth/confirm-email": async (scene, caller) => ({
        body: { token: await mailedToken(scene, caller, CONFIRMATION_LINK) },
    }),
    "POST /auth/logout": bare,
    "GET /me": bare,
    "DELETE /me": bare,
    "GET /me/email": bare,
    "POST /me/email/resend": bare,
    "PUT /me/terms": () => ({
        body: { displayName: "Ana", birthDate: "1990-05-17", accepted: true },
    }),
    "PATCH /me": () => ({
        body: { language: "en", notificationsEnabled: false },
    }),
    "GET /blocks": listing(),
    "PUT /blocks/:userId": ownerAsUser,
    "DELETE /blocks/:userId": ownerAsUser,
    "GET /me/last-block": bare,

    "GET /notifications": listing((scene) => scene.requested()),
    "GET /notifications/unread": bare,
    "POST /notifications/:id/read": naming("id", async (scene) => {
        await scene.requested()
        return (await (await scene.owner()).get("/notifications")).body.items[0]
    }),
    "POST /notifications/read": () => ({
        body: { upTo: "2027-02-01T12:00:00Z" },
    }),
    "PUT /me/device-token": () => ({
        body: { token: "device-token-1", platform: "ios" },
    }),
    "DELETE /me/device-token": bare,

    "POST /reports": async ({ owner }) => ({
        body: {
            targetType: "profile",
            targetId: (await owner()).id,
            reason: "other",
            note: "No contesta",
        },
    }),
    "GET /staff/reports": listing((scene) => scene.report()),
    "POST /staff/reports/:id/:action": async ({ report }) => ({
        params: { id: (await report()).id, action: "remove" },
    }),
    "POST /staff/actions": async ({ post }) => ({
        body: {
            targetType: "post",
            targetId: (await post()).id,
            action: "remove",
        },
    }),
    "GET /staff/suspensions": listing((scene) => scene.suspended()),
    "DELETE /staff/suspensions/:userId": naming("userId", (scene) =>
        scene.once("suspended", scene.hireSuspended),
    ),
}
