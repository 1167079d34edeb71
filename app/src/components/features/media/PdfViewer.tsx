import { lazy, type ReactElement, Suspense, useState } from "react"
import { useTranslation } from "react-i18next"
import { Linking, StyleSheet } from "react-native"
import { EmptyState } from "../../common/EmptyState"
import { ErrorBoundary } from "../../common/ErrorBoundary"
import { Spinner } from "../../common/Spinner"

// Importing it throws where its native module is missing, as in Expo Go.
const Pdf = lazy(() => import("react-native-pdf"))

export function PdfViewer({ uri }: { uri: string }): ReactElement {
    const { t } = useTranslation("media")
    const [hasFailed, setHasFailed] = useState(false)
    const failure = (
        <EmptyState
            icon="file-pdf-box"
            message={t("pdfFailed")}
            action={{
                label: t("openInBrowser"),
                onPress: () => Linking.openURL(uri),
            }}
        />
    )
    if (hasFailed) return failure
    return (
        <ErrorBoundary renderFallback={() => failure}>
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
        </ErrorBoundary>
    )
}

const styles = StyleSheet.create({ pdf: { flex: 1 } })
