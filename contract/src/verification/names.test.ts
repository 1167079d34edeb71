import { expect, test } from "vitest"
import { licenseKeyOf } from "./licenseNumbers"
import { compareNames, isSameName, withoutTitles } from "./names"

test.each([
    ["Dra. María Núñez", "maria nunez", true],
    ["C.P. Juan Pérez", "Lic. JUAN  PEREZ", true],
    ["Mtro. Psic. Juan Pérez", "Juan Pérez", true],
    ["Ma. Elena Ruiz", "Elena Ruiz", false],
    ["Juan Pérez", "Pérez Juan", false],
    ["Juan Pérez", "Juan Pérez Soto", false],
    ["Juan Maestro", "Juan", false],
    ["Dr.", "Lic.", false],
])("%s and %s are the same name: %s", (one, other, isSame) => {
    expect(isSameName(one, other)).toBe(isSame)
})

test.each([
    ["NUÑEZ DE LA CRUZ MA. ELENA", "María Elena Núñez Cruz", "same"],
    ["Dra. Elena Núñez", "NUÑEZ CRUZ MARIA ELENA", "partial"],
    ["Juan C. Pérez", "Juan Carlos Pérez", "partial"],
    ["Juan", "Juan Carlos Pérez", "different"],
    ["Juan Pérez Pérez", "Juan Pérez Soto", "different"],
    ["Juana Pérez Soto", "Juan Pérez Soto", "different"],
])("%s against %s is %s", (one, other, agreement) => {
    expect(compareNames(one, other)).toBe(agreement)
    expect(compareNames(other, one)).toBe(agreement)
})

test.each([
    ["01.234.567", "1234567"],
    ["123 45-67", "1234567"],
    ["aecem-012345", "AECEM12345"],
])("the license number %s compares as %s", (typed, key) => {
    expect(licenseKeyOf(typed)).toBe(key)
})

test("titles are dropped from a name as it was written", () => {
    expect(withoutTitles("Mtra. C.P. Ma. Elena Núñez")).toBe("Ma. Elena Núñez")
    expect(withoutTitles("Elena Núñez")).toBe("Elena Núñez")
})
