import fc from "fast-check"
import { expect, test } from "vitest"
import {
    deskOf,
    editProfile,
    freshLicenseNumber,
    sendLicense,
} from "../testing/credentials"
import { uploadImage } from "../testing/media"
import { createProfessional, createStaff } from "../testing/people"
import { ok, type TestResponse } from "../testing/requests"
import { useServer } from "../testing/useServer"

const server = useServer()

const PROFESSIONS = ["psicologo", "abogado"]
// The first two are one name.
const NAMES = ["Pablo Pérez", "Dr. PABLO PEREZ", "Pedro Pérez"]

interface Entry {
    id: string
    userId: string
    kind: "identity" | "license"
    state: string
    number?: string
    profession?: string
    match?: boolean
}

/** The rule in the manual, written apart from the server's code. */
function createModel() {
    const model = {
        entries: [] as Entry[],
        events: [] as ("submitted" | "approved" | "refused" | "revoked")[],
        displayName: NAMES[0]!,
        profession: PROFESSIONS[0]!,
        all: (kind: string, state: string) =>
            model.entries.filter(
                (entry) => entry.kind === kind && entry.state === state,
            ),
        reopenLicenses() {
            for (const entry of model.all("license", "approved"))
                entry.state = "pending"
            model.forgetMatches()
        },
        forgetMatches() {
            for (const entry of model.all("license", "pending"))
                entry.match = undefined
        },
        verifiedState() {
            const hasOwnLicense = model
                .all("license", "approved")
                .some((entry) => entry.profession === model.profession)
            if (hasOwnLicense && model.all("identity", "approved").length)
                return "verified"
            if (model.events.at(-1) === "revoked") return "unverified"
            if (model.entries.some((entry) => entry.state === "pending"))
                return "pending"
            const decision = model.events.findLast(
                (event) => event !== "submitted",
            )
            return decision === "refused" ? "rejected" : "unverified"
        },
    }
    return model
}

async function startRun() {
    const [person, staff] = [
        await createProfessional(server, { displayName: NAMES[0] }),
        await createStaff(server),
    ]
    const [desk, model] = [deskOf(staff), createModel()]
    const numbers = [
        freshLicenseNumber(),
        freshLicenseNumber(),
        freshLicenseNumber(),
    ]

    async function attempt(call: Promise<TestResponse>, isAllowed: boolean) {
        const { status, body } = await call
        expect(status < 300 ? "done" : status).toBe(isAllowed ? "done" : 409)
        return isAllowed && (body || true)
    }
    function add(sent: Entry | false, details: Partial<Entry> = {}) {
        if (!sent) return
        model.entries.push({ ...sent, ...details })
        model.events.push("submitted")
    }
    const onEntry =
        (
            states: string[],
            act: (entry: Entry, pick: number) => Promise<void>,
        ) =>
        async (pick: number) => {
            const likely = model.entries.filter(({ state }) =>
                states.includes(state),
            )
            const pool = pick % 7 === 0 ? model.entries : likely
            if (pool.length > 0) await act(pool[pick % pool.length]!, pick)
        }
    const saveProfile = () =>
        editProfile(person, {
            displayName: model.displayName,
            profession: model.profession,
        })

    async function refuse(entry: Entry) {
        const isRevocation = entry.state === "approved"
        if (
            !(await attempt(
                desk.reject(entry),
                isRevocation || entry.state === "pending",
            ))
        )
            return
        entry.state = "rejected"
        model.events.push(isRevocation ? "revoked" : "refused")
        if (entry.kind !== "identity") return
        if (isRevocation) model.reopenLicenses()
        else model.forgetMatches()
    }

    const steps = {
        async submitIdentity() {
            const docUrls = [await uploadImage(person, "id_document")]
            const call = person.post("/credentials", {
                kind: "identity",
                idType: "passport",
                docUrls,
            })
            add(await attempt(call, !model.all("identity", "pending").length))
        },
        async submitLicense(pick: number) {
            const [number, profession] = [
                numbers[pick % 3],
                PROFESSIONS[pick % 4 ? 0 : 1],
            ]
            const isHeld = model.entries.some(
                (entry) =>
                    entry.number === number &&
                    ["pending", "approved"].includes(entry.state),
            )
            add(
                await attempt(
                    sendLicense(person, { licenseNumber: number, profession }),
                    !isHeld,
                ),
                { number },
            )
        },
        withdraw: onEntry(["pending"], async (entry) => {
            const isAllowed = ["pending", "withdrawn"].includes(entry.state)
            if (entry.kind === "identity" && entry.state === "pending")
                model.forgetMatches()
            if (
                await attempt(
                    person.delete(`/credentials/${entry.id}`),
                    isAllowed,
                )
            )
                entry.state = "withdrawn"
        }),
        record: onEntry(["pending"], async (entry, pick) => {
            const registryMatch = pick % 5 > 0
            const isAllowed =
                entry.kind === "license" && entry.state === "pending"
            if (await attempt(desk.record(entry, { registryMatch }), isAllowed))
                entry.match = registryMatch
        }),
        approve: onEntry(["pending"], async (entry) => {
            const [identity] = model.all("identity", "approved")
            const isReady =
                entry.kind === "identity" || Boolean(entry.match && identity)
            if (
                !(await attempt(
                    desk.approve(entry),
                    isReady && entry.state === "pending",
                ))
            )
                return
            if (entry.kind === "identity" && identity)
                identity.state = "replaced"
            entry.state = "approved"
            model.events.push("approved")
        }),
        reject: onEntry(["pending"], refuse),
        revoke: onEntry(["approved"], refuse),
        async rename(pick: number) {
            const name = NAMES[pick % 3]!
            if ((name === NAMES[2]) !== (model.displayName === NAMES[2])) {
                const hasNewer = model.all("identity", "pending").length > 0
                for (const entry of model.all("identity", "approved"))
                    entry.state = hasNewer ? "replaced" : "pending"
                model.reopenLicenses()
            }
            model.displayName = name
            await saveProfile()
        },
        async changeProfession(pick: number) {
            model.profession = PROFESSIONS[pick % 2]!
            await saveProfile()
        },
    }

    async function checkAgreement() {
        const expected = model.verifiedState()
        const profile = await ok(staff.get(`/professionals/${person.id}`))
        const { items } = await ok(staff.get("/search?verified=true&limit=50"))
        expect(profile.verifiedState).toBe(expected)
        expect(
            profile.badges
                .map(
                    (badge: { licenseNumber: string }) =>
                        badge.licenseNumber ?? "ID",
                )
                .sort(),
        ).toEqual(
            model.entries
                .filter(({ state }) => state === "approved")
                .map(({ number }) => number ?? "ID")
                .sort(),
        )
        expect(
            items.find(({ userId }: Entry) => userId === person.id)?.badges,
        ).toEqual(expected === "verified" ? profile.badges : undefined)
        return expected
    }
    return { steps, checkAgreement }
}

const WEIGHTS = {
    submitIdentity: 2,
    submitLicense: 2,
    withdraw: 1,
    record: 5,
    approve: 7,
    reject: 1,
    revoke: 1,
    rename: 1,
    changeProfession: 1,
}
const step = fc.tuple(
    fc.constantFrom(
        ...Object.entries(WEIGHTS).flatMap(([name, weight]) =>
            Array(weight).fill(name),
        ),
    ),
    fc.nat(419),
)

test("after any step, the badges, the state and the verified search agree with the rule", async () => {
    const seen = new Set<string>()
    await fc.assert(
        fc.asyncProperty(
            fc.noBias(fc.array(step, { minLength: 30, maxLength: 30 })),
            async (sequence) => {
                const { steps, checkAgreement } = await startRun()
                for (const [name, pick] of sequence) {
                    await steps[name as keyof typeof steps](pick)
                    seen.add(await checkAgreement())
                }
            },
        ),
        { seed: 3, numRuns: Number(process.env.PROPERTY_RUNS ?? 10) },
    )
    expect(seen.size).toBe(4)
}, 600_000)
