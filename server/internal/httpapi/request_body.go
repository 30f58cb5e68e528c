package httpapi

import (
	"errors"
	"net/http"
	"os"

	"github.com/gin-gonic/gin"

	"twofold/server/internal/apperror"
	"twofold/server/internal/turn"
)

// TurnPath is the only route that accepts a body larger than maxTextBytes.
const TurnPath = "/turn"

// maxTextBytes bounds a JSON body, and everything in an upload besides its audio.
const maxTextBytes = 64 << 10

func limitBodySize(c *gin.Context) {
	maxBodyBytes := int64(maxTextBytes)
	if c.FullPath() == TurnPath {
		maxBodyBytes += int64(turn.Limits.MaxAudioBytes)
	}
	if c.Request.ContentLength > maxBodyBytes {
		RespondWithError(c, newTooLargeError(c))
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
}

// BindJSON decodes the request body into target. On failure it responds and returns false.
func BindJSON(c *gin.Context, target any) bool {
	if err := c.ShouldBindBodyWithJSON(target); err != nil {
		RespondWithError(c, convertBodyError(c, err, "the body is not the expected JSON: "+err.Error()))
		return false
	}
	return true
}

// convertBodyError classifies a failure to read the body. invalidMessage describes a malformed one.
func convertBodyError(c *gin.Context, err error, invalidMessage string) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return newTooLargeError(c)
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return apperror.New(apperror.CodeUploadTimeout, "the body did not arrive within the upload timeout")
	}
	return apperror.New(apperror.CodeInvalidRequest, "%s", invalidMessage)
}

func newTooLargeError(c *gin.Context) error {
	if c.FullPath() == TurnPath {
		return apperror.New(apperror.CodeRequestTooLarge,
			"audio must not exceed %d bytes, nor recentTurns and the other fields %d bytes",
			turn.Limits.MaxAudioBytes, maxTextBytes)
	}
	return apperror.New(apperror.CodeRequestTooLarge, "the body must not exceed %d bytes", maxTextBytes)
}
