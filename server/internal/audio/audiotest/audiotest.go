// Package audiotest builds audio files of a given duration, so that tests need no audio tools.
package audiotest

import (
	"bytes"
	"encoding/binary"
	"math/rand/v2"
	"slices"
	"time"
)

const (
	sampleRateHz = 16000

	aacFrameDuration = 1024 * time.Second / sampleRateHz
	aacFrameBytes    = 256 // 32 kbit/s, the bit rate at which the app records.

	mp3FrameDuration = 24 * time.Millisecond
	mp3FrameBytes    = 384 // 128 kbit/s.
)

// BuildWAV returns noise as 16 kHz, 16-bit mono PCM with a 44-byte header.
func BuildWAV(duration time.Duration) []byte {
	const encodingPCM, channelCount, bytesPerSample = 1, 1, 2
	format := slices.Concat(
		encodeIntegers(binary.LittleEndian, []uint16{encodingPCM, channelCount}),
		encodeIntegers(binary.LittleEndian, []uint32{sampleRateHz, sampleRateHz * bytesPerSample}),
		encodeIntegers(binary.LittleEndian, []uint16{bytesPerSample, 8 * bytesPerSample}),
	)
	samples := generateNoise(int(duration*sampleRateHz/time.Second) * bytesPerSample)
	return BuildChunk("RIFF", []byte("WAVE"), BuildChunk("fmt ", format), BuildChunk("data", samples))
}

// BuildChunk returns a RIFF chunk, padded to an even size.
func BuildChunk(id string, parts ...[]byte) []byte {
	payload := slices.Concat(parts...)
	padding := make([]byte, len(payload)%2)
	return slices.Concat([]byte(id), encodeIntegers(binary.LittleEndian, uint32(len(payload))), payload, padding)
}

// MP4Boxes are the top-level boxes of an MP4 file.
type MP4Boxes struct {
	Ftyp, Mdat, Moov []byte
}

// BuildMP4 returns a 32 kbit/s AAC file with moov after mdat. The duration is rounded up to
// whole frames of 64 ms. The file has only the boxes that the server reads and cannot be played.
func BuildMP4(duration time.Duration) []byte {
	boxes := BuildMP4Boxes(duration)
	return slices.Concat(boxes.Ftyp, boxes.Mdat, boxes.Moov)
}

// BuildMP4Boxes returns the parts of BuildMP4's file, for tests that rearrange them.
func BuildMP4Boxes(duration time.Duration) MP4Boxes {
	frameCount := countFrames(duration, aacFrameDuration)
	// A DecoderSpecificInfo descriptor of two bytes: AAC-LC, 16 kHz, mono.
	esds := BuildBox("esds", make([]byte, 4), []byte{0x05, 2, 0x14, 0x08})
	stsd := BuildBox("stsd", encodeIntegers(binary.BigEndian, []uint32{0, 1}), BuildBox("mp4a", make([]byte, 28), esds))
	stsz := BuildBox("stsz",
		encodeIntegers(binary.BigEndian, []uint32{0, 0, uint32(frameCount)}),
		encodeIntegers(binary.BigEndian, slices.Repeat([]uint32{aacFrameBytes}, frameCount)),
	)
	return MP4Boxes{
		Ftyp: BuildBox("ftyp", []byte("M4A \x00\x00\x00\x00M4A isom")),
		Mdat: BuildBox("mdat", generateNoise(frameCount*aacFrameBytes)),
		Moov: BuildBox("moov", BuildBox("trak", BuildBox("mdia", BuildBox("minf", BuildBox("stbl", stsd, stsz))))),
	}
}

// BuildBox returns an MP4 box.
func BuildBox(boxType string, parts ...[]byte) []byte {
	payload := slices.Concat(parts...)
	return slices.Concat(encodeIntegers(binary.BigEndian, uint32(8+len(payload))), []byte(boxType), payload)
}

// BuildMP3 returns playable silence at 128 kbit/s, rounded up to whole frames of 24 ms.
func BuildMP3(duration time.Duration) []byte {
	frame := make([]byte, mp3FrameBytes)
	copy(frame, []byte{0xFF, 0xF3, 0xC4, 0xC0}) // MPEG-2 Layer III, 128 kbit/s, 24 kHz, mono.
	return bytes.Repeat(frame, countFrames(duration, mp3FrameDuration))
}

func countFrames(duration, frameDuration time.Duration) int {
	return int((duration + frameDuration - 1) / frameDuration)
}

// generateNoise returns the same bytes on every call.
func generateNoise(byteCount int) []byte {
	noise := make([]byte, byteCount)
	rand.NewChaCha8([32]byte{}).Read(noise)
	return noise
}

func encodeIntegers(order binary.ByteOrder, value any) []byte {
	data, err := binary.Append(nil, order, value)
	if err != nil {
		panic(err)
	}
	return data
}
