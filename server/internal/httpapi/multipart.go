package httpapi

import (
	"fmt"
	"io"

	"github.com/gin-gonic/gin"

	"twofold/server/internal/apperror"
	"twofold/server/internal/logging"
)

const maxPartCount = 32

// readMultipartFields returns each part's content by field name. Unlike c.MultipartForm, it never
// writes a recording to disk and keeps a single copy of it in memory.
func readMultipartFields(c *gin.Context) (map[string][]byte, error) {
	defer logging.StartStage(c.Request.Context(), "upload")()

	reader, err := c.Request.MultipartReader()
	if err != nil {
		return nil, apperror.New(apperror.CodeInvalidRequest, "Content-Type must be multipart/form-data with a boundary")
	}
	fields := map[string][]byte{}
	for range maxPartCount {
		part, err := reader.NextPart()
		// Not errors.Is: NextPart wraps io.EOF when the closing boundary is missing.
		if err == io.EOF {
			return fields, discardEpilogue(c)
		}
		if err != nil {
			return nil, convertBodyError(c, err, "the multipart body is malformed or truncated")
		}
		if _, isRepeated := fields[part.FormName()]; isRepeated {
			return nil, apperror.New(apperror.CodeInvalidRequest, "the field %.40q is repeated", part.FormName())
		}
		if fields[part.FormName()], err = io.ReadAll(part); err != nil {
			return nil, convertBodyError(c, err, fmt.Sprintf("the field %.40q is truncated", part.FormName()))
		}
	}
	return nil, apperror.New(apperror.CodeInvalidRequest, "the multipart body must have fewer than %d parts", maxPartCount)
}

// discardEpilogue reads the body to its end. Only then does net/http detect a disconnect.
func discardEpilogue(c *gin.Context) error {
	if _, err := io.Copy(io.Discard, c.Request.Body); err != nil {
		return convertBodyError(c, err, "the body is shorter than its Content-Length")
	}
	return nil
}
