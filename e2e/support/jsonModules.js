/** Lets the server's source import JSON as it does under its bundler, without an import attribute. */
export function load(url, context, nextLoad) {
    if (!url.endsWith(".json")) return nextLoad(url, context)
    return nextLoad(url, { ...context, importAttributes: { type: "json" } })
}
