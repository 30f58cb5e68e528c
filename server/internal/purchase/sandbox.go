package purchase

import "gorm.io/gorm"

func (s *Service) exceedsSandboxCap(tx *gorm.DB, paid Purchase) (bool, error) {
	if !paid.IsSandbox {
		return false, nil
	}
	// The daily cap spans accounts, so the owner's row lock does not serialize its check.
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('sandbox_purchases'))").Error; err != nil {
		return false, err
	}
	var credited struct{ AccountSec, DailySec int }
	err := tx.Raw(`
		SELECT coalesce(sum(seconds) FILTER (WHERE account_id = ?), 0) AS account_sec,
		       coalesce(sum(seconds) FILTER (WHERE credited_at > now() - interval '24 hours'), 0) AS daily_sec
		FROM purchases WHERE is_sandbox AND state = ?`, paid.AccountID, StateCredited).Take(&credited).Error
	return credited.AccountSec+paid.Seconds > s.config.SandboxAccountLimitSec ||
		credited.DailySec+paid.Seconds > s.config.SandboxDailyLimitSec, err
}
