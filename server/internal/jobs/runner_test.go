package jobs

import (
	"context"
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/proxytest"
	"twofold/server/internal/redistest"
)

var turnID, pendingID, creditedID, mailID = uuid.New(), uuid.New(), uuid.New(), uuid.New()

type call struct {
	methodName string
	id         uuid.UUID
}

// stubServices reports one due row per job on every scan and counts the resulting calls.
type stubServices struct {
	listTurnsErr error
	processErr   error

	mutex      sync.Mutex
	callCounts map[call]int
}

func (s *stubServices) recordCall(methodName string, id uuid.UUID) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.callCounts[call{methodName, id}]++
	return s.processErr
}

func (s *stubServices) ListExpiredTurnIDs(context.Context) ([]uuid.UUID, error) {
	return []uuid.UUID{turnID}, s.listTurnsErr
}

func (s *stubServices) ListUnconfirmedPurchaseIDs(context.Context) ([]uuid.UUID, error) {
	return []uuid.UUID{pendingID}, nil
}

func (s *stubServices) ListUnconsumedPurchaseIDs(context.Context) ([]uuid.UUID, error) {
	return []uuid.UUID{creditedID}, nil
}

func (s *stubServices) ListDueMailIDs(context.Context) ([]uuid.UUID, error) {
	return []uuid.UUID{mailID}, nil
}

func (s *stubServices) RefundExpiredTurn(_ context.Context, id uuid.UUID) error {
	return s.recordCall("RefundExpiredTurn", id)
}

func (s *stubServices) ConfirmPurchase(_ context.Context, id uuid.UUID) error {
	return s.recordCall("ConfirmPurchase", id)
}

func (s *stubServices) ConsumePurchase(_ context.Context, id uuid.UUID) error {
	return s.recordCall("ConsumePurchase", id)
}

func (s *stubServices) SendMail(_ context.Context, id uuid.UUID) error {
	return s.recordCall("SendMail", id)
}

func (s *stubServices) DeleteOldAudio(context.Context) error {
	return s.recordCall("DeleteOldAudio", uuid.Nil)
}

func (s *stubServices) waitForCalls(t *testing.T, expected call, expectedCount int) {
	t.Helper()
	require.Eventually(t, func() bool {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		return s.callCounts[expected] >= expectedCount
	}, 20*time.Second, 10*time.Millisecond, "expected %d calls of %s", expectedCount, expected.methodName)
}

func startRunner(t *testing.T, namespace redistest.Namespace, stub *stubServices) *Runner {
	t.Helper()
	stub.callCounts = map[call]int{}
	runner, err := Start(namespace.OpenClient(t), namespace.KeyPrefix, Config{ScanInterval: time.Second},
		Services{Purchases: stub, Turns: stub, Mail: stub})
	require.NoError(t, err)
	t.Cleanup(runner.Stop)
	return runner
}

func TestRunnerPassesEachDueRowToItsService(t *testing.T) {
	t.Parallel()
	stub := &stubServices{}

	startRunner(t, redistest.Start(t), stub)

	stub.waitForCalls(t, call{"RefundExpiredTurn", turnID}, 1)
	stub.waitForCalls(t, call{"ConfirmPurchase", pendingID}, 1)
	stub.waitForCalls(t, call{"ConsumePurchase", creditedID}, 1)
	stub.waitForCalls(t, call{"SendMail", mailID}, 1)
	stub.waitForCalls(t, call{"DeleteOldAudio", uuid.Nil}, 1)
}

func TestRunnerRepeatsAFailedTaskOnALaterScan(t *testing.T) {
	t.Parallel()
	stub := &stubServices{processErr: errors.New("connection refused")}

	startRunner(t, redistest.Start(t), stub)

	stub.waitForCalls(t, call{"ConfirmPurchase", pendingID}, 2)
}

func TestRunnerRunsTheOtherJobsWhenOneQueryFails(t *testing.T) {
	t.Parallel()
	stub := &stubServices{listTurnsErr: errors.New("statement timeout")}

	startRunner(t, redistest.Start(t), stub)

	stub.waitForCalls(t, call{"SendMail", mailID}, 1)
}

func TestRunnerResumesWhenRedisReturns(t *testing.T) {
	namespace, proxy := redistest.Start(t).StartProxy(t)
	proxy.BeginOutage(proxytest.OutageClosed)
	stub := &stubServices{}
	runner := startRunner(t, namespace, stub)
	require.Error(t, runner.client.Ping())

	proxy.EndOutage()

	stub.waitForCalls(t, call{"RefundExpiredTurn", turnID}, 1)
}

func TestScansOfSeveralInstancesEnqueueEachTaskOnce(t *testing.T) {
	namespace := redistest.Start(t)
	redisClient, stub := namespace.OpenClient(t), &stubServices{}

	for range 3 {
		runnerWithoutWorkers := &Runner{
			services:  Services{Purchases: stub, Turns: stub, Mail: stub},
			queueName: namespace.KeyPrefix,
			client:    asynq.NewClientFromRedisClient(redisClient),
		}
		require.NoError(t, runnerWithoutWorkers.enqueueDueTasks(t.Context()))
	}

	actual, err := asynq.NewInspectorFromRedisClient(redisClient).ListPendingTasks(namespace.KeyPrefix)
	require.NoError(t, err)
	assert.Len(t, actual, 5)
}
