package httpapi

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
)

func TestEveryDocumentedErrorCodeHasAStatus(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)

	var mappedCodes []any
	for code := range statusByCode {
		mappedCodes = append(mappedCodes, string(code))
	}

	assert.ElementsMatch(t, document.Components.Schemas["ErrorCode"].Value.Enum, mappedCodes)
}
