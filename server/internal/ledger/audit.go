package ledger

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"twofold/server/internal/database"
)

// One statement reads one snapshot, so the audit is exact while the server is running.
const auditSQL = `
WITH account_totals AS (
    SELECT accounts.support_id, accounts.balance_sec, coalesce(sum(amount_sec), 0) AS ledger_sec
    FROM accounts LEFT JOIN ledger_entries ON ledger_entries.account_id = accounts.id
    GROUP BY accounts.id
), turn_totals AS (
    SELECT reference_id AS id, -sum(amount_sec) AS ledger_sec
    FROM ledger_entries
    WHERE kind IN ('turn_charge', 'turn_refund')
    GROUP BY reference_id
)
SELECT format('account %s: balance_sec is %s, but its ledger sum is %s', support_id, balance_sec, ledger_sec)
FROM account_totals
WHERE balance_sec <> ledger_sec
UNION ALL
SELECT format('turn %s: refunds exceed the charge by %s s', id, -ledger_sec)
FROM turn_totals
WHERE ledger_sec < 0
UNION ALL
SELECT format('turn %s: charged_sec is %s, but the ledger charges %s', id, charged_sec, coalesce(ledger_sec, 0))
FROM turns LEFT JOIN turn_totals USING (id)
WHERE charged_sec <> coalesce(ledger_sec, 0)`

// Audit returns one message for each balance or turn that disagrees with the ledger.
func Audit(ctx context.Context, db *gorm.DB) ([]string, error) {
	ctx, cancel := context.WithTimeout(ctx, database.MaintenanceTimeout)
	defer cancel()
	var violations []string
	if err := db.WithContext(ctx).Raw(auditSQL).Scan(&violations).Error; err != nil {
		return nil, fmt.Errorf("audit the ledger: %w", err)
	}
	return violations, nil
}
