// Installs what is missing, then builds the named targets if their sources changed.
// It runs before anything is installed, so it starts with Node's own modules.
import { ensure } from "./build/stamps.js"
import { INSTALL, TARGETS } from "./build/targets.js"

await ensure(INSTALL)
for (const name of process.argv.slice(2)) await ensure(TARGETS[name])
