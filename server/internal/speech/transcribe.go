package speech

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"mime/multipart"
	"net/textproto"
	"strings"
	"unicode/utf8"

	"twofold/server/internal/audio"
	"twofold/server/internal/language"
)

const (
	transcriptionPath = "/audio/transcriptions"

	singleLanguageField = "language"
	languageListField   = "languages[]"

	// The input limit of /audio/speech, and about three times what a fast speaker says in a minute.
	maxTextCharacters = 4096
)

// Models have one code for both Chinese scripts. A prompt in the required script biases the output.
var transcriptionPromptsByScript = map[string]string{"Hans": "以下是用简体中文记录的普通话对话。"}

// Transcribe returns the text spoken in recording, or "" if the provider heard no words.
func (c *Client) Transcribe(ctx context.Context, recording audio.Recording, source language.Language) (string, error) {
	fields := map[string]string{
		"model":                 c.config.Transcription.Model,
		"response_format":       "json",
		c.selectLanguageField(): convertLanguageCode(source.Code),
	}
	prompt, hasPrompt := transcriptionPromptsByScript[source.Script]
	if hasPrompt {
		fields["prompt"] = prompt
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	if err := writeTranscriptionForm(form, fields, recording); err != nil {
		return "", fmt.Errorf("%w: encode the form: %w", ErrUnavailable, err)
	}

	transcript, err := postWithRetry(ctx, c, providerRequest{
		stage:            c.config.Transcription,
		path:             transcriptionPath,
		contentType:      form.FormDataContentType(),
		body:             body.Bytes(),
		maxResponseBytes: maxTextResponseBytes,
	}, parseTranscript)
	if err != nil {
		return "", err
	}
	// Given silence, models return punctuation or repeat the prompt.
	if spokenText := normalizeSpokenText(transcript); spokenText == "" || spokenText == normalizeSpokenText(prompt) {
		return "", nil
	}
	return transcript, nil
}

// selectLanguageField picks one name, since gpt-transcribe ignores "language" and rejects both together.
func (c *Client) selectLanguageField() string {
	switch {
	case c.config.LanguageField != "":
		return c.config.LanguageField
	case strings.Contains(c.config.Transcription.Model, "gpt-transcribe"):
		return languageListField
	default:
		return singleLanguageField
	}
}

// convertLanguageCode maps a BCP 47 tag to the ISO 639-1 code that transcription models take.
func convertLanguageCode(tag string) string {
	code, _, _ := strings.Cut(tag, "-")
	if code == "fil" {
		return "tl"
	}
	return code
}

func writeTranscriptionForm(form *multipart.Writer, fields map[string]string, recording audio.Recording) error {
	for name, value := range fields {
		if err := form.WriteField(name, value); err != nil {
			return err
		}
	}
	// The provider selects its decoder by the file name's extension.
	file, err := form.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition("file", "recording."+string(recording.Container))},
		"Content-Type":        {recording.Container.MediaType()},
	})
	if err != nil {
		return err
	}
	_, err = file.Write(recording.Data)
	return errors.Join(err, form.Close())
}

func parseTranscript(body []byte) (string, error) {
	var response struct {
		Text *string `json:"text"`
	}
	if json.Unmarshal(body, &response) != nil || response.Text == nil {
		return "", &transientError{cause: "the response is not JSON with a text field"}
	}
	if utf8.RuneCountInString(*response.Text) > maxTextCharacters {
		return "", fmt.Errorf("%w: the transcript exceeds %d characters", ErrUnavailable, maxTextCharacters)
	}
	return strings.TrimSpace(*response.Text), nil
}
