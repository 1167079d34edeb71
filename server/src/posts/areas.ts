import type { PlaceSummary } from "@avalado/contract/places/schemas"
import { and, eq, ne } from "drizzle-orm"
import { findMunicipality, findPlace, type Place } from "../places/places"
import { given, preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { found, invalidField } from "../platform/errors"
import { profiles } from "../profiles/tables"
import { chosenCities, posts } from "./tables"

/** Two people are near each other when their cities give the same area. */
export function areaOf(municipalityId: string): string {
    return findMunicipality(municipalityId)?.metroId ?? municipalityId
}

/** Undefined for a place that spans several areas, as every state but Mexico City does. */
export function areaOfPlace(place: Place): string | undefined {
    const [area, another] = new Set(place.municipalityIds.map(areaOf))
    return another ? undefined : area
}

/** Locks the profile against a move until the transaction ends. */
export async function readAuthorArea(
    tx: Db,
    authorId: string,
): Promise<string> {
    const [profile] = await tx
        .select({ city: profiles.city })
        .from(profiles)
        .where(eq(profiles.userId, authorId))
        .for("share")
    return areaOf(found(profile).city)
}

export async function movePostsWithAuthor(
    tx: Db,
    authorId: string,
): Promise<void> {
    const area = await readAuthorArea(tx, authorId)
    await tx
        .update(posts)
        .set({ area })
        .where(and(eq(posts.authorId, authorId), ne(posts.area, area)))
}

const chosenCity = preparedOnce((db) =>
    db
        .select()
        .from(chosenCities)
        .where(eq(chosenCities.userId, given("userId")))
        .prepare("chosen_city"),
)

export async function readChosenCity(
    db: Db,
    userId: string,
): Promise<Place | null> {
    const [row] = await chosenCity(db).execute({ userId })
    return (row && findPlace(row.placeId)) ?? null
}

export async function chooseCity(
    db: Db,
    userId: string,
    placeId: string | null,
): Promise<PlaceSummary | null> {
    if (placeId === null) {
        await db.delete(chosenCities).where(eq(chosenCities.userId, userId))
        return null
    }
    const place = findPlace(placeId)
    if (!place || !areaOfPlace(place)) {
        throw invalidField("city", {
            es: "Elige una ciudad o una zona metropolitana, no un estado entero.",
            en: "Choose a city or a metro area, not a whole state.",
        })
    }
    await db
        .insert(chosenCities)
        .values({ userId, placeId })
        .onConflictDoUpdate({ target: chosenCities.userId, set: { placeId } })
    return place
}
