// Package speechtest is an HTTP mock of the speech provider, for tests and the benchmark.
package speechtest

import (
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"

	"twofold/server/internal/audio/audiotest"
	"twofold/server/internal/speech"
)

// Stage is one of a turn's three provider calls.
type Stage string

// The stages, in the order of a turn.
const (
	Transcription Stage = "transcription"
	Translation   Stage = "translation"
	Synthesis     Stage = "synthesis"
)

// The key and the models that the mock accepts.
const (
	APIKey             = "speechtest-key"
	TranscriptionModel = "gpt-transcribe"
	WhisperModel       = "whisper-1"
	TranslationModel   = "gpt-6-luna"
	ChatAudioModel     = "gpt-audio-1.5"
	SpeechModel        = "tts-1"
)

// Output is what the three stages return.
type Output struct {
	Transcript  string
	Translation string
	Audio       []byte
}

// DefaultOutput applies until SetOutput is called.
var DefaultOutput = Output{
	Transcript:  "Where is the nearest pharmacy?",
	Translation: "¿Dónde está la farmacia más cercana?",
	Audio:       audiotest.BuildMP3(time.Second),
}

// Provider listens on the loopback interface. Its methods are safe for concurrent use.
type Provider struct {
	server          *httptest.Server
	connectionCount atomic.Int64

	mutex    sync.Mutex
	output   Output
	delays   map[Stage]time.Duration
	faults   map[Stage][]Fault
	gates    map[Stage]*Gate
	requests map[Stage][]Request
}

// Start returns a provider that closes when the test ends.
func Start(t testing.TB) *Provider {
	ctx, cancelRequests := context.WithCancel(context.Background())
	provider := &Provider{
		output:   DefaultOutput,
		delays:   map[Stage]time.Duration{},
		faults:   map[Stage][]Fault{},
		gates:    map[Stage]*Gate{},
		requests: map[Stage][]Request{},
	}
	mux := http.NewServeMux()
	mux.Handle("POST /v1/audio/transcriptions", provider.newHandler(parseTranscriptionRequest, writeTranscription))
	mux.Handle("POST /v1/chat/completions", provider.newHandler(parseChatRequest, writeChatCompletion))
	mux.Handle("POST /v1/audio/speech", provider.newHandler(parseSpeechRequest, writeSpeech))

	provider.server = httptest.NewUnstartedServer(mux)
	provider.server.Config.BaseContext = func(net.Listener) context.Context { return ctx }
	provider.server.Config.ConnState = func(_ net.Conn, state http.ConnState) {
		if state == http.StateNew {
			provider.connectionCount.Add(1)
		}
	}
	provider.server.Start()
	t.Cleanup(func() {
		cancelRequests() // Close waits for held requests.
		provider.server.Close()
	})
	return provider
}

// Config returns a client configuration for this provider, with chat synthesis.
func (p *Provider) Config() speech.Config {
	return env.Must(env.ParseAsWithOptions[speech.Config](env.Options{Environment: p.GetEnvironment()}))
}

// GetEnvironment returns the required SPEECH_* variables, set for this provider.
func (p *Provider) GetEnvironment() map[string]string {
	return map[string]string{
		"SPEECH_BASE_URL":            p.server.URL + "/v1",
		"SPEECH_API_KEY":             APIKey,
		"SPEECH_TRANSCRIPTION_MODEL": TranscriptionModel,
		"SPEECH_TRANSLATION_MODEL":   TranslationModel,
		"SPEECH_SYNTHESIS_MODEL":     ChatAudioModel,
		"SPEECH_SYNTHESIS_API":       string(speech.SynthesisAPIChat),
	}
}

// SetOutput replaces what later requests receive.
func (p *Provider) SetOutput(output Output) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.output = output
}

// SetDelay sets the time that stage takes to answer.
func (p *Provider) SetDelay(stage Stage, delay time.Duration) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.delays[stage] = delay
}

// QueueFaults answers the next requests of stage with faults, one each. The client retries a
// transient fault once, so it takes two of those to fail a call.
func (p *Provider) QueueFaults(stage Stage, faults ...Fault) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.faults[stage] = append(p.faults[stage], faults...)
}

// HoldStage makes the requests of stage wait until the returned gate is released.
func (p *Provider) HoldStage(stage Stage) *Gate {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.gates[stage] = newGate()
	return p.gates[stage]
}

// Requests returns the valid requests that stage has received, oldest first.
func (p *Provider) Requests(stage Stage) []Request {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.requests[stage])
}

// ConnectionCount returns the number of TCP connections accepted so far.
func (p *Provider) ConnectionCount() int {
	return int(p.connectionCount.Load())
}
