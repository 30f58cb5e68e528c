package speechtest

import (
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"path"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"twofold/server/internal/audio"
)

const (
	maxUploadBytes           = 25_000_000
	minUploadDuration        = 100 * time.Millisecond
	maxSpeechInputCharacters = 4096
)

var (
	languageCodes = strings.Fields(`ar bg bn cs da de el en es fa fi fr he hi hu id it ja ko ms nl no pl pt ro
		ru sk sv sw ta th tl tr uk ur vi zh`)
	voices           = []string{"alloy", "marin", "cedar"}
	reasoningEfforts = []string{"none", "minimal", "low", "medium", "high", "xhigh", "max"}
	// Current reasoning models answer 400 to each of these.
	rejectedChatParameters = []string{"max_tokens", "temperature", "top_p", "stop"}
)

// Request is what the provider received. A field is zero where its stage has no such value.
type Request struct {
	Stage Stage

	// Transcription.
	Form            url.Values
	File            []byte
	FileName        string
	FileContentType string

	// Translation and synthesis.
	Parameters  map[string]any // The decoded JSON body.
	Instruction string         // The system message.
	Input       string         // The user message, or the input of /audio/speech.
}

func rejectParameter(code, param string) (Request, Fault) {
	return Request{}, RespondWithError(http.StatusBadRequest, code, param)
}

func rejectModel() (Request, Fault) {
	return Request{}, RespondWithError(http.StatusNotFound, "model_not_found", "")
}

func parseTranscriptionRequest(r *http.Request) (Request, Fault) {
	if r.ContentLength > maxUploadBytes {
		return Request{}, RespondWithError(http.StatusRequestEntityTooLarge, "", "")
	}
	file, header, err := r.FormFile("file")
	if err != nil {
		return rejectParameter("", "file")
	}
	defer file.Close()
	data, err := io.ReadAll(file)
	if err != nil {
		return rejectParameter("", "file")
	}
	recording, err := audio.Inspect(data)
	form, model := r.PostForm, r.PostForm.Get("model")
	switch {
	case model != TranscriptionModel && model != WhisperModel:
		return rejectModel()
	case err != nil, path.Ext(header.Filename) != "."+string(recording.Container):
		return rejectParameter("unsupported_format", "file")
	case recording.Duration < minUploadDuration:
		return rejectParameter("audio_too_short", "file")
	case model == WhisperModel && hasUnknownLanguage(form["language"]):
		return rejectParameter("invalid_language_format", "language")
	case model == TranscriptionModel && hasUnknownLanguage(form["languages[]"]), form.Has("language") && form.Has("languages[]"):
		return rejectParameter("invalid_value", "")
	}
	return Request{
		Stage:           Transcription,
		Form:            form,
		File:            data,
		FileName:        header.Filename,
		FileContentType: header.Header.Get("Content-Type"),
	}, nil
}

func hasUnknownLanguage(codes []string) bool {
	return slices.ContainsFunc(codes, func(code string) bool { return !slices.Contains(languageCodes, code) })
}

func parseChatRequest(r *http.Request) (Request, Fault) {
	var body struct {
		Model           string
		Messages        []struct{ Role, Content string }
		Modalities      []string
		Audio           struct{ Voice, Format string }
		ReasoningEffort string `json:"reasoning_effort"`
	}
	parameters, err := decodeBody(r, &body)
	if err != nil || len(body.Messages) == 0 {
		return rejectParameter("missing_required_parameter", "messages")
	}
	for _, name := range rejectedChatParameters {
		if _, isPresent := parameters[name]; isPresent {
			return rejectParameter("unsupported_parameter", name)
		}
	}
	request, expectedModel := Request{Stage: Translation, Parameters: parameters}, TranslationModel
	if slices.Contains(body.Modalities, "audio") {
		request.Stage, expectedModel = Synthesis, ChatAudioModel
	}
	_, hasReasoningEffort := parameters["reasoning_effort"]
	switch {
	case body.Model != expectedModel:
		return rejectModel()
	case hasReasoningEffort && (request.Stage == Synthesis || !slices.Contains(reasoningEfforts, body.ReasoningEffort)):
		return rejectParameter("unsupported_value", "reasoning_effort")
	case request.Stage == Synthesis && (!slices.Contains(voices, body.Audio.Voice) || body.Audio.Format != "mp3"):
		return rejectParameter("invalid_value", "audio")
	}
	for _, message := range body.Messages {
		if message.Role == "user" {
			request.Input = message.Content
		} else {
			request.Instruction = message.Content
		}
	}
	return request, nil
}

func parseSpeechRequest(r *http.Request) (Request, Fault) {
	var body struct{ Model, Input, Voice string }
	parameters, err := decodeBody(r, &body)
	switch {
	case err != nil, body.Input == "", utf8.RuneCountInString(body.Input) > maxSpeechInputCharacters:
		return rejectParameter("invalid_value", "input")
	case body.Model != SpeechModel:
		return rejectModel()
	case !slices.Contains(voices, body.Voice):
		return rejectParameter("invalid_value", "voice")
	}
	return Request{Stage: Synthesis, Parameters: parameters, Input: body.Input}, nil
}

// decodeBody fills target and also returns every parameter, known to target or not.
func decodeBody(r *http.Request, target any) (map[string]any, error) {
	data, err := io.ReadAll(r.Body)
	if err != nil {
		return nil, err
	}
	var parameters map[string]any
	if err := json.Unmarshal(data, &parameters); err != nil {
		return nil, err
	}
	return parameters, json.Unmarshal(data, target)
}
