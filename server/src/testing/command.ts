import { spawn } from "node:child_process"
import { once } from "node:events"
import { resolve } from "node:path"
import type { Environment } from "../platform/settings"

const BUNDLE = resolve(import.meta.dirname, "../../dist/bin/avalado.js")
const KEPT_CHARACTERS = 200_000

/** The built `avalado` command as a process of its own, with only the given settings. */
export function launch(
    args: string[],
    environment: Environment = {},
    bundle = BUNDLE,
) {
    const child = spawn(process.execPath, [bundle, ...args], {
        env: environment,
        stdio: ["ignore", "pipe", "pipe"],
    })
    const output = { stdout: "", stderr: "" }
    for (const name of ["stdout", "stderr"] as const) {
        child[name].setEncoding("utf8").on("data", (text: string) => {
            if (output[name].length < KEPT_CHARACTERS) output[name] += text
        })
    }
    const kill = () => child.kill("SIGKILL")
    process.once("exit", kill)
    const finished = once(child, "close").then(([code]) => {
        process.off("exit", kill)
        return { code: code as number | null, ...output }
    })
    return { child, output, finished }
}

export function runCommand(args: string[], environment?: Environment) {
    return launch(args, environment).finished
}

/** `demo` or `serve`, once it prints its address. */
export async function startCommand(args: string[], environment?: Environment) {
    const { child, output, finished } = launch(args, environment)
    const url = await new Promise<string>((found, failed) => {
        child.stdout.on("data", function look() {
            const address = /running at (http:\/\/[^/\s]+)/.exec(output.stdout)
            if (!address) return
            child.stdout.off("data", look)
            found(address[1]!)
        })
        void finished.then(({ stderr }) => failed(new Error(stderr)))
    })
    return {
        url,
        pid: child.pid!,
        output,
        stop(signal: NodeJS.Signals = "SIGTERM") {
            child.kill(signal)
            return finished
        },
    }
}

export type RunningCommand = Awaited<ReturnType<typeof startCommand>>
