package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/processtest"
	"twofold/server/internal/proxytest"
)

// outageFixture is a deployment that reaches PostgreSQL and Redis through proxies.
type outageFixture struct {
	*processtest.Deployment
	outage        proxytest.Outage
	databaseProxy *proxytest.Proxy
	redisProxy    *proxytest.Proxy
}

func forEachOutage(t *testing.T, runTest func(*testing.T, outageFixture)) {
	t.Parallel()
	for _, outage := range []proxytest.Outage{proxytest.OutageClosed, proxytest.OutageStalled} {
		t.Run(string(outage), func(t *testing.T) {
			fixture := outageFixture{Deployment: createDeployment(t), outage: outage}
			environment := fixture.Environment
			fixture.databaseProxy, environment["DATABASE_URL"] = proxytest.StartForPostgreSQL(t, environment["DATABASE_URL"])
			fixture.redisProxy, environment["REDIS_URL"] = proxytest.StartForRedis(t, environment["REDIS_URL"])
			runTest(t, fixture)
		})
	}
}

func (f outageFixture) endDatabaseOutage(t *testing.T, client *apptest.Client) {
	f.databaseProxy.EndOutage()
	processtest.WaitUntil(t, "the server is ready", func() bool { return client.Get("/readyz").StatusCode == http.StatusOK })
}

func TestTurnsAreRefusedUnchargedUntilPostgreSQLReturns(t *testing.T) {
	forEachOutage(t, func(t *testing.T, fixture outageFixture) {
		client := fixture.StartInstance(t).NewClient(t, initialBalanceSec)

		fixture.databaseProxy.BeginOutage(fixture.outage)
		response := client.PostTurn(apptest.NewVoiceTurnUpload())
		fixture.endDatabaseOutage(t, client)
		completeVoiceTurn(t, client)

		apptest.RequireError(t, response, http.StatusServiceUnavailable, apperror.CodeServiceUnavailable)
		assert.Equal(t, initialBalanceSec-voiceChargeSec, client.GetBalanceSec())
	})
}

func TestTurnThatCannotSettleIsRefundedWhenPostgreSQLReturns(t *testing.T) {
	forEachOutage(t, func(t *testing.T, fixture outageFixture) {
		client := fixture.StartInstance(t).NewClient(t, initialBalanceSec)
		upload := apptest.NewVoiceTurnUpload()
		turn := startHeldTurn(t, fixture.Provider, client, upload)

		fixture.databaseProxy.BeginOutage(fixture.outage)
		response := turn.releaseAndWait()
		fixture.endDatabaseOutage(t, client)
		expireOpenTurns(t, fixture.Deployment)

		apptest.RequireError(t, response, http.StatusServiceUnavailable, apperror.CodeServiceUnavailable)
		requireRefund(t, client, upload, 0)
	})
}

func TestTurnsWorkAfterRedisBecomesUnreachable(t *testing.T) {
	forEachOutage(t, func(t *testing.T, fixture outageFixture) {
		client := fixture.StartInstance(t).NewClient(t, initialBalanceSec)

		fixture.redisProxy.BeginOutage(fixture.outage)
		completeVoiceTurn(t, client)

		assert.Equal(t, initialBalanceSec-voiceChargeSec, client.GetBalanceSec())
	})
}

func TestServerStartsWithoutRedis(t *testing.T) {
	forEachOutage(t, func(t *testing.T, fixture outageFixture) {
		fixture.redisProxy.BeginOutage(fixture.outage)

		instance := fixture.StartInstance(t)

		completeVoiceTurn(t, instance.NewClient(t, initialBalanceSec))
	})
}

func TestServerStopsWithoutRedis(t *testing.T) {
	forEachOutage(t, func(t *testing.T, fixture outageFixture) {
		instance := fixture.StartInstance(t)
		fixture.redisProxy.BeginOutage(fixture.outage)
		completeVoiceTurn(t, instance.NewClient(t, initialBalanceSec)) // Leaves an unpublished event.

		sendSIGTERM(t, instance)

		assert.NoError(t, instance.WaitForExit())
	})
}

func TestSIGTERMDoesNotWaitForTheTimeoutOfAStalledRedis(t *testing.T) {
	deployment := createDeployment(t)
	proxy, _ := proxytest.StartForRedis(t, deployment.Environment["REDIS_URL"])
	proxy.BeginOutage(proxytest.OutageStalled)
	deployment.Environment["REDIS_URL"] = "redis://" + proxy.Address + "?read_timeout=1h"
	instance := deployment.StartInstance(t)

	sendSIGTERM(t, instance)

	assert.NoError(t, instance.WaitForExit())
}

func TestJobsResumeWhenRedisReturns(t *testing.T) {
	forEachOutage(t, func(t *testing.T, fixture outageFixture) {
		instance := fixture.StartInstance(t)
		client := instance.NewClient(t, 0)
		fixture.redisProxy.BeginOutage(fixture.outage)
		purchase := buyPack(fixture.PlayStore, playstoretest.StatePending)
		apptest.Decode[api.PurchaseResult](t, client.Post("/purchases", purchase))
		fixture.PlayStore.SetState(purchase.Receipt, playstoretest.StatePurchased)
		instance.WaitForLog(t, "job scan failed")

		fixture.redisProxy.EndOutage()

		processtest.WaitUntil(t, "the job credits the purchase", func() bool { return client.GetBalanceSec() == packSec })
	})
}
