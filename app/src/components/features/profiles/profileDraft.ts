import { findSpecialty } from "@avalado/contract/profiles/professions"
import {
    type Profile,
    tidySpecialties,
} from "@avalado/contract/profiles/schemas"
import { isSameName } from "@avalado/contract/verification/names"

export interface TrainingDraft {
    degree: string
    institution: string
    year: string
}

export interface ProfileDraft {
    displayName: string
    profession: string
    specialties: string[]
    /** Typed and not yet added. It is saved all the same. */
    specialtyText: string
    city: string
    bio: string
    training: TrainingDraft[]
    /** The saved photo's path, or a file on the device. */
    photoUrl: string | null
}

export function toDraft(displayName: string, profile?: Profile): ProfileDraft {
    return {
        displayName: profile?.displayName ?? displayName,
        profession: profile?.profession ?? "",
        specialties: profile?.specialties ?? [],
        specialtyText: "",
        city: profile?.city ?? "",
        bio: profile?.bio ?? "",
        training: (profile?.training ?? []).map((entry) => ({
            ...entry,
            year: String(entry.year),
        })),
        photoUrl: profile?.photoUrl ?? null,
    }
}

/** People often type several at once, with commas. */
export function withSpecialties(chosen: string[], text: string): string[] {
    const typed = findSpecialty(text) ? [text] : text.split(/[,;\n]/)
    return tidySpecialties([
        ...chosen,
        ...typed.map((each) => each.trim()).filter(Boolean),
    ])
}

/** An entry that was added and never filled in should not hold up the save. */
export function withoutBlankTraining(draft: ProfileDraft): ProfileDraft {
    const training = draft.training.filter((entry) =>
        Object.values<string>({ ...entry }).some((text) => text.trim()),
    )
    return { ...draft, training }
}

export function toProfileInput(draft: ProfileDraft): object {
    return {
        ...draft,
        specialties: withSpecialties(draft.specialties, draft.specialtyText),
        photoUrl: undefined,
    }
}

/** The change, if any, that would cost the profile its badges or its verified state. */
export function findCostlyChange(
    { displayName, badges, verifiedState }: Profile,
    draft: ProfileDraft,
): "renaming" | "retraining" | undefined {
    if (badges.length > 0 && !isSameName(displayName, draft.displayName))
        return "renaming"
    const isLicensed = badges.some(
        ({ profession }) => profession === draft.profession,
    )
    if (verifiedState === "verified" && !isLicensed) return "retraining"
}
