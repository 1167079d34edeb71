import { sql } from "drizzle-orm"
import { rowsOf } from "../database/queries"
import type { Db } from "../database/types"

// Everything here reads the catalogue, so a new table needs no change. Rows
// travel in PostgreSQL's own text form, which is exact for every type.

const ROWS_PER_BATCH = 2000

export interface Table {
    name: string
    /** Those that take a value; generated ones are computed again. */
    columns: string[]
}

export function listTables(db: Db): Promise<Table[]> {
    return rowsOf(
        db,
        sql`select c.relname::text as name, array(
                select attname::text from pg_attribute
                where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = ''
                order by attnum) as columns
            from pg_class c
            where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
            order by 1`,
    )
}

/** Call it inside a transaction. */
export async function* readRows(tx: Db, table: Table): AsyncIterable<string[]> {
    await tx.execute(sql`declare backup_rows no scroll cursor for
        select (whole_row.*)::text as row from ${sql.identifier(table.name)} whole_row`)
    const next = sql.raw(`fetch ${ROWS_PER_BATCH} from backup_rows`)
    for (;;) {
        const batch = await rowsOf<{ row: string }>(tx, next)
        if (batch.length === 0) break
        yield batch.map(({ row }) => row)
    }
    await tx.execute(sql`close backup_rows`)
}

/** Takes one batch of `readRows` as JSON, and returns how many rows it held. */
export async function writeRows(
    tx: Db,
    table: Table,
    json: string,
): Promise<number> {
    const name = sql`public.${sql.identifier(table.name)}`
    const columns = sql.join(
        table.columns.map((column) => sql.identifier(column)),
        sql`, `,
    )
    const inserted = await rowsOf(
        tx,
        sql`insert into ${name} (${columns}) overriding system value
            select ${columns} from unnest(array(
                select row_text::${name} from json_array_elements_text(${json}::text::json) row_text))
            returning 1`,
    )
    return inserted.length
}

export async function readSequences(db: Db): Promise<Record<string, string>> {
    const rows = await rowsOf<{ name: string; last: string }>(
        db,
        sql`select sequencename::text as name, last_value::text as last from pg_sequences
            where schemaname = 'public' and last_value is not null`,
    )
    return Object.fromEntries(rows.map(({ name, last }) => [name, last]))
}

export async function writeSequences(
    tx: Db,
    sequences: Record<string, string>,
): Promise<void> {
    for (const [name, last] of Object.entries(sequences)) {
        await tx.execute(
            sql`select setval(quote_ident(${name}), ${last}::bigint)`,
        )
    }
}

/**
 * Empties the tables and loads them with triggers off, since their effects are
 * already in the rows. Foreign keys are checked at the end. Needs no superuser.
 */
export async function replaceRows(
    tx: Db,
    tables: Table[],
    load: () => Promise<void>,
): Promise<void> {
    const keys = await rowsOf<{ remove: string; restore: string }>(
        tx,
        sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
                format('alter table %s add constraint %I %s', conrelid::regclass, conname,
                    pg_get_constraintdef(oid)) as restore
            from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
    )
    const names = tables.map(({ name }) => sql.identifier(name))
    for (const { remove } of keys) await tx.execute(sql.raw(remove))
    for (const name of names) {
        await tx.execute(sql`alter table ${name} disable trigger user`)
        await tx.execute(sql`truncate ${name}`)
    }
    await load()
    for (const { restore } of keys) await tx.execute(sql.raw(restore))
    for (const name of names) {
        await tx.execute(sql`alter table ${name} enable trigger user`)
        await tx.execute(sql`analyze ${name}`)
    }
}
