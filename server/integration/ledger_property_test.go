package integration

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"twofold/server/api"
	"twofold/server/internal/account/accounttest"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/processtest"
)

// ledgerModel predicts every balance while its actions drive the real server.
type ledgerModel struct {
	// test owns the clients and the gates, which do not accept a *rapid.T.
	test       *testing.T
	deployment *processtest.Deployment
	accounts   []*modelAccount
}

// modelAccount holds everything that a restore moves.
type modelAccount struct {
	client        *apptest.Client
	balanceSec    int
	turns         []*modelTurn
	purchases     []api.PurchaseRequest
	recoveryCodes []string
}

type modelTurn struct {
	path       string
	chargedSec int
	held       *heldTurn // Set while the turn is reserved.
}

func TestBalancesMatchTheModelAfterAnySequenceOfActions(t *testing.T) {
	deployment := createDeployment(t)
	deployment.Environment["HTTP_TRUSTED_PROXIES"] = "127.0.0.1"
	instance := deployment.StartInstance(t)

	rapid.Check(t, func(rapidT *rapid.T) {
		model := &ledgerModel{test: t, deployment: deployment}
		for _, balanceSec := range rapid.SliceOfN(rapid.IntRange(0, 40), 3, 3).Draw(rapidT, "initial balances") {
			client := instance.NewClient(t, balanceSec)
			code := apptest.Decode[api.RecoveryCode](t, client.Post("/account/recovery-code", nil)).RecoveryCode
			model.accounts = append(model.accounts, &modelAccount{client: client, balanceSec: balanceSec, recoveryCodes: []string{code}})
		}
		defer model.releaseHeldTurns()

		rapidT.Repeat(map[string]func(*rapid.T){
			"reserve":          model.reserveTurn,
			"settle":           model.settleTurn,
			"cancel":           model.cancelTurn,
			"credit":           model.creditPurchase,
			"resubmit receipt": model.resubmitReceipt,
			"restore":          model.restoreAccount,
			"":                 model.checkBalances, // Runs after every action.
		})
	})
}

// drawElement skips the action if elements is empty.
func drawElement[T any](t *rapid.T, elements []T, label string) T {
	if len(elements) == 0 {
		t.Skip("no " + label)
	}
	return elements[rapid.IntRange(0, len(elements)-1).Draw(t, label)]
}

func (m *ledgerModel) reserveTurn(t *rapid.T) {
	owner := drawElement(t, m.accounts, "account")
	upload := apptest.NewTurnUpload()
	if owner.balanceSec < textChargeSec {
		require.Equal(t, http.StatusPaymentRequired, owner.client.PostTurn(upload).StatusCode)
		return
	}
	held := startHeldTurn(m.test, m.deployment.Provider, owner.client, upload)
	owner.turns = append(owner.turns, &modelTurn{path: upload.GetTurnPath(), chargedSec: textChargeSec, held: held})
	owner.balanceSec -= textChargeSec
}

func (m *ledgerModel) settleTurn(t *rapid.T) {
	response := drawElement(t, m.listReservedTurns(), "reserved turn").endReservation()
	require.Equal(t, http.StatusOK, response.StatusCode)
}

// cancelTurn picks a turn in any state, so it also repeats cancels.
func (m *ledgerModel) cancelTurn(t *rapid.T) {
	owner := drawElement(t, m.accounts, "account")
	turn := drawElement(t, owner.turns, "turn")
	require.Equal(t, http.StatusOK, owner.client.Post(turn.path+"/cancel", nil).StatusCode)
	if turn.held != nil {
		require.Equal(t, http.StatusConflict, turn.endReservation().StatusCode)
	}
	owner.balanceSec += turn.chargedSec
	turn.chargedSec = 0
}

func (m *ledgerModel) creditPurchase(t *rapid.T) {
	buyer := drawElement(t, m.accounts, "account")
	purchase := buyPack(m.deployment.PlayStore, playstoretest.StatePurchased)
	require.Equal(t, http.StatusOK, buyer.client.Post("/purchases", purchase).StatusCode)
	buyer.purchases = append(buyer.purchases, purchase)
	buyer.balanceSec += packSec
}

func (m *ledgerModel) resubmitReceipt(t *rapid.T) {
	owner, submitter := drawElement(t, m.accounts, "owner"), drawElement(t, m.accounts, "submitter")
	expectedStatus := http.StatusConflict
	if submitter == owner {
		expectedStatus = http.StatusOK
	}
	require.Equal(t, expectedStatus, submitter.client.Post("/purchases", drawElement(t, owner.purchases, "purchase")).StatusCode)
}

func (m *ledgerModel) restoreAccount(t *rapid.T) {
	source, target := drawElement(t, m.accounts, "source"), drawElement(t, m.accounts, "target")
	body := fmt.Sprintf(`{"recoveryCode":%q}`, drawElement(t, source.recoveryCodes, "recovery code"))
	request := target.client.NewRequest(http.MethodPost, "/account/restore", "application/json", strings.NewReader(body))
	// Restores are limited per address, so each phone has its own, from the documentation range.
	request.Header.Set("X-Forwarded-For", fmt.Sprintf("2001:db8:%x::1", target.client.Account.ID))
	require.Equal(t, http.StatusOK, target.client.SendRequest(request).StatusCode)
	if source == target {
		return
	}
	target.balanceSec += source.balanceSec
	target.turns = append(target.turns, source.turns...)
	target.purchases = append(target.purchases, source.purchases...)
	target.recoveryCodes = append(target.recoveryCodes, source.recoveryCodes...)
	*source = modelAccount{client: source.client}
}

func (m *ledgerModel) checkBalances(t *rapid.T) {
	for index, expected := range m.accounts {
		actualSec := accounttest.GetBalanceSec(m.test, m.deployment.DB, expected.client.Account.ID)
		require.Equal(t, expected.balanceSec, actualSec, "balance of account %d", index)
	}
}

func (m *ledgerModel) listReservedTurns() []*modelTurn {
	var turns []*modelTurn
	for _, owner := range m.accounts {
		turns = append(turns, owner.turns...)
	}
	return slices.DeleteFunc(turns, func(turn *modelTurn) bool { return turn.held == nil })
}

func (m *ledgerModel) releaseHeldTurns() {
	for _, turn := range m.listReservedTurns() {
		turn.endReservation()
	}
}

func (turn *modelTurn) endReservation() apptest.Response {
	response := turn.held.releaseAndWait()
	turn.held = nil
	return response
}
