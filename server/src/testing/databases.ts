import { createHash, randomUUID } from "node:crypto"
import { existsSync, readdirSync, readFileSync } from "node:fs"
import { cp, mkdtemp, rename, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import pg from "pg"
import { openEmbedded } from "../platform/database/embedded"
import { MIGRATIONS_FOLDER } from "../platform/paths"

/** When set, tests use this PostgreSQL server in place of the embedded database. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL

export const temporaryFolder = () => mkdtemp(join(tmpdir(), "avalado-test-"))

/** A migrated embedded database to copy, since creating one takes seconds. */
export async function embeddedTemplate() {
    const hash = createHash("sha256")
    for (const name of readdirSync(MIGRATIONS_FOLDER).sort()) {
        if (!name.endsWith(".sql")) continue
        hash.update(readFileSync(join(MIGRATIONS_FOLDER, name)))
    }
    const name = `avalado-template-${hash.digest("hex").slice(0, 16)}`
    const template = join(tmpdir(), name)
    if (!existsSync(template)) {
        const fresh = await temporaryFolder()
        await (await openEmbedded(fresh)).close()
        // Another worker may have finished first.
        await rename(fresh, template).catch(() =>
            rm(fresh, { recursive: true }),
        )
    }
    return template
}

async function administer(serverUrl: string, statement: string) {
    const client = new pg.Client(serverUrl)
    await client.connect()
    await client.query(statement).finally(() => client.end())
}

export async function createPostgresDatabase(serverUrl: string) {
    const name = `avalado_test_${randomUUID().replaceAll("-", "")}`
    await administer(serverUrl, `create database ${name}`)
    const url = new URL(serverUrl)
    url.pathname = name
    return {
        url: url.href,
        drop: () => administer(serverUrl, `drop database ${name} with (force)`),
    }
}

/** A new data folder and database, as the settings that name them. */
export async function createTestData() {
    const DATA_DIR = await temporaryFolder()
    const postgres = TEST_DATABASE_URL
        ? await createPostgresDatabase(TEST_DATABASE_URL)
        : undefined
    if (!postgres) {
        await cp(await embeddedTemplate(), DATA_DIR, { recursive: true })
    }
    return {
        environment: { DATA_DIR, DATABASE_URL: postgres?.url },
        async remove() {
            await postgres?.drop()
            await rm(DATA_DIR, { recursive: true, force: true })
        },
    }
}
