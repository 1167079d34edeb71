import {
    appProfilePath,
    publicPagePath,
} from "@avalado/contract/profiles/links"
import type { Profile } from "@avalado/contract/profiles/schemas"
import { and, eq, getTableColumns, type SQL } from "drizzle-orm"
import { users } from "../accounts/tables"
import { isVisibleTo } from "../accounts/visibility"
import { findMunicipality } from "../places/places"
import type { Context } from "../platform/context"
import { given, preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import type { Preparable } from "../platform/preparedPage"
import { personColumns } from "./people"
import { type ProfileRow, profiles } from "./tables"

export type NamedProfile = ProfileRow & { displayName: string }

export const profileColumns = {
    ...getTableColumns(profiles),
    displayName: personColumns.displayName,
}

export function selectProfiles(
    db: Db,
    condition: SQL | undefined,
): Preparable<NamedProfile> {
    return db
        .select(profileColumns)
        .from(profiles)
        .innerJoin(users, eq(users.id, profiles.userId))
        .where(condition)
}

/** Holds the profile, and its name, as they are until the transaction ends. */
export async function lockProfile(
    tx: Db,
    userId: string,
): Promise<NamedProfile> {
    const isTheirs = eq(profiles.userId, userId)
    await tx
        .select({ userId: profiles.userId })
        .from(profiles)
        .where(isTheirs)
        .for("no key update")
    // A second statement, to see the name that the lock's last holder wrote.
    return found((await selectProfiles(tx, isTheirs))[0])
}

const visibleProfile = preparedOnce((db) => {
    const isVisible = isVisibleTo(given("viewerId"), profiles.userId)
    return selectProfiles(
        db,
        and(eq(profiles.userId, given("userId")), isVisible),
    ).prepare("visible_profile")
})

export async function readVisibleProfile(
    db: Db,
    viewerId: string,
    userId: string,
): Promise<NamedProfile> {
    return found((await visibleProfile(db).execute({ viewerId, userId }))[0])
}

export function toProfile({ publicUrl }: Context, row: NamedProfile): Profile {
    const city = findMunicipality(row.city)!
    const isPublic = row.publicWebListed && row.verifiedState === "verified"
    const pageUrl = isPublic ? publicUrl + publicPagePath(row.slug) : null
    return {
        ...row,
        cityName: city.label,
        timeZone: city.timeZone,
        publicUrl: pageUrl,
        shareUrl: pageUrl ?? publicUrl + appProfilePath(row.userId),
    }
}

/** A view is a statistic: failing to count it must not hide the profile. */
export async function announceView(
    { db, hooks, log }: Context,
    professionalId: string,
    viewerId: string | null,
): Promise<void> {
    if (viewerId === professionalId) return
    await hooks
        .run("profileViewed", db, { professionalId, viewerId })
        .catch((err: unknown) => log.warn({ err }, "view not counted"))
}
