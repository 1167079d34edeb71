import type { Service } from "@avalado/contract/booking/services"
import { publicPagePath } from "@avalado/contract/profiles/links"
import {
    professionLabel,
    specialtyLabel,
} from "@avalado/contract/profiles/professions"
import { findMunicipality, findPlace } from "../places/places"
import type { NamedProfile } from "../profiles/profiles"
import type { Visit } from "./layout"

/** The profile in schema.org's terms. */
export function describePerson(
    { context, language, texts }: Visit,
    profile: NamedProfile,
    services: Service[],
): object {
    const city = findMunicipality(profile.city)!
    const licenses = profile.badges.filter(({ kind }) => kind === "license")
    return {
        "@context": "https://schema.org",
        "@type": "Person",
        name: profile.displayName,
        url: context.publicUrl + publicPagePath(profile.slug),
        image: profile.photoUrl
            ? context.publicUrl + profile.photoUrl
            : undefined,
        description: profile.bio || undefined,
        jobTitle: professionLabel(profile.profession, language),
        knowsAbout: profile.specialties.map((text) =>
            specialtyLabel(text, language),
        ),
        address: {
            "@type": "PostalAddress",
            addressLocality: city.name,
            addressRegion: findPlace(city.stateId)?.name,
            addressCountry: "MX",
        },
        makesOffer: services.map(({ name, priceMxn }) => ({
            "@type": "Offer",
            price: priceMxn,
            priceCurrency: "MXN",
            itemOffered: { "@type": "Service", name },
        })),
        hasCredential: licenses.map(({ licenseNumber }) => ({
            "@type": "EducationalOccupationalCredential",
            credentialCategory: "license",
            name: texts.license,
            identifier: licenseNumber,
        })),
    }
}
