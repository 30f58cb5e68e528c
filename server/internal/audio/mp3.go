package audio

import (
	"bytes"
	"errors"
)

const (
	id3HeaderBytes      = 10
	mp3FrameHeaderBytes = 4
)

// mpegVersion holds the Layer III tables that a frame header indexes. A zero entry is reserved.
type mpegVersion struct {
	samplesPerFrame int
	bitRatesKbps    [16]int
	sampleRatesHz   [4]int
}

var (
	mpeg1BitRatesKbps = [16]int{0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320}
	mpeg2BitRatesKbps = [16]int{0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160}
	mpegVersions      = [4]mpegVersion{
		0b11: {1152, mpeg1BitRatesKbps, [4]int{44100, 48000, 32000}},
		0b10: {576, mpeg2BitRatesKbps, [4]int{22050, 24000, 16000}},
		0b00: {576, mpeg2BitRatesKbps, [4]int{11025, 12000, 8000}},
	}
)

// CheckMP3 rejects synthesized audio that does not start with an MP3 frame, such as an error page
// or another format, or that ends inside a frame. Like a player, it skips tags and zero padding.
func CheckMP3(data []byte) error {
	for tagSize := readID3TagSize(data); tagSize > 0; tagSize = readID3TagSize(data) {
		data = data[min(tagSize, len(data)):]
	}
	data = bytes.TrimLeft(data, "\x00")
	if readMP3FrameSize(data) == 0 {
		return errors.New("audio does not start with an MP3 frame")
	}
	for frameSize := readMP3FrameSize(data); frameSize > 0; frameSize = readMP3FrameSize(data) {
		if frameSize > len(data) {
			return errors.New("audio is truncated: its last MP3 frame is incomplete")
		}
		data = data[frameSize:]
	}
	return nil
}

// readID3TagSize returns 0 unless data starts with an ID3v2 tag.
func readID3TagSize(data []byte) int {
	if len(data) < id3HeaderBytes || !hasSignature(data, 0, "ID3") {
		return 0
	}
	size := 0
	for _, digit := range data[6:id3HeaderBytes] {
		size = size<<7 | int(digit&0x7F)
	}
	return id3HeaderBytes + size
}

// readMP3FrameSize returns 0 unless data starts with a Layer III frame header.
func readMP3FrameSize(data []byte) int {
	if len(data) < mp3FrameHeaderBytes || data[0] != 0xFF || data[1]&0b1110_0110 != 0b1110_0010 {
		return 0
	}
	version := mpegVersions[(data[1]>>3)&0b11]
	bitRate := version.bitRatesKbps[data[2]>>4] * 1000
	sampleRateHz := version.sampleRatesHz[(data[2]>>2)&0b11]
	if bitRate == 0 || sampleRateHz == 0 {
		return 0
	}
	paddingBytes := int(data[2]>>1) & 1
	return version.samplesPerFrame/8*bitRate/sampleRateHz + paddingBytes
}
