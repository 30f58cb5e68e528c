package httpapi

import (
	"encoding/json"
	"math"
	"strconv"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"twofold/server/api"
	"twofold/server/internal/apperror"
	"twofold/server/internal/audio"
	"twofold/server/internal/language"
	"twofold/server/internal/speech"
	"twofold/server/internal/turn"
)

// readTurnRequest reads and validates the body of POST /turn.
func readTurnRequest(c *gin.Context) (turn.Request, error) {
	fields, err := readMultipartFields(c)
	if err != nil {
		return turn.Request{}, err
	}
	if len(fields["audio"]) > turn.Limits.MaxAudioBytes || len(fields["recentTurns"]) > maxTextBytes {
		return turn.Request{}, newTooLargeError(c)
	}
	turnID, isValid := parseUUID(string(fields["turnId"]))
	if !isValid {
		return turn.Request{}, newFieldError("turnId", "a UUID", fields["turnId"])
	}
	outputMode := api.OutputMode(fields["outputMode"])
	if !outputMode.Valid() {
		return turn.Request{}, newFieldError("outputMode", "voice_text or text", fields["outputMode"])
	}

	request := turn.Request{
		ID:               turnID,
		AccountID:        GetRequestAccount(c).ID,
		IsVoiceRequested: outputMode == api.OutputModeVoiceText,
	}
	if request.Source, err = parseLanguage("sourceLang", fields["sourceLang"]); err != nil {
		return turn.Request{}, err
	}
	if request.Target, err = parseLanguage("targetLang", fields["targetLang"]); err != nil {
		return turn.Request{}, err
	}
	if request.Source == request.Target {
		return turn.Request{}, newFieldError("targetLang", "different from sourceLang", fields["targetLang"])
	}
	if request.SpeechMs, err = parseSpeechMs(fields["speechSec"]); err != nil {
		return turn.Request{}, err
	}
	if request.RecentTurns, err = parseRecentTurns(fields["recentTurns"]); err != nil {
		return turn.Request{}, err
	}
	if request.Recording, err = parseRecording(fields["audio"]); err != nil {
		return turn.Request{}, err
	}
	return request, nil
}

func parseLanguage(fieldName string, value []byte) (language.Language, error) {
	found, exists := language.Find(string(value))
	if !exists {
		return language.Language{}, newFieldError(fieldName, "a supported language code", value)
	}
	return found, nil
}

func parseSpeechMs(value []byte) (int, error) {
	speechSec, err := strconv.ParseFloat(string(value), 64)
	if err != nil || math.IsNaN(speechSec) || math.IsInf(speechSec, 0) || speechSec < 0 {
		return 0, newFieldError("speechSec", "a non-negative number", value)
	}
	// The cap prevents an integer overflow. The charge clamps the value to the audio's duration.
	return int(min(math.Round(speechSec*1000), float64(turn.Limits.MaxAudioDurationMs))), nil
}

func parseRecentTurns(value []byte) ([]speech.RecentTurn, error) {
	if len(value) == 0 {
		return nil, nil
	}
	var recentTurns []speech.RecentTurn
	if err := json.Unmarshal(value, &recentTurns); err != nil || len(recentTurns) > turn.Limits.MaxRecentTurnCount {
		return nil, apperror.New(apperror.CodeInvalidRequest,
			"recentTurns must be a JSON array of at most %d {sourceLang, sourceText, translatedText} objects",
			turn.Limits.MaxRecentTurnCount)
	}
	characterCount := 0
	for _, recentTurn := range recentTurns {
		if _, err := parseLanguage("recentTurns[].sourceLang", []byte(recentTurn.SourceLang)); err != nil {
			return nil, err
		}
		characterCount += utf8.RuneCountInString(recentTurn.SourceText + recentTurn.TranslatedText)
	}
	if characterCount > turn.Limits.MaxRecentTurnCharacters {
		return nil, apperror.New(apperror.CodeInvalidRequest,
			"the texts of recentTurns must not exceed %d characters, got %d",
			turn.Limits.MaxRecentTurnCharacters, characterCount)
	}
	return recentTurns, nil
}

func parseRecording(value []byte) (audio.Recording, error) {
	if len(value) == 0 {
		return audio.Recording{}, apperror.New(apperror.CodeInvalidAudio, "audio is missing or empty")
	}
	recording, err := audio.Inspect(value)
	if err != nil {
		return audio.Recording{}, apperror.New(apperror.CodeInvalidAudio, "%s", err)
	}
	if durationMs := recording.Duration.Milliseconds(); durationMs > int64(turn.Limits.MaxAudioDurationMs) {
		return audio.Recording{}, apperror.New(apperror.CodeAudioTooLong,
			"audio must not exceed %d ms, got %d ms", turn.Limits.MaxAudioDurationMs, durationMs)
	}
	return recording, nil
}

func newFieldError(fieldName, expectation string, value []byte) error {
	return apperror.New(apperror.CodeInvalidRequest, "%s must be %s, got %.40q", fieldName, expectation, value)
}
