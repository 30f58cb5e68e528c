package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/audio/audiotest"
	"twofold/server/internal/speech/speechtest"
	"twofold/server/internal/turn"
)

func buildRecentTurnsJSON(turnCount int, sourceLang, text string) string {
	recentTurn := fmt.Sprintf(`{"sourceLang": %q, "sourceText": %q, "translatedText": %q}`, sourceLang, text, text)
	return "[" + strings.Repeat(recentTurn+",", turnCount-1) + recentTurn + "]"
}

func TestCreateTurnRefusesBadInputWithoutAChargeOrAProviderCall(t *testing.T) {
	server := apptest.Start(t)
	mp4, wav := string(audiotest.BuildMP4(8*time.Second)), string(audiotest.BuildWAV(8*time.Second))
	for _, testCase := range []struct {
		fieldName    string
		description  string
		value        string // The field is omitted if empty.
		expectedCode apperror.Code
	}{
		{"turnId", "missing", "", apperror.CodeInvalidRequest},
		{"turnId", "malformed", "turn-1", apperror.CodeInvalidRequest},
		{"sourceLang", "missing", "", apperror.CodeInvalidRequest},
		{"sourceLang", "unknown", "xx", apperror.CodeInvalidRequest},
		{"targetLang", "unknown", "xx", apperror.CodeInvalidRequest},
		{"targetLang", "equal to sourceLang", "en", apperror.CodeInvalidRequest},
		{"outputMode", "unknown", "video", apperror.CodeInvalidRequest},
		{"speechSec", "missing", "", apperror.CodeInvalidRequest},
		{"speechSec", "negative", "-1", apperror.CodeInvalidRequest},
		{"speechSec", "a word", "seven", apperror.CodeInvalidRequest},
		{"speechSec", "NaN", "NaN", apperror.CodeInvalidRequest},
		{"speechSec", "infinite", "Infinity", apperror.CodeInvalidRequest},
		{"recentTurns", "not JSON", "hello", apperror.CodeInvalidRequest},
		{"recentTurns", "over four turns", buildRecentTurnsJSON(5, "en", "a"), apperror.CodeInvalidRequest},
		{"recentTurns", "too long", buildRecentTurnsJSON(1, "en", strings.Repeat("a", 1001)), apperror.CodeInvalidRequest},
		{"recentTurns", "in an unknown language", buildRecentTurnsJSON(1, "xx", "a"), apperror.CodeInvalidRequest},
		{"audio", "missing", "", apperror.CodeInvalidAudio},
		{"audio", "not audio", "<html>This is a web page.</html>", apperror.CodeInvalidAudio},
		{"audio", "a truncated MP4", mp4[:len(mp4)/2], apperror.CodeInvalidAudio},
		{"audio", "a truncated WAV", wav[:len(wav)/2], apperror.CodeInvalidAudio},
		{"audio", "too long", string(audiotest.BuildMP4(62 * time.Second)), apperror.CodeAudioTooLong},
	} {
		t.Run(testCase.fieldName+" is "+testCase.description, func(t *testing.T) {
			client := server.NewClient(t, 600)
			upload := apptest.NewTurnUpload()
			upload[testCase.fieldName] = testCase.value
			if testCase.value == "" {
				delete(upload, testCase.fieldName)
			}

			actual := apptest.RequireError(t, client.PostTurn(upload), http.StatusBadRequest, testCase.expectedCode)

			assert.Contains(t, actual.Message, testCase.fieldName)
			assert.Equal(t, 600, client.GetBalanceSec())
			assert.Empty(t, server.Provider.Requests(speechtest.Transcription))
		})
	}
}

func TestCreateTurnRefusesAudioOverTheSizeLimit(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 600)
	upload := apptest.NewTurnUpload()
	upload["audio"] = strings.Repeat("a", turn.Limits.MaxAudioBytes+1)

	response := client.PostTurn(upload)

	actual := apptest.RequireError(t, response, http.StatusRequestEntityTooLarge, apperror.CodeRequestTooLarge)
	assert.Contains(t, actual.Message, "audio")
}

func TestCreateTurnClampsAHugeSpeechSecToTheRecording(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 600)
	upload := apptest.NewTurnUpload()
	upload["speechSec"] = "1e300"

	result := apptest.Decode[api.TurnResult](t, client.PostTurn(upload))

	assert.Equal(t, 8, result.ChargedSec)
}
