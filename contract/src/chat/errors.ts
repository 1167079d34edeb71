import { defineErrors } from "../core/errors"

export const chatErrors = defineErrors({
    too_many_chats: {
        status: 429,
        es: "Iniciaste muchas conversaciones. Espera una hora para iniciar otra.",
        en: "You have started many conversations. Wait an hour to start another.",
    },
})
