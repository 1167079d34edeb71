import globals from "globals"

// What Hermes, React Native and Expo provide of a browser's globals.
const WEB_GLOBALS_ON_PHONES = `AbortController AbortSignal atob Blob btoa
    cancelAnimationFrame clearInterval clearTimeout console fetch FormData
    Headers performance queueMicrotask Request requestAnimationFrame Response
    setInterval setTimeout structuredClone TextDecoder TextEncoder URL
    URLSearchParams WebSocket`.split(/\s+/)

const missingGlobals = Object.keys(globals.browser)
    .filter((name) => !WEB_GLOBALS_ON_PHONES.includes(name))
    .concat("Atomics", "FinalizationRegistry", "SharedArrayBuffer", "Buffer")

const missingSyntax = [
    // The rest of ES2023 is there, and `lib` in tsconfig.json keeps newer methods out.
    "MemberExpression[property.name=/^(toSorted|formatToParts|formatRange)$/]",
    "MemberExpression[object.name='Intl']:not([property.name=/^(Collator|DateTimeFormat|NumberFormat|PluralRules)$/])",
    "Literal[regex.flags=/v/]",
    "JSXOpeningElement > JSXIdentifier[name=/^[a-z]/]",
]

const message = "Phones lack this. Use it in a .web file only."

/** Keeps out of the phone bundles what would pass in a browser and under Jest, and fail on a phone. */
export const hermesRules = {
    "no-restricted-globals": [
        "error",
        ...missingGlobals.map((name) => ({ name, message })),
    ],
    "no-restricted-syntax": [
        "error",
        ...missingSyntax.map((selector) => ({ selector, message })),
    ],
}
