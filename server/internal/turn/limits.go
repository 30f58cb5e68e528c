package turn

import (
	_ "embed"
	"encoding/json"
	"fmt"
)

// LimitValues is the content of limits.json, which `npm run generate` copies to the app.
type LimitValues struct {
	MinimumBalanceSec         int `json:"minimumBalanceSec"`
	MaxAudioDurationMs        int `json:"maxAudioDurationMs"`
	MaxAudioBytes             int `json:"maxAudioBytes"`
	AudioRetentionMs          int `json:"audioRetentionMs"`
	MaxFreeSilenceMs          int `json:"maxFreeSilenceMs"`
	SynthesisSurchargePercent int `json:"synthesisSurchargePercent"`
	MaxRecentTurnCount        int `json:"maxRecentTurnCount"`
	MaxRecentTurnCharacters   int `json:"maxRecentTurnCharacters"`
}

//go:embed limits.json
var limitsJSON []byte

// Limits holds the limits that the server and the app share.
var Limits = mustParseLimits()

func mustParseLimits() LimitValues {
	var limits LimitValues
	if err := json.Unmarshal(limitsJSON, &limits); err != nil {
		panic(fmt.Errorf("parse limits.json: %w", err))
	}
	return limits
}
