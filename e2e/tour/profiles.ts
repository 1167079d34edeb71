import {
    createClient,
    createProfessional,
} from "../../server/src/testing/people"
import { ok } from "../../server/src/testing/requests"
import type { Stop, TourTools } from "../support/tour"

const demoProfile = async ({ account }: TourTools) =>
    `pro/${(await account("professional")).id}`
const newcomer = ({ server }: TourTools) => createClient(server)

export const stops: Stop[] = [
    { name: "profile", as: "client", path: demoProfile, isInDocs: true },
    { name: "own profile", as: "professional", path: demoProfile },
    {
        name: "unverified profile",
        as: "client",
        async path({ server }) {
            const displayName = "María de los Ángeles Villarreal Domínguez"
            return `pro/${(await createProfessional(server, { displayName })).id}`
        },
    },
    {
        name: "missing profile",
        as: "client",
        path: `pro/${crypto.randomUUID()}`,
    },
    {
        name: "setup errors",
        as: newcomer,
        path: "me/profile",
        act: (page) =>
            page.getByRole("button", { name: /Guardar|Save/ }).click(),
    },
    {
        name: "profession sheet",
        as: newcomer,
        path: "me/profile",
        act: (page) => page.getByRole("button", { name: /^Profes/ }).click(),
    },
    { name: "edit", as: "professional", path: "me/profile", isInDocs: true },
    {
        name: "training",
        as: "professional",
        path: "me/profile",
        act: (page) =>
            page
                .getByRole("button", { name: /Agregar formación|Add training/ })
                .scrollIntoViewIfNeeded(),
    },
    { name: "public directory", path: "/?profession=medico&city=guadalajara" },
    {
        name: "public page",
        isInDocs: true,
        async path({ account }) {
            const professional = await account("professional")
            return `/p/${(await ok(professional.get("/me/profile"))).slug}`
        },
    },
    { name: "public deletion page", path: "/delete-account" },
    { name: "public terms", path: "/terms" },
    { name: "public no match", path: "/?city=Atlántida+Perdida" },
    { name: "public missing page", path: "/p/nadie" },
]
