// Package audio inspects uploaded recordings and stores synthesized audio.
package audio

import (
	"errors"
	"time"
)

// Container is the file format of a recording. Its value is the format's file extension.
type Container string

// The containers that Inspect accepts.
const (
	ContainerMP4 Container = "m4a"
	ContainerWAV Container = "wav"
)

// MediaType returns the container's value for a Content-Type header.
func (c Container) MediaType() string {
	if c == ContainerWAV {
		return "audio/wav"
	}
	return "audio/mp4"
}

// Recording is an upload whose container and duration were read from its bytes.
type Recording struct {
	Data      []byte
	Container Container
	Duration  time.Duration
}

// Inspect detects the container of data and measures the duration that a decoder would play.
// Every error describes a fault in data and is safe to show to the client.
func Inspect(data []byte) (Recording, error) {
	recording := Recording{Data: data}
	var err error
	switch {
	case len(data) == 0:
		err = errors.New("audio is empty")
	case hasSignature(data, 4, "ftyp"):
		recording.Container = ContainerMP4
		recording.Duration, err = measureMP4(data)
	case hasSignature(data, 0, "RIFF") && hasSignature(data, 8, "WAVE"):
		recording.Container = ContainerWAV
		recording.Duration, err = measureWAV(data)
	default:
		err = errors.New("audio is neither an MP4 nor a WAV file")
	}
	if err != nil {
		return Recording{}, err
	}
	if recording.Duration == 0 {
		return Recording{}, errors.New("audio has no samples")
	}
	return recording, nil
}

func hasSignature(data []byte, offset int, signature string) bool {
	end := offset + len(signature)
	return len(data) >= end && string(data[offset:end]) == signature
}

func calculateDuration(sampleCount, sampleRateHz int) time.Duration {
	return time.Duration(sampleCount) * time.Second / time.Duration(sampleRateHz)
}
