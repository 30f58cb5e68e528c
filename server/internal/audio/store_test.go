package audio_test

import (
	"io/fs"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/audio"
)

func createStore(t *testing.T) (store *audio.Store, directory string) {
	directory = filepath.Join(t.TempDir(), "audio")
	store, err := audio.NewStore(directory)
	require.NoError(t, err)
	return store, directory
}

func TestStoreReadsSavedAudio(t *testing.T) {
	store, _ := createStore(t)
	turnID := uuid.New()
	require.NoError(t, store.Save(turnID, mp3Frames))

	actual, err := store.Read(turnID)

	require.NoError(t, err)
	assert.Equal(t, mp3Frames, actual)
}

func TestStoreReportsDeletedAudioAsMissing(t *testing.T) {
	store, _ := createStore(t)
	turnID := uuid.New()
	require.NoError(t, store.Save(turnID, mp3Frames))
	require.NoError(t, store.Delete(turnID))

	_, err := store.Read(turnID)

	assert.ErrorIs(t, err, fs.ErrNotExist)
}

func TestStoreDeletesMissingAudioWithoutError(t *testing.T) {
	store, _ := createStore(t)

	assert.NoError(t, store.Delete(uuid.New()))
}

func TestStoreDeleteOlderThan(t *testing.T) {
	for name, testCase := range map[string]struct {
		fileName  string
		age       time.Duration
		isDeleted bool
	}{
		"deletes old audio":             {uuid.NewString() + ".mp3", time.Hour, true},
		"deletes an old temporary file": {uuid.NewString() + ".mp3.12345", time.Hour, true},
		"keeps recent audio":            {uuid.NewString() + ".mp3", time.Minute, false},
		"keeps another program's file":  {"podcast.mp3", time.Hour, false},
	} {
		t.Run(name, func(t *testing.T) {
			store, directory := createStore(t)
			path := filepath.Join(directory, testCase.fileName)
			require.NoError(t, os.WriteFile(path, mp3Frames, 0o600))
			require.NoError(t, os.Chtimes(path, time.Time{}, time.Now().Add(-testCase.age)))

			require.NoError(t, store.DeleteOlderThan(time.Now().Add(-10*time.Minute)))

			_, err := os.Stat(path)
			assert.Equal(t, testCase.isDeleted, os.IsNotExist(err))
		})
	}
}
