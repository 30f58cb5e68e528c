package audio_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"twofold/server/internal/audio"
	"twofold/server/internal/audio/audiotest"
)

// Offsets in the 44-byte header that audiotest.BuildWAV writes.
const (
	formatChunkOffset  = 12
	encodingOffset     = 20
	channelCountOffset = 22
	sampleRateOffset   = 24
	byteRateOffset     = 28
	dataChunkOffset    = 36
	dataSizeOffset     = 40
)

// buildPatchedWAV returns a file of one second with patch written at offset.
func buildPatchedWAV(offset int, patch string) []byte {
	data := audiotest.BuildWAV(time.Second)
	copy(data[offset:], patch)
	return data
}

func TestInspectMeasuresWAV(t *testing.T) {
	plain := audiotest.BuildWAV(time.Second)
	header, dataChunk := plain[:dataChunkOffset], plain[dataChunkOffset:]
	oddSizedChunk := audiotest.BuildChunk("LIST", []byte("odd"))
	extensibleFormat := audiotest.BuildChunk("fmt ",
		[]byte("\xFE\xFF"), header[channelCountOffset:], make([]byte, 8), []byte("\x01\x00"), make([]byte, 14))

	for name, testCase := range map[string]struct {
		data     []byte
		expected time.Duration
	}{
		"plain":                   {plain, time.Second},
		"stereo":                  {buildPatchedWAV(channelCountOffset, "\x02"), time.Second / 2},
		"chunk before the data":   {slices.Concat(header, oddSizedChunk, dataChunk), time.Second},
		"chunk after the data":    {slices.Concat(plain, oddSizedChunk), time.Second},
		"two data chunks":         {slices.Concat(plain, dataChunk), 2 * time.Second},
		"extensible format":       {slices.Concat(header[:formatChunkOffset], extensibleFormat, dataChunk), time.Second},
		"streamed, without sizes": {buildPatchedWAV(dataSizeOffset, "\xFF\xFF\xFF\xFF"), time.Second},
		"overstated byte rate":    {buildPatchedWAV(byteRateOffset, "\xFF\xFF\xFF\x00"), time.Second},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, measureDuration(t, testCase.data))
		})
	}
}

func TestInspectSaysWhyAWAVIsUnusable(t *testing.T) {
	for name, testCase := range map[string]struct {
		data            []byte
		expectedMessage string
	}{
		"samples missing":  {audiotest.BuildWAV(time.Second)[:1044], "truncated: a WAV chunk declares 32000 bytes and has 1000"},
		"no fmt chunk":     {buildPatchedWAV(formatChunkOffset, "JUNK"), "fmt chunk"},
		"compressed":       {buildPatchedWAV(encodingOffset, "\x55"), "encoding 85"},
		"zero channels":    {buildPatchedWAV(channelCountOffset, "\x00"), "0 channels"},
		"zero sample rate": {buildPatchedWAV(sampleRateOffset, "\x00\x00"), " 0 Hz"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := audio.Inspect(testCase.data)

			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func FuzzInspectWAV(f *testing.F) {
	f.Add(audiotest.BuildWAV(time.Millisecond))
	f.Fuzz(requireBoundedInspection)
}
