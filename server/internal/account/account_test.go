package account_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/account"
	"twofold/server/internal/database/databasetest"
)

func TestConcurrentFirstCallsCreateOneAccount(t *testing.T) {
	db := databasetest.Open(t)
	installID := uuid.New()
	var calls sync.WaitGroup

	for range 20 {
		calls.Go(func() {
			_, err := account.FindOrCreate(t.Context(), db, installID)
			assert.NoError(t, err)
		})
	}
	calls.Wait()

	var accountCount int64
	require.NoError(t, db.Model(&account.Account{}).Count(&accountCount).Error)
	assert.EqualValues(t, 1, accountCount)
}

func TestFindOrCreateStoresTheSHA256OfTheInstallID(t *testing.T) {
	db := databasetest.Open(t)

	created, err := account.FindOrCreate(t.Context(), db, uuid.MustParse("3b241101-e2bb-4255-8caf-4136c566a962"))

	require.NoError(t, err)
	assert.Equal(t, "e4849405f6fd4230cf6a3cf64e1ccc3d6e623013a914183ed80e39d72489dd41", fmt.Sprintf("%x", created.InstallIDHash))
}
