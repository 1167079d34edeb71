#!/usr/bin/env node
import { Command } from "commander"
import { OperatorError } from "../platform/errors"
import { demo } from "./demo"
import { explain } from "./explain"
import { serve } from "./serve"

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
    .option("--data <dir>", "data folder (DATA_DIR, or .data/serve)")
    .action(serve)

try {
    await program.parseAsync()
} catch (error) {
    const line = error instanceof OperatorError ? error.message : explain(error)
    console.error(line ?? error)
    process.exit(1)
}
