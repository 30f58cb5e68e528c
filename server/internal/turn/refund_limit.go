package turn

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"twofold/server/internal/apperror"
)

const refundLimitWindow = 24 * time.Hour

// limitedRefundReasons are those that a client can cause at will while the operator pays the
// provider.
var limitedRefundReasons = []RefundReason{RefundReasonCancelled, RefundReasonUnusableInput}

// Summing from the newest refund, this finds the one at which the total reaches the limit. The
// account is under the limit again when that refund leaves the window.
const limitingRefundSQL = `
SELECT refunded_at
FROM (
    SELECT refunded_at, sum(reserved_sec) OVER (ORDER BY refunded_at DESC) AS total_sec
    FROM turns
    WHERE account_id = ? AND refunded_at > ? AND refund_reason IN ?
) AS refunds
WHERE total_sec >= ?
ORDER BY refunded_at DESC
LIMIT 1`

func checkRefundLimit(tx *gorm.DB, accountID int64, limitSec int) error {
	windowStart := time.Now().Add(-refundLimitWindow)
	var refundTimes []time.Time
	err := tx.Raw(limitingRefundSQL, accountID, windowStart, limitedRefundReasons, limitSec).Scan(&refundTimes).Error
	if err != nil {
		return fmt.Errorf("sum the refunds of account %d: %w", accountID, err)
	}
	if len(refundTimes) == 0 {
		return nil
	}
	return apperror.New(apperror.CodeRefundLimitReached,
		"the account reached the daily limit of %d s of refunded turns", limitSec).
		WithRetryAfter(refundTimes[0].Sub(windowStart))
}
