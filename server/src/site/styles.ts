import { createHash } from "node:crypto"

export const FONT_PATH = "/site/inter.woff2"

export const STYLES = /* css */ `
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(${FONT_PATH}); }
:root {
    color-scheme: light dark;
    --page: #fff; --card: #fafafa; --field: #f8f8f8; --line: #ddd; --outline: #767676;
    --text: #000; --muted: #6b6b6b; --accent: #1f6b7d; --fill: #27758a; --pale: #cbe9f1; --error: #c62828;
}
@media (prefers-color-scheme: dark) {
    :root {
        --page: #323232; --card: #282828; --field: #414141; --line: #505050; --outline: #9e9e9e;
        --text: #fff; --muted: #dfdfdf; --accent: #6cc3d8; --pale: #13434f; --error: #ffab9f;
    }
}
* { box-sizing: border-box; margin: 0; }
body {
    max-width: 45rem; margin: auto; padding: 0 20px; background: var(--page); color: var(--text);
    font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
a { color: var(--accent); }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
h1 { font-size: min(1.75rem, 12vw); line-height: 1.2; }
h2 { font-size: 1.125rem; margin-top: 8px; }
ul { padding: 0; list-style: none; }
svg { width: 1.15em; height: 1.15em; fill: currentColor; flex: none; }
header { display: flex; flex-wrap: wrap; gap: 12px; align-items: center; justify-content: space-between; padding: 16px 0; }
main, section { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; }
section { gap: 8px; }
footer { margin-top: 32px; padding: 8px 0 24px; border-top: 1px solid var(--line); font-size: .875rem; color: var(--muted); }
nav { display: flex; flex-wrap: wrap; align-items: center; column-gap: 16px; }
nav a { padding: 12px 0; }
.brand { display: flex; gap: 8px; align-items: center; min-height: 44px; color: inherit; font-size: 1.25rem; font-weight: 700; text-decoration: none; }
.brand img { width: 32px; height: 32px; }
.notice { width: 100%; padding: 8px 12px; border-radius: 12px; background: var(--card); border: 1px solid var(--line); font-size: .875rem; }
.muted { color: var(--muted); font-size: .875rem; }
.error { color: var(--error); font-size: .875rem; font-weight: 400; }
.written { white-space: pre-line; }
.button {
    display: inline-flex; align-items: center; justify-content: center; min-height: 48px; padding: 0 24px; cursor: pointer;
    border: 0; border-radius: 26px; background: var(--fill); color: #fff; font: inherit; font-weight: 600; text-decoration: none;
}
.button:active, .row:is(a):active { opacity: .7; }
.outlined { min-height: 44px; padding: 0 16px; border: 1.5px solid var(--accent); background: none; color: var(--accent); }
form { display: flex; flex-wrap: wrap; gap: 12px; align-items: end; }
form > label { flex: 4 1 13rem; display: grid; gap: 4px; font-size: .875rem; font-weight: 600; }
form > button { flex: 1 1 7rem; }
input, select {
    width: 100%; height: 48px; padding: 0 16px; border: 1px solid var(--outline); border-radius: 24px;
    background: var(--field); color: inherit; font: 400 1rem Inter, sans-serif;
}
select {
    appearance: none; padding-right: 40px;
    background: var(--field) no-repeat right 12px center / 24px url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'%3E%3Cpath d='m7 10 5 5 5-5' fill='none' stroke='%238a8f91' stroke-width='2'/%3E%3C/svg%3E");
}
::placeholder { color: var(--muted); }
.row { display: flex; gap: 16px; align-items: center; padding: 12px 0; border-bottom: 1px solid var(--line); color: inherit; text-decoration: none; }
.row > div { flex: 1; }
li:last-child > .row, li.row:last-child { border: 0; }
b { font-weight: 600; }
.avatar {
    display: grid; place-items: center; flex: none; width: 56px; height: 56px; border-radius: 50%; object-fit: cover;
    background: var(--pale); color: var(--accent); font-size: 20px; font-weight: 600;
}
.tags { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; margin-top: 4px; }
.tag { display: inline-flex; gap: 4px; align-items: center; padding: 3px 10px; border: 1px solid var(--line); border-radius: 14px; font-size: .875rem; }
.tag.checked { border-color: transparent; background: var(--pale); color: var(--accent); font-weight: 600; }
.head { display: grid; justify-items: center; gap: 4px; padding-top: 60px; text-align: center; background: linear-gradient(var(--pale) 120px, transparent 0); border-radius: 12px; }
.head .avatar { width: 120px; height: 120px; margin-bottom: 8px; border: 4px solid var(--page); font-size: 40px; }
.head .tags { justify-content: center; }
.card { display: flex; gap: 12px; align-items: center; margin-bottom: 8px; padding: 12px 16px; border: 1.5px solid var(--accent); border-radius: 12px; background: var(--card); }
.lookup { display: inline-block; margin-bottom: -8px; padding: 12px 0; font-size: .875rem; font-weight: 600; }
.card svg { font-size: 1.9rem; color: var(--accent); }
`

export const STYLES_PATH = `/site/${createHash("sha256").update(STYLES).digest("hex").slice(0, 12)}.css`
