// Package mail tells the operator of purchases and failures. Notices wait in a PostgreSQL outbox,
// so they survive an outage of Redis or of the SMTP server.
package mail

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const maxScanRowCount = 500

// Service queues and sends the operator's mail.
type Service struct {
	db     *gorm.DB
	config Config
}

// NewService returns a Service that only logs if config is not configured.
func NewService(db *gorm.DB, config Config) *Service {
	return &Service{db: db, config: config}
}

type notice struct {
	// Cause is the throttle key: the outbox holds one row per cause.
	Cause   string
	Subject string
	Body    string
}

// queueNotice does nothing while a mail with the same cause is unsent or under an hour old.
func (s *Service) queueNotice(tx *gorm.DB, queued notice) error {
	if !s.config.IsConfigured() {
		slog.InfoContext(tx.Statement.Context, "operator notice", "subject", queued.Subject)
		return nil
	}
	return tx.Exec(`
		INSERT INTO operator_mails (id, cause, subject, body) VALUES (?, ?, ?, ?)
		ON CONFLICT (cause) DO UPDATE
		SET subject = excluded.subject, body = excluded.body, sent_at = NULL, next_attempt_at = now()
		WHERE operator_mails.sent_at <= now() - interval '1 hour'`,
		uuid.New(), queued.Cause, queued.Subject, queued.Body).Error
}

// ListDueMailIDs returns the unsent mails whose next attempt is due.
func (s *Service) ListDueMailIDs(ctx context.Context) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	err := s.db.WithContext(ctx).Table("operator_mails").
		Where("sent_at IS NULL AND next_attempt_at <= now()").
		Order("next_attempt_at").Limit(maxScanRowCount).Pluck("id", &ids).Error
	return ids, err
}

// SendMail delivers one mail if it is due. Postponing next_attempt_at first is both the lease
// that excludes other instances and the delay before a failed delivery is retried.
func (s *Service) SendMail(ctx context.Context, id uuid.UUID) error {
	db := s.db.WithContext(ctx)
	var leased notice
	result := db.Raw(`
		UPDATE operator_mails SET next_attempt_at = now() + interval '1 minute'
		WHERE id = ? AND sent_at IS NULL AND next_attempt_at <= now()
		RETURNING subject, body`, id).Find(&leased)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if err := deliverNotice(ctx, s.config, leased); err != nil {
		return fmt.Errorf("send mail %s: %w", id, err)
	}
	return db.Exec(`UPDATE operator_mails SET sent_at = now() WHERE id = ?`, id).Error
}
