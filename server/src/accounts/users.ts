import type { User } from "@avalado/contract/accounts/schemas"
import { eq } from "drizzle-orm"
import { given, preparedOnce } from "../platform/database/prepared"
import type { Db } from "../platform/database/types"
import { found } from "../platform/errors"
import { type UserRow, users } from "./tables"

export function toUser(row: UserRow): User {
    return {
        id: row.id,
        authUid: row.authUid,
        email: row.email,
        phone: row.phone,
        displayName: row.displayName,
        birthDate: row.birthDate,
        role: row.role,
        status: row.status,
        termsAccepted: row.termsAcceptedAt !== null,
        isProfessional: row.isProfessional,
        language: row.language,
        notificationsEnabled: row.notificationsEnabled,
        createdAt: row.createdAt.toISOString(),
    }
}

const userById = preparedOnce((db) =>
    db
        .select()
        .from(users)
        .where(eq(users.id, given("id")))
        .prepare("user"),
)

export async function readUser(db: Db, id: string): Promise<UserRow> {
    const [row] = await userById(db).execute({ id })
    return found(row)
}

export async function findUserByEmail(
    db: Db,
    email: string,
): Promise<UserRow | undefined> {
    const [row] = await db.select().from(users).where(eq(users.email, email))
    return row
}

export async function updateUser(
    db: Db,
    id: string,
    changes: Partial<UserRow>,
): Promise<UserRow> {
    const [row] = await db
        .update(users)
        .set({ ...changes, id })
        .where(eq(users.id, id))
        .returning()
    return found(row)
}
