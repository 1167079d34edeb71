import type { CSSProperties, ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Linking } from "react-native"
import { Button } from "../../common/Button"

const FRAME: CSSProperties = { flex: 1, width: "100%", border: 0 }

/** Phone browsers show little or nothing of a PDF in a frame, hence the link. */
export function PdfViewer({ uri }: { uri: string }): ReactElement {
    const { t } = useTranslation("media")
    return (
        <>
            <iframe
                title={t("pdf")}
                src={`${uri}#view=FitH&navpanes=0`}
                style={FRAME}
            />
            <Button
                variant="link"
                icon="open-in-new"
                label={t("openInTab")}
                onPress={() => Linking.openURL(uri)}
            />
        </>
    )
}
