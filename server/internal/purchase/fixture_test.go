package purchase_test

import (
	"context"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/account/accounttest"
	"twofold/server/internal/appstore"
	"twofold/server/internal/appstore/appstoretest"
	"twofold/server/internal/database/databasetest"
	"twofold/server/internal/events/eventstest"
	"twofold/server/internal/playstore"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/purchase"
)

// The caps fit two sandbox purchases of minutes_30 per account, and three per day.
var testConfig = purchase.Config{SandboxAccountLimitSec: 3600, SandboxDailyLimitSec: 5400, MaxRetryDelay: time.Hour}

// fixture is a Service on its own database, with the real store clients pointed at mock stores.
type fixture struct {
	t         *testing.T
	db        *gorm.DB
	service   *purchase.Service
	appStore  *appstoretest.Store
	playStore *playstoretest.Store
	events    *eventstest.Recorder
	notifier  *countingNotifier
	accountID int64
}

type countingNotifier struct {
	purchaseCount     atomic.Int32
	accessDenialCount atomic.Int32
	err               error
}

func (n *countingNotifier) NotifyPurchase(*gorm.DB, purchase.Purchase, string) error {
	n.purchaseCount.Add(1)
	return n.err
}

func (n *countingNotifier) NotifyStoreAccessDenied(context.Context, purchase.Platform) {
	n.accessDenialCount.Add(1)
}

// newFixture also audits the ledger when the test ends.
func newFixture(t *testing.T) *fixture {
	t.Helper()
	f := &fixture{
		t:         t,
		db:        databasetest.Open(t),
		appStore:  appstoretest.Start(t, appstoretest.NewSigner(t)),
		playStore: playstoretest.Start(t),
		events:    eventstest.NewRecorder(),
		notifier:  &countingNotifier{},
	}
	appStoreClient, err := appstore.NewClient(f.appStore.Config)
	require.NoError(t, err)
	playStoreClient, err := playstore.NewClient(f.playStore.Config)
	require.NoError(t, err)
	verifiers := purchase.Verifiers{purchase.PlatformAppStore: appStoreClient, purchase.PlatformPlayStore: playStoreClient}
	f.service = purchase.NewService(f.db, testConfig, verifiers, f.events, f.notifier)
	f.accountID = f.createAccountID()
	t.Cleanup(func() { accounttest.RequireCleanAudit(t, f.db) })
	return f
}

func (f *fixture) createAccountID() int64 {
	return accounttest.Create(f.t, f.db, 0).ID
}

// buyOnPlay submits stored as minutes_30, which is also its default product.
func (f *fixture) buyOnPlay(stored playstoretest.Purchase) purchase.Submission {
	if stored.ProductID == "" {
		stored.ProductID = "minutes_30"
	}
	return newSubmission(purchase.PlatformPlayStore, f.playStore.AddPurchase(stored))
}

func (f *fixture) buyOnAppStore(overrides appstoretest.Transaction) purchase.Submission {
	return newSubmission(purchase.PlatformAppStore, f.appStore.PutTransaction(f.t, appstoretest.NewTransaction(overrides)))
}

func newSubmission(platform purchase.Platform, receipt string) purchase.Submission {
	return purchase.Submission{Platform: platform, Receipt: receipt, PackID: "minutes_30"}
}

// submitReceipt requires the submission to succeed.
func (f *fixture) submitReceipt(accountID int64, submission purchase.Submission) purchase.Purchase {
	f.t.Helper()
	result, err := f.service.SubmitReceipt(f.t.Context(), accountID, submission)
	require.NoError(f.t, err)
	return result.Purchase
}

func (f *fixture) getBalanceSec(accountID int64) int {
	return accounttest.GetBalanceSec(f.t, f.db, accountID)
}

func (f *fixture) getState(id uuid.UUID) purchase.State {
	f.t.Helper()
	found, err := f.service.GetPurchase(f.t.Context(), f.accountID, id)
	require.NoError(f.t, err)
	return found.State
}

func (f *fixture) listPurchases(accountID int64) []purchase.Purchase {
	f.t.Helper()
	purchases, err := f.service.ListPurchases(f.t.Context(), accountID)
	require.NoError(f.t, err)
	return purchases
}

func (f *fixture) executeSQL(statement string) {
	f.t.Helper()
	require.NoError(f.t, f.db.Exec(statement).Error)
}

func runConcurrently(callCount int, call func(index int)) {
	var calls sync.WaitGroup
	for index := range callCount {
		calls.Go(func() { call(index) })
	}
	calls.Wait()
}
