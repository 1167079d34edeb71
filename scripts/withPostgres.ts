// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL.
import { spawnSync } from "node:child_process"
import { startPostgres } from "../bench/support/postgres"

const [command = "", ...args] = process.argv.slice(2)
const postgres = await startPostgres(["fsync=off"])
const { status } = spawnSync(command, args, {
    stdio: "inherit",
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
})
await postgres.stop()
process.exit(status ?? 1)
