package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
)

const (
	taskTypeDeleteOldAudio = "audio:delete_old"
	taskTimeout            = 30 * time.Second
)

// PurchaseService is the part of purchase.Service that jobs call.
type PurchaseService interface {
	ListUnconfirmedPurchaseIDs(ctx context.Context) ([]uuid.UUID, error)
	ConfirmPurchase(ctx context.Context, id uuid.UUID) error
	ListUnconsumedPurchaseIDs(ctx context.Context) ([]uuid.UUID, error)
	ConsumePurchase(ctx context.Context, id uuid.UUID) error
}

// TurnService is the part of turn.Service that jobs call.
type TurnService interface {
	ListExpiredTurnIDs(ctx context.Context) ([]uuid.UUID, error)
	RefundExpiredTurn(ctx context.Context, id uuid.UUID) error
	DeleteOldAudio(ctx context.Context) error
}

// MailService is the part of mail.Service that jobs call.
type MailService interface {
	ListDueMailIDs(ctx context.Context) ([]uuid.UUID, error)
	SendMail(ctx context.Context, id uuid.UUID) error
}

// Services do the work. Each method must be idempotent, because a task can run more than once.
type Services struct {
	Purchases PurchaseService
	Turns     TurnService
	Mail      MailService
}

// rowJob pairs the query that finds due rows with the service call that processes one of them.
type rowJob struct {
	taskType   string
	listDueIDs func(ctx context.Context) ([]uuid.UUID, error)
	processRow func(ctx context.Context, id uuid.UUID) error
}

func listRowJobs(services Services) []rowJob {
	return []rowJob{
		{"turn:refund_expired", services.Turns.ListExpiredTurnIDs, services.Turns.RefundExpiredTurn},
		{"purchase:confirm", services.Purchases.ListUnconfirmedPurchaseIDs, services.Purchases.ConfirmPurchase},
		{"purchase:consume", services.Purchases.ListUnconsumedPurchaseIDs, services.Purchases.ConsumePurchase},
		{"mail:send", services.Mail.ListDueMailIDs, services.Mail.SendMail},
	}
}

// ProcessTask implements asynq.Handler. The payload is the row's id.
func (j rowJob) ProcessTask(ctx context.Context, task *asynq.Task) error {
	id, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return fmt.Errorf("parse task payload: %w", err)
	}
	return j.processRow(ctx, id)
}

func newServeMux(services Services) *asynq.ServeMux {
	mux := asynq.NewServeMux()
	mux.Use(revokeFailedTask)
	for _, job := range listRowJobs(services) {
		mux.Handle(job.taskType, job)
	}
	mux.HandleFunc(taskTypeDeleteOldAudio, func(ctx context.Context, _ *asynq.Task) error {
		return services.Turns.DeleteOldAudio(ctx)
	})
	return mux
}

// revokeFailedTask deletes a failed task and releases its uniqueness lock. PostgreSQL holds the
// retry schedule, so a later scan enqueues the work again.
func revokeFailedTask(next asynq.Handler) asynq.Handler {
	return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
		err := next.ProcessTask(ctx, task)
		if err == nil {
			return nil
		}
		slog.ErrorContext(ctx, "task failed", "task_type", task.Type(), "row_id", string(task.Payload()), "error", err)
		return errors.Join(err, asynq.RevokeTask)
	})
}
