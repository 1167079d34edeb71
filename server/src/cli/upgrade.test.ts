import { cp, readFile, rm, symlink, writeFile } from "node:fs/promises"
import { join, resolve } from "node:path"
import { afterAll, beforeAll, expect, test } from "vitest"
import { launch, runCommand } from "../testing/command"
import {
    createPostgresDatabase,
    createTestData,
    temporaryFolder,
    TEST_DATABASE_URL,
} from "../testing/databases"

const SERVER = resolve(import.meta.dirname, "../..")
const AVALADO_SECRET = "s".repeat(32)
// Old rows no longer fit their table, and one new row comes from each account.
const LATER_MIGRATION = `alter table installation add column later int;--> statement-breakpoint
create table later as select email from users;`

let folder: string
let source: Awaited<ReturnType<typeof createTestData>>
let postgres: Awaited<ReturnType<typeof createPostgresDatabase>> | undefined

/** This release with one more migration. */
async function makeLaterRelease() {
    for (const part of ["dist", "migrations", "package.json"]) {
        const copy = join(folder, "server", part)
        await cp(join(SERVER, part), copy, { recursive: true })
    }
    await symlink(join(SERVER, "../node_modules"), join(folder, "node_modules"))
    const migrations = join(folder, "server/migrations")
    const file = join(migrations, "meta/_journal.json")
    const journal = JSON.parse(await readFile(file, "utf8"))
    const last = journal.entries.at(-1)
    journal.entries.push({ ...last, tag: "later", when: last.when + 1 })
    await writeFile(file, JSON.stringify(journal))
    await writeFile(join(migrations, "later.sql"), LATER_MIGRATION)
}

beforeAll(async () => {
    folder = await temporaryFolder()
    source = await createTestData()
    if (TEST_DATABASE_URL)
        postgres = await createPostgresDatabase(TEST_DATABASE_URL)
    await makeLaterRelease()
})
afterAll(async () => {
    await Promise.all([source.remove(), postgres?.drop()])
    await rm(folder, { recursive: true })
})

test("a later release restores an earlier backup, and an earlier release refuses a later one", async () => {
    const runLater = (args: string[], environment) =>
        launch(args, environment, join(folder, "server/dist/bin/avalado.js"))
            .finished
    const rowsIn = ({ stdout }) => Number(/(\d+) rows/.exec(stdout)[1])
    const old = { ...source.environment, AVALADO_SECRET }
    const fresh = {
        DATA_DIR: join(folder, "data"),
        DATABASE_URL: postgres?.url,
        AVALADO_SECRET,
    }
    const [earlier, later] = [join(folder, "earlier"), join(folder, "later")]
    await runCommand(["staff", "add", "sara@example.test"], old)

    // It must leave the database as the earlier release needs it.
    expect((await runLater(["backup", later], old)).stderr).toMatch(
        /^Another release/,
    )
    const saved = rowsIn(await runCommand(["backup", earlier], old))

    expect(rowsIn(await runLater(["restore", earlier], fresh))).toBe(saved)
    expect(rowsIn(await runLater(["backup", later], fresh))).toBe(saved + 1)
    expect(await runCommand(["restore", later], old)).toMatchObject({
        code: 1,
        stderr: "A later release made this backup. Install that release to restore it.\n",
    })
}, 120_000)
