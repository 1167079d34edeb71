import { defineErrors } from "../core/errors"
import { POST_LIMITS } from "./rules"

export const postErrors = defineErrors({
    own_profile: {
        status: 422,
        es: "No puedes seguir tu propio perfil.",
        en: "You cannot follow your own profile.",
    },
    too_many_follows: {
        status: 409,
        es: `Ya sigues a ${POST_LIMITS.follows} profesionales. Deja de seguir a alguien para agregar más.`,
        en: `You already follow ${POST_LIMITS.follows} professionals. Unfollow someone to add more.`,
    },
})
