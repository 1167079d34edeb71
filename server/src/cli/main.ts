#!/usr/bin/env node
import { Command } from "commander"
import { OperatorError } from "../platform/errors"
import { backupCommand, restoreCommand } from "./backup"
import { demo } from "./demo"
import { explain } from "./explain"
import { serve } from "./serve"
import { addStaffCommand, removeStaffCommand, resetStaffCommand } from "./staff"

const DATA_FLAG = [
    "--data <dir>",
    "data folder (DATA_DIR, or .data/serve)",
] as const

const program = new Command("avalado").description(
    "A directory of verified professionals in Mexico",
)

program
    .command("demo")
    .description("run with a fictional directory and three demo accounts")
    .option("--port <port>", "port to listen on; 0 picks a free one", "3000")
    .option("--host <host>", "address to listen on", "127.0.0.1")
    .option("--data <dir>", "data folder", ".data/demo")
    .option("--database-url <url>", "use this PostgreSQL database")
    .option("--empty", "seed only the staff account")
    .action(demo)

program
    .command("serve")
    .description("run for real people, with settings from the environment")
    .option("--port <port>", "port to listen on (PORT, or 3000)")
    .option("--host <host>", "address to listen on (HOST, or 127.0.0.1)")
    .option(...DATA_FLAG)
    .action(serve)

const staff = program.command("staff").description("manage staff accounts")
staff
    .command("add <email>")
    .description("create or promote an account, and print its new password")
    .option(...DATA_FLAG)
    .action(addStaffCommand)
staff
    .command("reset <email>")
    .description("remove the second factor, and print a new password")
    .option(...DATA_FLAG)
    .action(resetStaffCommand)
staff
    .command("remove <email>")
    .description("take the staff role away, keeping the account")
    .option(...DATA_FLAG)
    .action(removeStaffCommand)

program
    .command("backup <file>")
    .description("write the database and every stored file to a new archive")
    .option(...DATA_FLAG)
    .action(backupCommand)

program
    .command("restore <file>")
    .description("load an archive into an empty database and file store")
    .option(...DATA_FLAG)
    .action(restoreCommand)

try {
    await program.parseAsync()
} catch (error) {
    const line = error instanceof OperatorError ? error.message : explain(error)
    console.error(line ?? error)
    process.exit(1)
}
