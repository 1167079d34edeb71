import { basename } from "node:path"
import { freshLicenseNumber, ID_FINDINGS } from "../credentials"
import { uploadImage } from "../media"
import { ok } from "../requests"
import {
    bare,
    listing,
    listingOwner,
    naming,
    type Sample,
    type Samples,
} from "./sample"
import type { Scene } from "./scene"

const verify = (scene: Scene) => scene.verified()
const waitingCase = naming("professionalId", (scene) =>
    scene.license().then(scene.owner),
)

/** Each of these cases has had one submission, and so is at version 1. */
const deciding =
    (kind: "identity" | "license", body: object) =>
    async (scene: Scene): Promise<Sample> => ({
        params: { id: (await scene[kind]()).id },
        body: { version: 1, ...body },
    })

async function publicPage({ owner }: Scene, publicWebListed: boolean) {
    const { slug } = await ok(
        (await owner()).put("/me/listing", { publicWebListed }),
    )
    return { params: { slug } }
}

const REMARKS = { message: "Gracias", note: "Revisado" }
const CURP = "PELP900517HDFRNB02"

export const DIRECTORY_SAMPLES: Samples = {
    "GET /places": listing(undefined, {
        q: "merida",
        kind: "municipality",
        recent: "31050,09003",
    }),
    "GET /places/:id": () => ({ params: { id: "31050" } }),
    "GET /search": listing(verify, {
        q: "psicologo",
        city: "09",
        verified: "true",
        sort: "rating",
    }),
    "GET /search/places": listing(undefined, {
        q: "coyoacan",
        text: "psicologo",
        verified: "true",
    }),
    "PUT /me/profile": () => ({
        body: {
            displayName: "Ana Ruiz Soto",
            profession: "medico",
            specialties: ["Cardiología"],
            city: "31050",
            bio: "Atiendo a adultos.",
            training: [{ degree: "Medicina", institution: "UADY", year: 2010 }],
            photoUrl: null,
        },
    }),
    "GET /me/profile": bare,
    "PUT /me/listing": () => ({ body: { publicWebListed: true } }),
    "GET /professionals/:id": naming("id", (scene) =>
        scene.verified().then(scene.owner),
    ),
    "GET /professionals/:id (suspended)": naming("id", (scene) =>
        scene.suspended(),
    ),
    "GET /professionals/:id (deleted)": naming("id", (scene) =>
        scene.deleted(),
    ),

    "GET /id-documents/:id": async ({ identity }) => ({
        params: { id: basename((await identity()).docUrls[0]) },
    }),
    "GET /credentials": (scene) => scene.verified().then(bare),
    "POST /credentials (a license)": () => ({
        body: {
            kind: "license",
            licenseNumber: freshLicenseNumber(),
            profession: "psicologo",
            institution: "UNAM",
            specialty: "Psicología clínica",
            replacesId: null,
        },
    }),
    "POST /credentials (an ID)": async ({ once, owner }) => ({
        body: {
            kind: "identity",
            idType: "passport",
            docUrls: [
                await once("photo", async () =>
                    uploadImage(await owner(), "id_document"),
                ),
            ],
        },
    }),
    "DELETE /credentials/:id": naming("id", (scene) => scene.identity()),
    "GET /staff/cases": listing((scene) => scene.license(), {
        q: "pablo",
        kind: "license",
        profession: "psicologo",
        state: "pending",
        mine: "false",
    }),
    "GET /staff/queue": bare,
    "POST /staff/queue/next": async ({ staff }) => ({
        body: {
            kind: "license",
            profession: "dentista",
            skipped: [(await staff()).id],
        },
    }),
    "GET /staff/cases/:professionalId": naming("professionalId", (scene) =>
        scene.verified().then(scene.owner),
    ),
    "GET /staff/cases/:professionalId/history": listingOwner(
        "professionalId",
        (scene) => scene.license(),
    ),
    "POST /staff/cases/:professionalId/claim": waitingCase,
    "DELETE /staff/cases/:professionalId/claim": waitingCase,
    "POST /staff/cases/:professionalId/postpone": waitingCase,
    "POST /staff/credentials/:id/hints": deciding("identity", {
        legalName: ID_FINDINGS.legalName,
        curp: CURP,
        registryName: "PABLO PEREZ LUNA",
        sanction: "Ninguna",
    }),
    "PUT /staff/credentials/:id/registry": deciding("license", {
        registryMatch: true,
        registryName: "PABLO PEREZ LUNA",
        registryTitle: "Licenciatura en Psicología",
        registryInstitution: "UNAM",
        registryYear: 2014,
        sanction: "",
    }),
    "POST /staff/credentials/:id/approve": deciding("identity", {
        ...ID_FINDINGS,
        ...REMARKS,
        curp: CURP,
        specialty: null,
    }),
    "POST /staff/credentials/:id/reject": deciding("license", {
        ...REMARKS,
        reason: "not_in_registry",
        seenState: "pending",
    }),

    "GET /": () => ({
        query: { profession: "psicologo", city: "CDMX", shown: "", cursor: "" },
    }),
    "GET /p/:slug (verified and listed)": (scene) =>
        scene.verified().then(() => publicPage(scene, true)),
    "GET /p/:slug (not listed)": (scene) =>
        scene.verified().then(() => publicPage(scene, false)),
    "GET /p/:slug (not verified)": (scene) => publicPage(scene, true),
    "GET /terms": bare,
    "GET /privacy": bare,
    "GET /contact": bare,
    "GET /delete-account": bare,
    "GET /robots.txt": bare,
    "GET /sitemap.xml": () => ({ query: { from: "a" } }),
    "GET /site/HASH.css": bare,
    "GET /site/icon.svg": bare,
    "GET /site/preview.png": bare,
    "GET /site/inter.woff2": bare,
    "GET /*": () => ({ params: { "*": "nowhere" } }),
}
