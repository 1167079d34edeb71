import { isRunningInExpoGo } from "expo"
import { lazy, type ReactElement, Suspense, useState } from "react"
import { useTranslation } from "react-i18next"
import { Linking, StyleSheet } from "react-native"
import { EmptyState } from "../../common/EmptyState"
import { Spinner } from "../../common/Spinner"

// Expo Go lacks its native module, and Metro treats a failed import as fatal.
const Pdf = lazy(() => import("react-native-pdf"))

export function PdfViewer({ uri }: { uri: string }): ReactElement {
    const { t } = useTranslation("media")
    const [hasFailed, setHasFailed] = useState(isRunningInExpoGo)
    if (hasFailed)
        return (
            <EmptyState
                icon="file-pdf-box"
                message={t("pdfFailed")}
                action={{
                    label: t("openInBrowser"),
                    onPress: () => Linking.openURL(uri),
                }}
            />
        )
    return (
        <Suspense fallback={<Spinner />}>
            <Pdf
                source={{ uri }}
                // The library's default accepts any certificate.
                trustAllCerts={false}
                renderActivityIndicator={() => <Spinner />}
                onError={() => setHasFailed(true)}
                style={styles.pdf}
            />
        </Suspense>
    )
}

const styles = StyleSheet.create({ pdf: { flex: 1 } })
