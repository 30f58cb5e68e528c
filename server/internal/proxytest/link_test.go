package proxytest

import (
	"bytes"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestSegmentsArriveAfterTheirTransmissionTimePlusOneLatency(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		source := bytes.NewReader(make([]byte, 3*segmentPayloadBytes))
		startTime := time.Now()

		var arrivalTimesMs []int64
		for range delaySegments(t.Context(), source, 200_000, 75*time.Millisecond) {
			arrivalTimesMs = append(arrivalTimesMs, time.Since(startTime).Milliseconds())
		}

		// A packet of 12,000 bits takes 60 ms at 200 kbit/s.
		assert.Equal(t, []int64{135, 195, 255}, arrivalTimesMs)
	})
}
