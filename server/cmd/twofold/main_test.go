package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/account/accounttest"
	"twofold/server/internal/database"
	"twofold/server/internal/database/databasetest"
)

func runOnDatabase(t *testing.T, databaseURL string, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	err := runCommand(t.Context(), arguments, map[string]string{"DATABASE_URL": databaseURL}, &output)
	return output.String(), err
}

func TestInvalidInvocationPrintsTheUsage(t *testing.T) {
	for _, arguments := range [][]string{{}, {"start"}, {"migrate", "--dry-run"}, {"grant-credit", "--minutes", "1"}} {
		_, err := runOnDatabase(t, "", arguments...)

		assert.ErrorContains(t, err, "Usage: twofold", arguments)
	}
}

func TestMigrateCreatesTheSchema(t *testing.T) {
	databaseURL := databasetest.CreateEmptyURL(t)

	_, err := runOnDatabase(t, databaseURL, "migrate")

	require.NoError(t, err)
	assert.NoError(t, database.CheckMigrations(t.Context(), databasetest.OpenURL(t, databaseURL)))
}

func TestServeNamesMissingVariables(t *testing.T) {
	_, err := runOnDatabase(t, "", "serve")

	assert.ErrorContains(t, err, "DATABASE_URL")
	assert.ErrorContains(t, err, "SPEECH_BASE_URL")
}

func TestGrantCreditAcceptsASupportIDInLowerCaseWithASpace(t *testing.T) {
	databaseURL := databasetest.CreateURL(t)
	db := databasetest.OpenURL(t, databaseURL)
	recipient := accounttest.Create(t, db, 60)
	typedID := strings.ToLower(strings.ReplaceAll(recipient.SupportID, "-", " "))

	_, err := runOnDatabase(t, databaseURL, "grant-credit", "--support-id", typedID, "--seconds", "600")

	require.NoError(t, err)
	assert.Equal(t, 660, accounttest.GetBalanceSec(t, db, recipient.ID))
}

func TestGrantCreditReadsSecondsWithALeadingZeroAsDecimal(t *testing.T) {
	databaseURL := databasetest.CreateURL(t)
	db := databasetest.OpenURL(t, databaseURL)
	recipient := accounttest.Create(t, db, 0)

	_, err := runOnDatabase(t, databaseURL, "grant-credit", "--support-id", recipient.SupportID, "--seconds", "060")

	require.NoError(t, err)
	assert.Equal(t, 60, accounttest.GetBalanceSec(t, db, recipient.ID))
}

func TestGrantCreditRefusesBadInput(t *testing.T) {
	databaseURL := databasetest.CreateURL(t)
	db := databasetest.OpenURL(t, databaseURL)
	recipient := accounttest.Create(t, db, 60)
	for name, testCase := range map[string]struct{ supportID, seconds, expectedMessage string }{
		"malformed support ID": {"4H8R", "600", "support ID must have 8"},
		"unknown support ID":   {"0000-0000", "600", "no account has support ID"},
		"seconds with a unit":  {recipient.SupportID, "10m", "seconds must be"},
		"negative seconds":     {recipient.SupportID, "-5", "seconds must be"},
		"excessive seconds":    {recipient.SupportID, "99999999999", "seconds must be"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := runOnDatabase(t, databaseURL, "grant-credit", "--support-id", testCase.supportID, "--seconds", testCase.seconds)

			assert.ErrorContains(t, err, testCase.expectedMessage)
			assert.Equal(t, 60, accounttest.GetBalanceSec(t, db, recipient.ID))
		})
	}
}

func TestAuditLedgerSucceedsOnAConsistentLedger(t *testing.T) {
	databaseURL := databasetest.CreateURL(t)
	accounttest.Create(t, databasetest.OpenURL(t, databaseURL), 60)

	_, err := runOnDatabase(t, databaseURL, "audit-ledger")

	assert.NoError(t, err)
}

func TestAuditLedgerFailsAndPrintsTheViolation(t *testing.T) {
	databaseURL := databasetest.CreateURL(t)
	db := databasetest.OpenURL(t, databaseURL)
	owner := accounttest.Create(t, db, 60)
	require.NoError(t, db.Exec("UPDATE accounts SET balance_sec = 0").Error)

	output, err := runOnDatabase(t, databaseURL, "audit-ledger")

	assert.Error(t, err)
	assert.Contains(t, output, owner.SupportID)
}
