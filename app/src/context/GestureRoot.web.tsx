// Keeps the gesture library out of the first download. A screen that needs it brings its own root.
export { Fragment as GestureRoot } from "react"
