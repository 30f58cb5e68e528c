package speech

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
)

func FuzzParseResponse(f *testing.F) {
	f.Add([]byte(`{"text":"Hello"}`))
	f.Add([]byte(`{"choices":[{"message":{"content":"Hola","refusal":null,"audio":{"data":"//PEwA=="}},"finish_reason":"stop"}]}`))
	f.Fuzz(func(t *testing.T, body []byte) {
		_, transcriptErr := parseTranscript(body)
		_, translationErr := parseTranslation(body, maxTextCharacters)

		for _, err := range []error{transcriptErr, translationErr} {
			assert.True(t, err == nil || errors.Is(err, ErrUnavailable) || errors.Is(err, ErrRefused), "unclassified error: %v", err)
		}
	})
}
