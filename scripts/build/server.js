import { readFileSync, rmSync } from "node:fs"
import { join } from "node:path"
import { build } from "esbuild"
import { ROOT } from "./stamps.js"

// Bundled CommonJS packages expect `require`.
const REQUIRE = `import { createRequire as createBundleRequire } from "node:module"
const require = createBundleRequire(import.meta.url)`

/**
 * Everything goes into the bundle except the root package's dependencies,
 * which load native code or WebAssembly from their own folders.
 */
export async function bundleServer() {
    const manifest = JSON.parse(readFileSync(join(ROOT, "package.json")))
    rmSync(join(ROOT, "server/dist"), { recursive: true, force: true })
    await build({
        absWorkingDir: ROOT,
        entryPoints: { avalado: "server/src/cli/main.ts" },
        outdir: "server/dist/bin",
        bundle: true,
        splitting: true,
        format: "esm",
        platform: "node",
        target: "node20",
        external: Object.keys(manifest.dependencies),
        banner: { js: REQUIRE },
        logLevel: "error",
    })
}
