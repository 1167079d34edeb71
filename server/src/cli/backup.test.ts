import { existsSync, statSync } from "node:fs"
import { cp, readFile, rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { buffer } from "node:stream/consumers"
import { sql } from "drizzle-orm"
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest"
import { users } from "../accounts/tables"
import { seedDemo } from "../demo/seed"
import { listTables, readSequences } from "../platform/backup/tables"
import { type Context, openContext } from "../platform/context"
import { newId } from "../platform/database/columns"
import { rowsOf } from "../platform/database/queries"
import { readSettings } from "../platform/settings"
import { runCommand } from "../testing/command"
import {
    createTestData,
    embeddedTemplate,
    temporaryFolder,
} from "../testing/databases"

// The source is always embedded. The target is PostgreSQL when the tests have one.
let folder: string
beforeAll(async () => void (folder = await temporaryFolder()))
afterAll(() => rm(folder, { recursive: true }))

async function within<Result>(
    mode,
    environment,
    work: (context: Context) => Promise<Result>,
) {
    const context = await openContext(readSettings(mode, environment))
    return work(context).finally(context.database.close)
}

async function newSource(name: string) {
    const DATA_DIR = join(folder, name)
    await cp(await embeddedTemplate(), DATA_DIR, { recursive: true })
    return { DATA_DIR }
}

async function newTarget() {
    const { environment, remove } = await createTestData()
    onTestFinished(remove)
    return environment
}

/** Everything stored, and the rules that guard it. */
async function describeData({ db, storage, keyFor }: Context) {
    const data = { key: keyFor("a"), sequences: await readSequences(db) }
    for (const { name } of await listTables(db)) {
        data[name] = await rowsOf(
            db,
            sql`select count(*), md5(string_agg(line, '' order by line collate "C"))
                from (select to_jsonb(t.*)::text as line from ${sql.identifier(name)} t) lines`,
        )
    }
    data["rules"] = await rowsOf(
        db,
        sql`select conname::text collate "C" from pg_constraint
                where connamespace = 'public'::regnamespace and contype in ('f', 'x', 'c', 'u') and convalidated
            union all select tgname::text from pg_trigger where not tgisinternal and tgenabled = 'O' order by 1`,
    )
    for await (const key of storage.keys())
        data[key] = (await buffer(await storage.read(key))).toString("base64")
    return data
}

test("every feature's rows, files, sequences and rules come back the same", async () => {
    const [source, target] = [await newSource("demo"), await newTarget()]
    const before = await within("demo", source, async (context) => {
        await seedDemo(context, { isEmpty: false })
        await context.db.insert(users).values({
            id: newId(),
            displayName: 'a "b", (c) \\ {d}\n😀',
            phone: "",
            createdAt: new Date(),
        })
        await context.storage.put("ab/vacio", Buffer.alloc(0))
        return describeData(context)
    })
    await writeFile(join(source.DATA_DIR, "files", ".DS_Store"), "")
    const file = join(folder, "demo.backup")

    expect(await runCommand(["backup", file], source)).toMatchObject({
        code: 0,
        stderr: expect.stringContaining("so far"),
    })
    expect(await runCommand(["restore", file], target)).toMatchObject({
        code: 0,
        stdout: expect.stringMatching(/^Restored/),
    })

    expect(statSync(file).mode & 0o077).toBe(0)
    expect(await within("demo", target, describeData)).toEqual(before)

    await rm(join(target.DATA_DIR, "files"), { recursive: true })
    expect(await runCommand(["backup", `${file}.2`], target)).toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/^This database's files are not in/),
    })
}, 300_000)

test("restore needs a whole archive, its secret and an empty database", async () => {
    const [source, target] = [await newSource("real"), await newTarget()]
    await runCommand(["staff", "add", "sara@example.test"], source)
    const file = join(folder, "real.backup")
    await runCommand(["backup", file], source)
    const AVALADO_SECRET = await readFile(
        join(source.DATA_DIR, "secret"),
        "utf8",
    )
    const restore = async (
        path: string,
        environment = { ...target, AVALADO_SECRET },
    ) => {
        const { stdout, stderr } = await runCommand(
            ["restore", path],
            environment,
        )
        return stdout || stderr
    }
    const bytes = await readFile(file)
    await writeFile(`${file}.cut`, bytes.subarray(0, -6))

    expect(await restore(`${file}.cut`)).toContain(
        "is not a whole Avalado backup",
    )
    expect(await restore(import.meta.filename)).toContain(
        "is not a whole Avalado backup",
    )
    expect(await restore(`${file}.none`)).toContain("No such file")
    expect(await restore(file, target)).toContain("another secret")
    expect(await restore(file)).toContain("Restored")
    expect(await restore(file)).toContain("already has accounts")
    expect(
        await within("real", { ...target, AVALADO_SECRET }, ({ db }) =>
            db.$count(users),
        ),
    ).toBe(1)
}, 120_000)

test("a mistyped folder gives no empty backup", async () => {
    const file = join(folder, "empty.backup")
    const { stderr } = await runCommand([
        "backup",
        file,
        "--data",
        join(folder, "typo"),
    ])
    expect(stderr).toContain("There is no database")
    expect(existsSync(file)).toBe(false)
})
