import type { Review } from "@avalado/contract/reviews/schemas"
import type { ReactElement } from "react"
import { useFormat } from "../../../hooks/useFormat"
import { AppText } from "../../common/AppText"
import { ListRow } from "../../common/ListRow"
import { RatingStars } from "../../common/RatingStars"
import { Row } from "../../common/Row"
import { ContentActions } from "../safety/ContentActions"

export function ReviewRow({ review }: { review: Review }): ReactElement {
    const format = useFormat()
    return (
        <ListRow
            testID="review"
            title={review.authorName}
            action={
                <ContentActions
                    targetType="review"
                    targetId={review.id}
                    authorId={review.clientId}
                />
            }
        >
            <Row wrap>
                <RatingStars value={review.stars} />
                <AppText variant="caption" color="muted">
                    {format.date(review.createdAt)}
                </AppText>
            </Row>
            <AppText variant="small">{review.text}</AppText>
        </ListRow>
    )
}
