import { resolve } from "node:path"

// The bundle is written to server/dist/bin, as deep as this file, so these hold for both.
const SERVER_FOLDER = resolve(import.meta.dirname, "../..")

export const MIGRATIONS_FOLDER = resolve(SERVER_FOLDER, "migrations")
export const LEGAL_FOLDER = resolve(SERVER_FOLDER, "legal")
export const WEB_APP_FOLDER = resolve(SERVER_FOLDER, "../app/dist")
