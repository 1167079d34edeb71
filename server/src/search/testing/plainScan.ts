import { eq } from "drizzle-orm"
import { blocks, users } from "../../accounts/tables"
import { findPlace } from "../../places/places"
import type { Db } from "../../platform/database/types"
import { profiles } from "../../profiles/tables"
import { searchSlots } from "../tables"

type Row = Awaited<ReturnType<typeof readRows>>[number]

function readRows(db: Db) {
    return db
        .select({ user: users, profile: profiles })
        .from(profiles)
        .innerJoin(users, eq(users.id, profiles.userId))
        .innerJoin(searchSlots, eq(searchSlots.userId, profiles.userId))
        .orderBy(searchSlots.slot)
}

/** What a typed word means, stated without the index: its cost for a row, or Infinity. */
interface WordRule {
    cost(row: Row): number
    specialty?: string
}

const named = (costs: Record<string, number>): WordRule => ({
    cost: ({ user }) =>
        Math.min(
            ...user.displayName!.split(" ").map((w) => costs[w] ?? Infinity),
        ),
})
const practising = (profession: string): WordRule => ({
    cost: ({ profile }) => (profile.profession === profession ? 0 : Infinity),
})
const specialised = (specialty: string): WordRule => ({
    cost: ({ profile }) =>
        profile.specialties.includes(specialty) ? 0 : Infinity,
    specialty,
})

export const GIVEN_NAMES = ["Fernando", "Rebeca", "Xóchitl"]
export const SURNAMES = ["Vázquez", "Vásquez", "Muñoz", "Quintanilla"]
export const SPECIALTIES = [
    "Cardiología",
    "Urología",
    "Neurología",
    "Acupuntura",
]
export const WORDS: Record<string, WordRule> = {
    vazquez: named({ Vázquez: 0, Vásquez: 3 }),
    basques: named({ Vázquez: 3, Vásquez: 3 }),
    MUÑOZ: named({ Muñoz: 0 }),
    rebeca: named({ Rebeca: 0 }),
    fernadno: named({ Fernando: 7 }),
    "q.": named({ Quintanilla: 2 }),
    abogadas: practising("abogado"),
    médico: practising("medico"),
    cardióloga: specialised("Cardiología"),
    urologo: specialised("Urología"),
    acupunturista: specialised("Acupuntura"),
}

export interface Question {
    words: string[]
    city: string
    verified: boolean
    sort: "relevance" | "rating"
}

/** The answer from reading every row of the database. */
export async function plainScan(db: Db, viewerId: string, question: Question) {
    const rules = question.words.map((word) => WORDS[word]!)
    const pairs = await db.select().from(blocks)
    const isBlocked = (id: string) =>
        pairs.some(({ blockerId, blockedId }) =>
            [id, viewerId].every((each) =>
                [blockerId, blockedId].includes(each),
            ),
        ) && id !== viewerId
    const cities = findPlace(question.city)?.municipalityIds
    const found = (await readRows(db))
        .filter(({ user }) => user.status === "active" && !isBlocked(user.id))
        .filter(({ profile }) => cities?.includes(profile.city) ?? true)
        .map((row) => {
            const { ratingAvg, ratingCount, badges, verifiedState } =
                row.profile
            const cost = rules.reduce((sum, rule) => sum + rule.cost(row), 0)
            const isVerified = verifiedState === "verified"
            const isBacked =
                isVerified &&
                rules.some((rule) =>
                    badges.some((b) => b.specialty === rule.specialty),
                )
            const weighted = (ratingAvg * ratingCount + 20) / (ratingCount + 5)
            const keys =
                question.sort === "rating"
                    ? [ratingAvg, ratingCount]
                    : [
                          -cost,
                          +isBacked,
                          +isVerified,
                          Number(weighted.toFixed(5)),
                      ]
            return { ...row.user, cost, isVerified, keys }
        })
        .filter(({ cost }) => cost < Infinity)
        .sort(
            (a, b) =>
                b.keys.map((key, at) => key - a.keys[at]!).find(Boolean) ?? 0,
        )
    return {
        total: found.length,
        verifiedTotal: found.filter((each) => each.isVerified).length,
        people: found
            .filter((each) => each.isVerified || !question.verified)
            .map((each) => `${each.displayName} ${each.id}`),
    }
}
