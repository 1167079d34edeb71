import { profileApi } from "@avalado/contract/profiles/endpoints"
import { eq } from "drizzle-orm"
import type { Feature } from "../platform/feature"
import { announceView, readVisibleProfile, toProfile } from "./profiles"
import { saveProfile, setListing } from "./saving"
import { profiles } from "./tables"

export const profilesFeature: Feature = {
    setUp({ route }, context) {
        const { db } = context
        route(profileApi.save, async ({ caller, body }) =>
            toProfile(context, await saveProfile(context, caller.id, body)),
        )
        route(profileApi.mine, async ({ caller }) =>
            toProfile(
                context,
                await readVisibleProfile(db, caller.id, caller.id),
            ),
        )
        route(profileApi.setListing, async ({ caller, body }) =>
            toProfile(
                context,
                await setListing(context, caller.id, body.publicWebListed),
            ),
        )
        route(profileApi.read, async ({ caller, params }) => {
            const profile = await readVisibleProfile(db, caller.id, params.id)
            await announceView(context, params.id, caller.id)
            return toProfile(context, profile)
        })
        context.hooks.add({
            async accountErased(tx, { userId }) {
                await tx.delete(profiles).where(eq(profiles.userId, userId))
            },
        })
    },
}
