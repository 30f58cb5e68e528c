package audio_test

import (
	"bytes"
	"encoding/binary"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"twofold/server/internal/audio"
	"twofold/server/internal/audio/audiotest"
)

// overwriteBoxField sets the 32-bit field at payloadOffset in the first box of boxType.
func overwriteBoxField(data []byte, boxType string, payloadOffset int, value uint32) []byte {
	data = slices.Clone(data)
	binary.BigEndian.PutUint32(data[bytes.Index(data, []byte(boxType))+len(boxType)+payloadOffset:], value)
	return data
}

func TestInspectMeasuresEncodedMP4(t *testing.T) {
	for _, name := range []string{"moov_last_16khz.m4a", "moov_first_44khz_stereo.m4a"} {
		t.Run(name, func(t *testing.T) {
			// The encoder adds up to two frames of padding.
			assert.InDelta(t, 2, measureDuration(t, readFixture(t, name)).Seconds(), 0.13)
		})
	}
}

func TestInspectAcceptsEachMP4Layout(t *testing.T) {
	const expected = 3200 * time.Millisecond
	boxes := audiotest.BuildMP4Boxes(expected)
	frames := boxes.Mdat[8:]
	largeMdatHeader := binary.BigEndian.AppendUint64([]byte("\x00\x00\x00\x01mdat"), uint64(16+len(frames)))

	for name, parts := range map[string][][]byte{
		"reserved space after moov":    {boxes.Ftyp, boxes.Moov, audiotest.BuildBox("free", make([]byte, 600_000)), boxes.Mdat},
		"64-bit mdat size":             {boxes.Ftyp, largeMdatHeader, frames, boxes.Moov},
		"mdat that extends to the end": {boxes.Ftyp, boxes.Moov, []byte("\x00\x00\x00\x00mdat"), frames},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expected, measureDuration(t, slices.Concat(parts...)))
		})
	}
}

func TestInspectIgnoresUnderstatedMP4TimingFields(t *testing.T) {
	original := readFixture(t, "moov_last_16khz.m4a")

	for name, data := range map[string][]byte{
		"movie duration":  overwriteBoxField(original, "mvhd", 16, 1),
		"track duration":  overwriteBoxField(original, "mdhd", 16, 1),
		"track timescale": overwriteBoxField(original, "mdhd", 12, math.MaxUint32),
		"sample delta":    overwriteBoxField(original, "stts", 12, 1),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, measureDuration(t, original), measureDuration(t, data))
		})
	}
}

func TestInspectSaysWhyAnMP4IsUnusable(t *testing.T) {
	boxes := audiotest.BuildMP4Boxes(time.Second)
	complete := audiotest.BuildMP4(time.Second)

	for name, testCase := range map[string]struct {
		data            []byte
		expectedMessage string
	}{
		"recorder killed before moov": {slices.Concat(boxes.Ftyp, boxes.Mdat), "truncated: the MP4 file has no moov box"},
		"frames missing":              {slices.Concat(boxes.Ftyp, boxes.Moov), "truncated: its frames need 4096 bytes"},
		"video":                       {readFixture(t, "video_only.mp4"), "one AAC track"},
		"two tracks":                  {slices.Concat(complete, boxes.Moov), "one AAC track"},
		"fragmented":                  {readFixture(t, "fragmented.m4a"), "fragmented"},
		"too many boxes":              {slices.Concat(complete, bytes.Repeat(audiotest.BuildBox("free"), 100)), "more than 64"},
		"oversized moov":              {slices.Concat(boxes.Ftyp, audiotest.BuildBox("moov", make([]byte, 1<<20))), "metadata"},
		"overstated frame count":      {overwriteBoxField(complete, "stsz", 8, 1000), "malformed"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := audio.Inspect(testCase.data)

			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func FuzzInspectMP4(f *testing.F) {
	minimal := audiotest.BuildMP4(time.Millisecond)
	f.Add(minimal)
	f.Add(readFixture(f, "moov_last_16khz.m4a"))
	f.Add(overwriteBoxField(minimal, "stsz", 8, math.MaxInt32))                             // Declares 8 GB of frame sizes.
	f.Add(overwriteBoxField(minimal, "esds", 4, 0x05FFFF7F))                                // Declares a 2 MB descriptor.
	f.Add(overwriteBoxField(readFixture(f, "moov_last_16khz.m4a"), "esds", 31, 0xFFFFFF7F)) // And one of 256 MB.
	f.Fuzz(requireBoundedInspection)
}
