package apptest

import (
	"bytes"
	"io"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/internal/audio/audiotest"
	"twofold/server/internal/httpapi"
)

// TurnUpload holds the fields of POST /turn by name.
type TurnUpload map[string]string

// NewTurnUpload returns a valid text-only turn: 7 s of English, which costs 7 s.
func NewTurnUpload() TurnUpload {
	return TurnUpload{
		"audio":      string(audiotest.BuildMP4(8 * time.Second)),
		"turnId":     uuid.NewString(),
		"sourceLang": "en",
		"targetLang": "es",
		"outputMode": "text",
		"speechSec":  "7",
	}
}

// NewVoiceTurnUpload returns the same turn with synthesis, which costs 9 s.
func NewVoiceTurnUpload() TurnUpload {
	upload := NewTurnUpload()
	upload["outputMode"] = "voice_text"
	return upload
}

// GetTurnPath returns the path of the turn that the upload creates.
func (u TurnUpload) GetTurnPath() string {
	return "/turns/" + u["turnId"]
}

// PostTurn sends upload.
func (c *Client) PostTurn(upload TurnUpload) Response {
	return c.SendRequest(c.NewTurnRequest(upload))
}

// NewTurnRequest encodes upload, with its parts in no fixed order.
func (c *Client) NewTurnRequest(upload TurnUpload) *http.Request {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	for fieldName, value := range upload {
		part, err := createPart(writer, fieldName)
		require.NoError(c.t, err)
		_, err = io.WriteString(part, value)
		require.NoError(c.t, err)
	}
	require.NoError(c.t, writer.Close())
	return c.NewRequest(http.MethodPost, httpapi.TurnPath, writer.FormDataContentType(), &body)
}

// GetBalanceSec returns the balance that GET /account reports.
func (c *Client) GetBalanceSec() int {
	c.t.Helper()
	return Decode[api.Account](c.t, c.Get("/account")).BalanceSec
}

func createPart(writer *multipart.Writer, fieldName string) (io.Writer, error) {
	if fieldName == "audio" {
		return writer.CreateFormFile(fieldName, "recording")
	}
	return writer.CreateFormField(fieldName)
}
