package turn

import (
	"context"

	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/audio"
	"twofold/server/internal/language"
	"twofold/server/internal/speech"
)

// Provider is the cloud speech provider. Its errors wrap those of package speech.
type Provider interface {
	// Transcribe returns "" for a recording without words.
	Transcribe(ctx context.Context, recording audio.Recording, source language.Language) (string, error)
	Translate(ctx context.Context, request speech.TranslationRequest) (string, error)
	// Synthesize returns MP3 audio.
	Synthesize(ctx context.Context, text string, target language.Language) ([]byte, error)
}

// Publisher sends a committed balance to the account's open sockets.
type Publisher interface {
	PublishBalance(ctx context.Context, accountID int64, balance account.Balance)
}

// Notifier tells the operator of conditions that need attention.
type Notifier interface {
	NotifyProviderFailure(ctx context.Context, cause string)
	NotifyAccountThrottled(ctx context.Context, supportID string)
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB         *gorm.DB
	Provider   Provider
	AudioStore *audio.Store
	Publisher  Publisher
	Notifier   Notifier
}

// Service runs turns. Any number of instances can share one database and audio directory.
type Service struct {
	config      Config
	db          *gorm.DB
	provider    Provider
	audioStore  *audio.Store
	publisher   Publisher
	notifier    Notifier
	activeTurns *activeTurnRegistry
}

// NewService returns a Service. Call Drain before closing its dependencies.
func NewService(config Config, dependencies Dependencies) *Service {
	return &Service{
		config:      config,
		db:          dependencies.DB,
		provider:    dependencies.Provider,
		audioStore:  dependencies.AudioStore,
		publisher:   dependencies.Publisher,
		notifier:    dependencies.Notifier,
		activeTurns: newActiveTurnRegistry(),
	}
}

// Drain waits for this instance's turns, their synthesis included. When ctx ends it aborts the
// remaining provider calls and waits for their refunds. The caller has stopped accepting turns.
func (s *Service) Drain(ctx context.Context) {
	stopAbort := context.AfterFunc(ctx, s.activeTurns.abortAll)
	defer stopAbort()
	s.activeTurns.waitForAll()
}
