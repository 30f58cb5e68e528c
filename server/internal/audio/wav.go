package audio

import (
	"encoding/binary"
	"errors"
	"fmt"
	"time"
)

const (
	riffHeaderBytes  = 12
	chunkHeaderBytes = 8
	// A writer that cannot seek declares a data size of at least this, meaning "to the end".
	minStreamedDataBytes = 0x7FFFF000

	encodingPCM        = 1
	encodingFloat      = 3
	encodingExtensible = 0xFFFE
	// The offset, in an extensible fmt chunk, of the actual encoding.
	subformatOffset = 24
)

// wavFormat is the start of a fmt chunk.
type wavFormat struct {
	Encoding      uint16
	ChannelCount  uint16
	SampleRateHz  uint32
	_             [6]byte // Byte rate and block size: redundant, so decoders do not depend on them.
	BitsPerSample uint16
}

// measureWAV counts the samples in the data chunks and skips chunks of other types.
func measureWAV(data []byte) (time.Duration, error) {
	var formatChunk []byte
	sampleByteCount := 0
	for rest := data[riffHeaderBytes:]; len(rest) > 0; {
		if len(rest) < chunkHeaderBytes {
			return 0, errors.New("audio is truncated: its last WAV chunk header is incomplete")
		}
		id, size := string(rest[:4]), int(binary.LittleEndian.Uint32(rest[4:]))
		rest = rest[chunkHeaderBytes:]
		if id == "data" && size >= minStreamedDataBytes {
			size = len(rest)
		}
		switch {
		case size > len(rest):
			return 0, fmt.Errorf("audio is truncated: a WAV chunk declares %d bytes and has %d", size, len(rest))
		case id == "fmt " && formatChunk == nil:
			formatChunk = rest[:size]
		case id == "data":
			sampleByteCount += size
		}
		// Chunks are padded to an even size, though some writers leave the last one unpadded.
		rest = rest[min(size+size%2, len(rest)):]
	}
	format, err := parseWAVFormat(formatChunk)
	if err != nil {
		return 0, err
	}
	bytesPerFrame := int(format.ChannelCount) * int(format.BitsPerSample/8)
	return calculateDuration(sampleByteCount/bytesPerFrame, int(format.SampleRateHz)), nil
}

func parseWAVFormat(chunk []byte) (wavFormat, error) {
	var format wavFormat
	if _, err := binary.Decode(chunk, binary.LittleEndian, &format); err != nil {
		return format, errors.New("audio is a WAV file without a complete fmt chunk")
	}
	if format.Encoding == encodingExtensible && len(chunk) >= subformatOffset+2 {
		format.Encoding = binary.LittleEndian.Uint16(chunk[subformatOffset:])
	}
	if format.Encoding != encodingPCM && format.Encoding != encodingFloat {
		return format, fmt.Errorf("audio has WAV encoding %d; only integer and float PCM are supported", format.Encoding)
	}
	if format.ChannelCount == 0 || format.SampleRateHz == 0 || format.BitsPerSample < 8 {
		return format, fmt.Errorf("audio has an invalid WAV format: %d channels, %d Hz, %d bits per sample",
			format.ChannelCount, format.SampleRateHz, format.BitsPerSample)
	}
	return format, nil
}
