// npm runs this after every install, and when it turns a git URL into a package.
import husky from "husky"
import { ensure, markCurrent } from "./build/stamps.js"
import { INSTALL, TARGETS } from "./build/targets.js"

markCurrent(INSTALL)
// npm sets this only in its own clone of a git URL, where it skips `prepack`.
if (process.env._PACOTE_NO_PREPARE_) {
    for (const target of Object.values(TARGETS)) await ensure(target)
} else {
    husky()
}
