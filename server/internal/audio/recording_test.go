package audio_test

import (
	"os"
	"path/filepath"
	"runtime"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/audio"
	"twofold/server/internal/audio/audiotest"
)

// readFixture returns a file that ffmpeg encoded. The audio fixtures hold 2 s of espeak-ng speech.
func readFixture(t testing.TB, name string) []byte {
	data, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return data
}

func measureDuration(t *testing.T, data []byte) time.Duration {
	t.Helper()
	recording, err := audio.Inspect(data)
	require.NoError(t, err)
	return recording.Duration
}

// requireBoundedInspection fails if Inspect panics, allocates out of proportion to data, or
// accepts it without a duration.
func requireBoundedInspection(t *testing.T, data []byte) {
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	recording, err := audio.Inspect(data)
	runtime.ReadMemStats(&after)

	require.Less(t, after.TotalAlloc-before.TotalAlloc, uint64(4<<20+1000*len(data)), "allocated bytes")
	if err == nil {
		require.Positive(t, recording.Duration)
	}
}

func TestInspectDetectsTheContainer(t *testing.T) {
	for expected, data := range map[audio.Container][]byte{
		audio.ContainerMP4: audiotest.BuildMP4(time.Second),
		audio.ContainerWAV: audiotest.BuildWAV(time.Second),
	} {
		recording, err := audio.Inspect(data)

		require.NoError(t, err)
		assert.Equal(t, expected, recording.Container)
	}
}

func TestInspectRejectsDataThatIsNotARecording(t *testing.T) {
	for name, testCase := range map[string]struct {
		data            []byte
		expectedMessage string
	}{
		"no bytes":            {nil, "audio is empty"},
		"text":                {[]byte("hello, this is not audio"), "neither an MP4 nor a WAV"},
		"MP3":                 {audiotest.BuildMP3(time.Second), "neither an MP4 nor a WAV"},
		"another RIFF format": {audiotest.BuildChunk("RIFF", []byte("WEBPVP8 ")), "neither an MP4 nor a WAV"},
		"WAV without samples": {audiotest.BuildWAV(0), "no samples"},
		"MP4 without frames":  {audiotest.BuildMP4(0), "no samples"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := audio.Inspect(testCase.data)

			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func TestInspectRejectsEveryTruncation(t *testing.T) {
	for name, data := range map[string][]byte{
		"moov last":  readFixture(t, "moov_last_16khz.m4a"),
		"moov first": readFixture(t, "moov_first_44khz_stereo.m4a"),
		"WAV":        audiotest.BuildWAV(100 * time.Millisecond),
	} {
		t.Run(name, func(t *testing.T) {
			for length := range len(data) {
				_, err := audio.Inspect(data[:length])

				require.Error(t, err, "the first %d of %d bytes", length, len(data))
			}
		})
	}
}
