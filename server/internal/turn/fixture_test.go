package turn_test

import (
	"context"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/account/accounttest"
	"twofold/server/internal/audio"
	"twofold/server/internal/audio/audiotest"
	"twofold/server/internal/config"
	"twofold/server/internal/database/databasetest"
	"twofold/server/internal/events/eventstest"
	"twofold/server/internal/language"
	"twofold/server/internal/speech"
	"twofold/server/internal/speech/speechtest"
	"twofold/server/internal/turn"
)

const (
	initialBalanceSec = 60
	textChargeSec     = 7
	voiceChargeSec    = 9
)

// fixture is a Service on a real database and the mock provider, with one account.
type fixture struct {
	t          *testing.T
	db         *gorm.DB
	provider   *speechtest.Provider
	audioStore *audio.Store
	events     *eventstest.Recorder
	spy        *notificationSpy
	service    *turn.Service
	owner      account.Account
}

// newFixture also requires a clean ledger audit at the end of the test.
func newFixture(t *testing.T, modifiers ...func(*turn.Config)) *fixture {
	t.Helper()
	db := databasetest.Open(t)
	t.Cleanup(func() { accounttest.RequireCleanAudit(t, db) })
	audioStore, err := audio.NewStore(t.TempDir())
	require.NoError(t, err)
	f := &fixture{
		t: t, db: db, provider: speechtest.Start(t), audioStore: audioStore,
		events: eventstest.NewRecorder(), spy: &notificationSpy{},
	}
	f.owner = accounttest.Create(t, db, initialBalanceSec)
	f.service = f.createService(modifiers...)
	return f
}

// createService returns another instance on the same database and audio directory.
func (f *fixture) createService(modifiers ...func(*turn.Config)) *turn.Service {
	turnConfig, err := config.Load[turn.Config](map[string]string{})
	require.NoError(f.t, err)
	for _, modify := range modifiers {
		modify(&turnConfig)
	}
	service := turn.NewService(turnConfig, turn.Dependencies{
		DB: f.db, Provider: speech.NewClient(f.provider.Config()), AudioStore: f.audioStore, Publisher: f.events, Notifier: f.spy,
	})
	f.t.Cleanup(func() { service.Drain(f.t.Context()) })
	return service
}

func (f *fixture) newTextRequest() turn.Request {
	recording, err := audio.Inspect(audiotest.BuildMP4(8 * time.Second))
	require.NoError(f.t, err)
	return turn.Request{
		ID:        uuid.New(),
		AccountID: f.owner.ID,
		Recording: recording,
		Source:    findLanguage(f.t, "en"),
		Target:    findLanguage(f.t, "es"),
		SpeechMs:  7000,
	}
}

func (f *fixture) newVoiceRequest() turn.Request {
	request := f.newTextRequest()
	request.IsVoiceRequested = true
	return request
}

func (f *fixture) runTurn(request turn.Request) turn.Result {
	f.t.Helper()
	result, err := f.service.RunTurn(f.t.Context(), request)
	require.NoError(f.t, err)
	return result
}

// runTurnWithSynthesis returns the id of a voice turn whose synthesis has ended.
func (f *fixture) runTurnWithSynthesis() uuid.UUID {
	f.t.Helper()
	request := f.newVoiceRequest()
	f.runTurn(request)
	f.service.Drain(f.t.Context())
	return request.ID
}

// startReservedTurn returns once the turn is blocked in transcription.
func (f *fixture) startReservedTurn(ctx context.Context, request turn.Request) (*speechtest.Gate, <-chan error) {
	gate := f.provider.HoldStage(speechtest.Transcription)
	turnErrors := make(chan error, 1)
	go func() {
		_, err := f.service.RunTurn(ctx, request)
		turnErrors <- err
	}()
	gate.WaitForRequest(f.t)
	return gate, turnErrors
}

func (f *fixture) cancelTurn(turnID uuid.UUID) account.Balance {
	f.t.Helper()
	balance, err := f.service.CancelTurn(f.t.Context(), f.owner.ID, turnID)
	require.NoError(f.t, err)
	return balance
}

func (f *fixture) findTurn(turnID uuid.UUID) turn.Turn {
	f.t.Helper()
	found, err := f.service.FindTurn(f.t.Context(), f.owner.ID, turnID)
	require.NoError(f.t, err)
	return found
}

func (f *fixture) getBalanceSec() int {
	f.t.Helper()
	return accounttest.GetBalanceSec(f.t, f.db, f.owner.ID)
}

// backdateTurns has the effect of elapsed time on every turn.
func (f *fixture) backdateTurns(elapsed time.Duration) {
	f.t.Helper()
	require.NoError(f.t, f.db.Exec(
		"UPDATE turns SET expires_at = expires_at - make_interval(secs => ?), refunded_at = refunded_at - make_interval(secs => ?)",
		elapsed.Seconds(), elapsed.Seconds()).Error)
}

func findLanguage(t *testing.T, code string) language.Language {
	t.Helper()
	found, exists := language.Find(code)
	require.True(t, exists, code)
	return found
}

// notificationSpy records the calls of a turn.Notifier.
type notificationSpy struct {
	mutex   sync.Mutex
	notices []string
}

func (s *notificationSpy) NotifyProviderFailure(_ context.Context, cause string) {
	s.addNotice(cause)
}

func (s *notificationSpy) NotifyAccountThrottled(_ context.Context, supportID string) {
	s.addNotice("throttled " + supportID)
}

func (s *notificationSpy) addNotice(notice string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.notices = append(s.notices, notice)
}

func (s *notificationSpy) listNotices() []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.notices)
}
