package speech

import (
	"context"
	_ "embed"
	"fmt"
	"strings"
	"unicode/utf8"

	"twofold/server/internal/language"
)

const (
	// max_completion_tokens also counts the tokens that a reasoning model spends before it writes.
	reasoningTokenAllowance  = 2048
	tokensPerSourceCharacter = 4

	// Chinese into a wordy language grows about sixfold. Anything far longer is not a translation.
	maxTranslationGrowthFactor    = 10
	translationCharacterAllowance = 100
)

//go:embed translation_instruction.txt
var translationInstruction string

// scriptNames describes each ISO 15924 code of the language table to the model.
var scriptNames = map[string]string{
	"Arab": "Arabic script",
	"Beng": "Bengali script",
	"Cyrl": "Cyrillic script",
	"Deva": "Devanagari script",
	"Grek": "Greek script",
	"Hans": "Simplified Chinese characters",
	"Hebr": "Hebrew script",
	"Jpan": "Japanese script (kanji and kana)",
	"Kore": "Korean script (Hangul)",
	"Latn": "Latin script",
	"Thai": "Thai script",
}

// RecentTurn is an earlier turn of the conversation, from either speaker.
type RecentTurn struct {
	SourceLang     string `json:"sourceLang"`
	SourceText     string `json:"sourceText"`
	TranslatedText string `json:"translatedText"`
}

// TranslationRequest asks for Text in Target. RecentTurns, oldest first, is context only.
type TranslationRequest struct {
	Text        string
	Source      language.Language
	Target      language.Language
	RecentTurns []RecentTurn
}

// translationInput is the user message. JSON quoting keeps spoken text from posing as structure.
type translationInput struct {
	RecentTurns []RecentTurn `json:"recentTurns,omitempty"`
	Transcript  string       `json:"transcript"`
}

// Translate returns a non-empty translation of request.Text.
func (c *Client) Translate(ctx context.Context, request TranslationRequest) (string, error) {
	instruction := strings.NewReplacer(
		"{source}", request.Source.Name,
		"{target}", request.Target.Name,
		"{script}", scriptNames[request.Target.Script],
	).Replace(translationInstruction)
	input := encodeJSON(translationInput{RecentTurns: request.RecentTurns, Transcript: request.Text})
	sourceLength := utf8.RuneCountInString(request.Text)
	maxLength := min(maxTextCharacters, translationCharacterAllowance+maxTranslationGrowthFactor*sourceLength)

	body := c.newChatRequest(c.config.Translation, instruction, string(input))
	body.MaxCompletionTokens = reasoningTokenAllowance + tokensPerSourceCharacter*sourceLength
	body.ReasoningEffort = c.config.ReasoningEffort

	return postWithRetry(ctx, c, providerRequest{
		stage:            c.config.Translation,
		path:             chatPath,
		contentType:      "application/json",
		body:             encodeJSON(body),
		maxResponseBytes: maxTextResponseBytes,
	}, func(body []byte) (string, error) { return parseTranslation(body, maxLength) })
}

func parseTranslation(body []byte, maxLength int) (string, error) {
	reply, err := parseChatReply(body)
	if err != nil {
		return "", err
	}
	translation := strings.TrimSpace(reply.Content)
	if translation == "" {
		return "", &transientError{cause: "the translation is empty"}
	}
	// A model may imitate the format of the user message. No spoken sentence starts like this.
	if strings.HasPrefix(translation, "{") || strings.HasPrefix(translation, "```") {
		return "", &transientError{cause: "the translation is JSON or a code block instead of plain text"}
	}
	if utf8.RuneCountInString(translation) > maxLength {
		return "", fmt.Errorf("%w: the translation exceeds %d characters", ErrUnavailable, maxLength)
	}
	return translation, nil
}
