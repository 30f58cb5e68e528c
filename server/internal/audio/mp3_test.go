package audio_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"twofold/server/internal/audio"
	"twofold/server/internal/audio/audiotest"
)

var (
	mp3Frames = audiotest.BuildMP3(100 * time.Millisecond)
	id3Tag    = slices.Concat([]byte("ID3\x04\x00\x00\x00\x00\x01\x00"), make([]byte, 128))
)

func TestCheckMP3AcceptsCompleteAudio(t *testing.T) {
	for name, data := range map[string][]byte{
		"frames only":  mp3Frames,
		"leading tag":  slices.Concat(id3Tag, mp3Frames),
		"padded tag":   slices.Concat(id3Tag, make([]byte, 64), mp3Frames),
		"two tags":     slices.Concat(id3Tag, id3Tag, mp3Frames),
		"trailing tag": slices.Concat(mp3Frames, []byte("TAG"), make([]byte, 125)),
	} {
		t.Run(name, func(t *testing.T) {
			assert.NoError(t, audio.CheckMP3(data))
		})
	}
}

func TestCheckMP3RejectsUnusableAudio(t *testing.T) {
	for name, data := range map[string][]byte{
		"no bytes":            nil,
		"HTML":                []byte("<html><body>Bad gateway</body></html>"),
		"JSON":                []byte(`{"detail":"model is loading"}`),
		"WAV":                 audiotest.BuildWAV(time.Second),
		"raw PCM":             audiotest.BuildWAV(time.Second)[44:],
		"tag without frames":  id3Tag,
		"ends inside a frame": slices.Concat(id3Tag, mp3Frames[:len(mp3Frames)-1]),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Error(t, audio.CheckMP3(data))
		})
	}
}

func FuzzCheckMP3(f *testing.F) {
	f.Add(mp3Frames)
	f.Add(slices.Concat(id3Tag, mp3Frames))
	f.Fuzz(func(t *testing.T, data []byte) {
		if audio.CheckMP3(data) == nil {
			assert.NoError(t, audio.CheckMP3(slices.Concat(mp3Frames, data)), "complete frames before accepted audio")
		}
	})
}
