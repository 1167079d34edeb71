import type { ProfileInput } from "@avalado/contract/profiles/schemas"
import { and, eq } from "drizzle-orm"
import { users } from "../accounts/tables"
import { updateUser } from "../accounts/users"
import { attachUpload, releaseUploads } from "../media/attachments"
import { findMunicipality } from "../places/places"
import { localDateOf } from "../platform/clock"
import type { Context } from "../platform/context"
import { found, invalidField } from "../platform/errors"
import { lockProfile, type NamedProfile } from "./profiles"
import { makeSlug } from "./slugs"
import { profiles } from "./tables"

function checkFacts({ city, training }: ProfileInput, now: Date): void {
    if (!findMunicipality(city)) {
        throw invalidField("city", {
            es: "Elige una ciudad o un municipio de la lista.",
            en: "Choose a city or municipality from the list.",
        })
    }
    const thisYear = Number(localDateOf(now).slice(0, 4))
    const early = training.findIndex(({ year }) => year > thisYear)
    if (early >= 0) {
        throw invalidField(`training.${early}.year`, {
            es: "Ese año aún no llega.",
            en: "That year is in the future.",
        })
    }
}

export async function saveProfile(
    { db, clock, hooks }: Context,
    userId: string,
    input: ProfileInput,
): Promise<NamedProfile> {
    const now = clock.now()
    checkFacts(input, now)
    const { displayName, ...details } = input
    return db.transaction(async (tx) => {
        // Serializes two first saves, and a save with the account's closing.
        const [account] = await tx
            .select()
            .from(users)
            .where(and(eq(users.id, userId), eq(users.status, "active")))
            .for("no key update")
        const { isProfessional, role } = found(account)
        const before = isProfessional ? await lockProfile(tx, userId) : null
        const oldPhotoUrl = before?.photoUrl ?? null
        const { photoUrl = oldPhotoUrl } = details
        if (photoUrl !== oldPhotoUrl) {
            await releaseUploads(tx, [oldPhotoUrl])
            if (photoUrl !== null) {
                await attachUpload(tx, {
                    url: photoUrl,
                    ownerId: userId,
                    purpose: "avatar",
                    field: "photoUrl",
                    now,
                })
            }
        }
        await updateUser(tx, userId, {
            displayName,
            isProfessional: true,
            role: role === "staff" ? role : "professional",
        })
        await tx
            .insert(profiles)
            .values({
                ...details,
                userId,
                slug: makeSlug(displayName),
                createdAt: now,
            })
            .onConflictDoUpdate({ target: profiles.userId, set: details })
        const after = { ...input, photoUrl }
        await hooks.run("profileSaved", tx, { userId, before, after })
        // The hook may have changed the badges.
        return lockProfile(tx, userId)
    })
}

export async function setListing(
    { db }: Context,
    userId: string,
    publicWebListed: boolean,
): Promise<NamedProfile> {
    return db.transaction(async (tx) => {
        const profile = await lockProfile(tx, userId)
        await tx
            .update(profiles)
            .set({ publicWebListed })
            .where(eq(profiles.userId, userId))
        return { ...profile, publicWebListed }
    })
}
