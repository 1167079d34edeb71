import type { StaffCredential } from "@avalado/contract/verification/cases"
import { pagesOf } from "@avalado/contract/verification/rules"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { InlineAlert } from "../../common/InlineAlert"
import { PhotoViewer } from "./PhotoViewer"

export function IdPhotos({
    credential,
}: {
    credential: StaffCredential
}): ReactElement {
    const { t } = useTranslation(["staff", "verification"])

    const { docUrls, idType } = credential
    if (docUrls.length === 0)
        return (
            <InlineAlert
                tone="neutral"
                icon="image-off-outline"
                message={t("photo.erased")}
            />
        )

    const labels = pagesOf(idType!).map((page) =>
        t(`verification:page.${page}`),
    )
    return <PhotoViewer urls={docUrls} labels={labels} />
}
