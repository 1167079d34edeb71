import type { StaffCredential } from "@avalado/contract/verification/cases"
import { pagesOf } from "@avalado/contract/verification/rules"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useIsWide } from "../../../hooks/useIsWide"
import { InlineAlert } from "../../common/InlineAlert"
import { Row } from "../../common/Row"
import { SegmentedControl } from "../../common/SegmentedControl"
import { PhotoViewer } from "./PhotoViewer"

export function IdPhotos({
    credential,
}: {
    credential: StaffCredential
}): ReactElement {
    const { t } = useTranslation(["staff", "verification"])
    const isWide = useIsWide()
    const [shown, setShown] = useState(0)
    const { docUrls, idType } = credential
    if (docUrls.length === 0)
        return (
            <InlineAlert
                tone="neutral"
                icon="image-off-outline"
                message={t("photo.erased")}
            />
        )

    const labels = pagesOf(idType!)
        .slice(0, docUrls.length)
        .map((page) => t(`verification:page.${page}`))
    const switcher = !isWide && docUrls.length > 1 && (
        <SegmentedControl
            label={t("photo.pages")}
            options={labels.map((label, value) => ({ label, value }))}
            value={shown}
            onChange={setShown}
        />
    )
    // Hidden pages stay mounted, so that turning the card over neither waits nor logs another view.
    return (
        <Row wrap align="flex-start">
            {docUrls.map((url, index) => (
                <View
                    key={url}
                    style={[
                        isWide && index > 0 ? styles.shared : styles.whole,
                        !isWide && index !== shown && styles.hidden,
                    ]}
                >
                    <PhotoViewer
                        url={url}
                        label={labels[index]!}
                        switcher={switcher || undefined}
                    />
                </View>
            ))}
        </Row>
    )
}

const styles = StyleSheet.create({
    whole: { width: "100%" },
    // On a desk the back and the selfie sit side by side, so that neither is missed.
    shared: { flexBasis: "40%", flexGrow: 1 },
    hidden: { display: "none" },
})
