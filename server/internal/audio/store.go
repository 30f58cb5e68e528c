package audio

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/google/uuid"
)

const storedFileExtension = ".mp3"

// Store keeps each turn's synthesized audio in a directory that several instances may share.
type Store struct {
	directory string
}

// NewStore creates directory if it is missing.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create the audio directory: %w", err)
	}
	return &Store{directory: directory}, nil
}

// Save writes through a temporary file, so that a reader sees all of data or no file.
func (s *Store) Save(turnID uuid.UUID, data []byte) error {
	path := s.buildPath(turnID)
	file, err := os.CreateTemp(s.directory, filepath.Base(path)+".*")
	if err != nil {
		return err
	}
	_, err = file.Write(data)
	if err = errors.Join(err, file.Close()); err == nil {
		err = os.Rename(file.Name(), path)
	}
	if err != nil {
		return errors.Join(err, os.Remove(file.Name()))
	}
	return nil
}

// Read returns an error that wraps fs.ErrNotExist if the turn has no audio.
func (s *Store) Read(turnID uuid.UUID) ([]byte, error) {
	return os.ReadFile(s.buildPath(turnID))
}

// Delete succeeds also if the turn has no audio.
func (s *Store) Delete(turnID uuid.UUID) error {
	return ignoreMissingFile(os.Remove(s.buildPath(turnID)))
}

// DeleteOlderThan deletes the audio written before cutoff, with any temporary file that a crash
// left. It keeps files that the store did not write.
func (s *Store) DeleteOlderThan(cutoff time.Time) error {
	entries, err := os.ReadDir(s.directory)
	if err != nil {
		return err
	}
	var failures []error
	for _, entry := range entries {
		turnID, _, hasExtension := strings.Cut(entry.Name(), storedFileExtension)
		if !hasExtension || uuid.Validate(turnID) != nil {
			continue
		}
		info, err := entry.Info()
		if err == nil && info.ModTime().Before(cutoff) {
			err = os.Remove(filepath.Join(s.directory, entry.Name()))
		}
		// Another instance may have deleted the file first.
		failures = append(failures, ignoreMissingFile(err))
	}
	return errors.Join(failures...)
}

func (s *Store) buildPath(turnID uuid.UUID) string {
	return filepath.Join(s.directory, turnID.String()+storedFileExtension)
}

func ignoreMissingFile(err error) error {
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
