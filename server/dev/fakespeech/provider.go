// Package fakespeech stands in for the speech provider in development. Whatever is said, it
// answers with the next line of a scripted dialogue.
package fakespeech

import (
	"context"
	_ "embed"
	"fmt"
	"slices"
	"sync"
	"time"

	"twofold/server/internal/audio"
	"twofold/server/internal/language"
	"twofold/server/internal/speech"
)

const (
	stageDelay = 300 * time.Millisecond

	// A longer recording yields the whole dialogue once per spokenDialogueDuration.
	longRecordingThreshold = 20 * time.Second
	spokenDialogueDuration = 10 * time.Second
)

// Four synthesized tones, 2 s in all, which stand for speech in every language.
//
//go:embed chime.mp3
var chimeMP3 []byte

// FakeSpeechProvider is safe for concurrent use.
type FakeSpeechProvider struct {
	mutex               sync.Mutex
	turnCountsByAccount map[string]int
}

// New returns a provider with every account at the dialogue's first line.
func New() *FakeSpeechProvider {
	return &FakeSpeechProvider{turnCountsByAccount: map[string]int{}}
}

// Transcribe returns the account's current line in source.
func (p *FakeSpeechProvider) Transcribe(ctx context.Context, recording audio.Recording, source language.Language) (string, error) {
	if getContextValue(ctx, faultModeContextKey) == FaultModeTimeout {
		<-ctx.Done()
		return "", ctx.Err()
	}
	if err := simulateLatency(ctx); err != nil {
		return "", err
	}
	lines := linesByLanguageCode[source.Code]
	if recording.Duration > longRecordingThreshold {
		return joinLines(slices.Repeat(lines, int(recording.Duration/spokenDialogueDuration)), source), nil
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return lines[p.turnCountsByAccount[getContextValue(ctx, accountContextKey)]%len(lines)], nil
}

// Translate advances the dialogue only when it succeeds, so that Retry repeats a failed turn's line.
func (p *FakeSpeechProvider) Translate(ctx context.Context, request speech.TranslationRequest) (string, error) {
	if err := simulateLatency(ctx); err != nil {
		return "", err
	}
	if getContextValue(ctx, faultModeContextKey) == FaultModeRefusal {
		return "", fmt.Errorf("%w: faultMode is %s", speech.ErrRefused, FaultModeRefusal)
	}
	translation, isScripted := translateLines(request.Text, request.Source, request.Target)
	if !isScripted {
		return "", fmt.Errorf("%w: the text is not part of the scripted dialogue", speech.ErrRefused)
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.turnCountsByAccount[getContextValue(ctx, accountContextKey)]++
	return translation, nil
}

// Synthesize returns the same audio for every text.
func (p *FakeSpeechProvider) Synthesize(ctx context.Context, _ string, _ language.Language) ([]byte, error) {
	if err := simulateLatency(ctx); err != nil {
		return nil, err
	}
	if getContextValue(ctx, faultModeContextKey) == FaultModeSynthesisFailure {
		return nil, fmt.Errorf("%w: faultMode is %s", speech.ErrUnavailable, FaultModeSynthesisFailure)
	}
	return chimeMP3, nil
}

func simulateLatency(ctx context.Context) error {
	select {
	case <-time.After(stageDelay):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
