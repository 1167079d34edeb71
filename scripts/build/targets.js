import { spawnSync } from "node:child_process"
import { ROOT } from "./stamps.js"

/** Quiet unless it fails. */
function npm(command) {
    const { status, stdout, stderr } = spawnSync(`npm ${command}`, {
        cwd: ROOT,
        shell: true,
        encoding: "utf8",
        maxBuffer: Infinity,
    })
    if (status === 0) return
    console.error(`${stdout}${stderr}\n"npm ${command}" failed.`)
    process.exit(1)
}

export const INSTALL = {
    notice: "Installing packages…",
    sources: ["package-lock.json"],
    output: "node_modules",
    build: () => npm("install --include=dev --no-save --no-audit --no-fund"),
}

const SHARED_SOURCES = ["package-lock.json", "scripts/build", "contract/src"]

export const TARGETS = {
    server: {
        notice: "Building the server…",
        sources: [...SHARED_SOURCES, "server/src"],
        output: "server/dist",
        build: async () => (await import("./server.js")).bundleServer(),
    },
    web: {
        notice: "Building the web app, which takes about a minute…",
        sources: [...SHARED_SOURCES, "app"],
        settings: Object.entries(process.env)
            .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
            .sort(),
        output: "app/dist",
        build: () => npm("run build:web --workspace app"),
    },
}
