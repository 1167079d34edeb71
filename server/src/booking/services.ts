import { bookingErrors } from "@avalado/contract/booking/errors"
import {
    type Catalog,
    MOST_SERVICES,
    type Service,
    type ServiceInput,
} from "@avalado/contract/booking/services"
import { and, eq } from "drizzle-orm"
import type { Context } from "../platform/context"
import { newId } from "../platform/database/columns"
import { given, preparedOnce } from "../platform/database/prepared"
import { lockName, only } from "../platform/database/queries"
import type { Db } from "../platform/database/types"
import { ApiError, found } from "../platform/errors"
import { createOnce } from "../platform/idempotency"
import { readVisibleProfile } from "../profiles/profiles"
import { services } from "./tables"

export const isActiveService = eq(services.active, true)

const activeServices = preparedOnce((db) =>
    db
        .select()
        .from(services)
        .where(
            and(
                eq(services.professionalId, given("professionalId")),
                isActiveService,
            ),
        )
        .orderBy(services.id)
        .prepare("active_services"),
)

/** In the order they were added. The caller decides who may see them. */
export async function listServices(
    db: Db,
    professionalId: string,
): Promise<Service[]> {
    return activeServices(db).execute({ professionalId })
}

export async function readCatalog(
    db: Db,
    viewerId: string,
    professionalId: string,
): Promise<Catalog> {
    return {
        professional: await readVisibleProfile(db, viewerId, professionalId),
        items: await listServices(db, professionalId),
        nextCursor: null,
    }
}

export function addService(
    { db, clock }: Context,
    professionalId: string,
    input: ServiceInput,
    key?: string,
): Promise<Service> {
    return db.transaction(async (tx) => {
        const once = { userId: professionalId, key, now: clock.now() }
        const id = await createOnce(tx, once, async () => {
            await lockName(tx, `services:${professionalId}`)
            const others = await listServices(tx, professionalId)
            if (others.length >= MOST_SERVICES) {
                throw new ApiError(bookingErrors.too_many_services)
            }
            const service = { ...input, id: newId(), professionalId }
            await tx.insert(services).values(service)
            return service.id
        })
        return only(await tx.select().from(services).where(eq(services.id, id)))
    })
}

export async function changeService(
    db: Db,
    professionalId: string,
    id: string,
    changes: ServiceInput | { active: false },
): Promise<Service> {
    const [service] = await db
        .update(services)
        .set(changes)
        .where(
            and(
                eq(services.id, id),
                eq(services.professionalId, professionalId),
                // Deleting twice is harmless; editing what is deleted is not.
                "active" in changes ? undefined : isActiveService,
            ),
        )
        .returning()
    return found(service)
}
