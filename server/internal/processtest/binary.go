package processtest

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
)

// commandDirectory is relative to the calling package, which must lie directly under server/.
const commandDirectory = "../cmd/twofold"

var binaryDirectory string

// buildBinary compiles the production server once per test process and returns its path.
var buildBinary = sync.OnceValues(func() (path string, err error) {
	// go test discards a cached result when a directory that the test has read changes.
	if _, err = os.ReadDir(commandDirectory); err != nil {
		return "", err
	}
	if binaryDirectory, err = os.MkdirTemp("", "twofold-binary-"); err != nil {
		return "", err
	}
	path = filepath.Join(binaryDirectory, "twofold")
	if output, err := exec.Command("go", "build", "-buildvcs=false", "-o", path, commandDirectory).CombinedOutput(); err != nil {
		return "", fmt.Errorf("go build: %w\n%s", err, output)
	}
	return path, nil
})

// RemoveBinary deletes the compiled server. Call it from TestMain, after the tests.
func RemoveBinary() {
	os.RemoveAll(binaryDirectory)
}
