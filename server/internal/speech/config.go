package speech

import (
	"cmp"
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strings"
)

// SynthesisAPI selects the endpoint that produces audio.
type SynthesisAPI string

// The values of SPEECH_SYNTHESIS_API.
const (
	SynthesisAPIChat   SynthesisAPI = "chat"
	SynthesisAPISpeech SynthesisAPI = "speech"
)

// Config describes the provider. docs/speech-provider.md explains each variable.
type Config struct {
	BaseURL       string      `env:"SPEECH_BASE_URL"`
	APIKey        string      `env:"SPEECH_API_KEY"`
	Transcription StageConfig `envPrefix:"SPEECH_TRANSCRIPTION_"`
	Translation   StageConfig `envPrefix:"SPEECH_TRANSLATION_"`
	Synthesis     StageConfig `envPrefix:"SPEECH_SYNTHESIS_"`

	SynthesisAPI    SynthesisAPI `env:"SPEECH_SYNTHESIS_API"`
	Voice           string       `env:"SPEECH_SYNTHESIS_VOICE" envDefault:"alloy"`
	LanguageField   string       `env:"SPEECH_TRANSCRIPTION_LANGUAGE_FIELD"`
	ReasoningEffort string       `env:"SPEECH_TRANSLATION_REASONING_EFFORT"`
	OmitStoreField  bool         `env:"SPEECH_OMIT_STORE_FIELD"`
}

// StageConfig names one stage's model. An empty BaseURL or APIKey takes Config's value.
type StageConfig struct {
	Model   string `env:"MODEL"`
	BaseURL string `env:"BASE_URL"`
	APIKey  string `env:"API_KEY"`
}

// Validate returns an error that names each missing or invalid variable.
func (c Config) Validate() error {
	failures := []error{
		validateBaseURL("SPEECH_BASE_URL", c.BaseURL),
		requireValue("SPEECH_API_KEY", c.APIKey),
		c.Transcription.validate("SPEECH_TRANSCRIPTION_"),
		c.Translation.validate("SPEECH_TRANSLATION_"),
		c.Synthesis.validate("SPEECH_SYNTHESIS_"),
	}
	if c.SynthesisAPI != SynthesisAPIChat && c.SynthesisAPI != SynthesisAPISpeech {
		failures = append(failures, fmt.Errorf("SPEECH_SYNTHESIS_API must be %q or %q, not %q",
			SynthesisAPIChat, SynthesisAPISpeech, c.SynthesisAPI))
	}
	if !slices.Contains([]string{"", singleLanguageField, languageListField}, c.LanguageField) {
		failures = append(failures, fmt.Errorf("SPEECH_TRANSCRIPTION_LANGUAGE_FIELD must be %q or %q, not %q",
			singleLanguageField, languageListField, c.LanguageField))
	}
	return errors.Join(failures...)
}

func (s StageConfig) validate(prefix string) error {
	err := requireValue(prefix+"MODEL", s.Model)
	if s.BaseURL == "" {
		return err
	}
	// A stage on another host needs its own key, or that host would receive SPEECH_API_KEY.
	return errors.Join(err, validateBaseURL(prefix+"BASE_URL", s.BaseURL), requireValue(prefix+"API_KEY", s.APIKey))
}

func (c Config) resolveStage(stage StageConfig) StageConfig {
	stage.BaseURL = cmp.Or(stage.BaseURL, c.BaseURL)
	// A key that comes from a secret file often ends in a newline, which is invalid in a header.
	stage.APIKey = strings.TrimSpace(cmp.Or(stage.APIKey, c.APIKey))
	return stage
}

func requireValue(variable, value string) error {
	if value == "" {
		return fmt.Errorf("%s is required", variable)
	}
	return nil
}

func validateBaseURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an http or https URL", variable)
	}
	return nil
}
