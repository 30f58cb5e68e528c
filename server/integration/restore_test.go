package integration

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/speech/speechtest"
)

func TestRestoreRacingTheEndOfATurnMovesEverySecond(t *testing.T) {
	t.Parallel()
	const raceCount = 10
	for name, testCase := range map[string]struct {
		translationFaults  []speechtest.Fault
		expectedBalanceSec int
	}{
		"turn settles": {nil, initialBalanceSec - textChargeSec},
		"turn fails":   {[]speechtest.Fault{speechtest.RespondWithRefusal}, initialBalanceSec},
	} {
		t.Run(name, func(t *testing.T) {
			instance := createDeployment(t).StartInstance(t)
			for range raceCount {
				oldPhone, newPhone := instance.NewClient(t, initialBalanceSec), instance.NewClient(t, 0)
				code := apptest.Decode[api.RecoveryCode](t, oldPhone.Post("/account/recovery-code", nil))
				instance.Provider.QueueFaults(speechtest.Translation, testCase.translationFaults...)
				turn := startHeldTurn(t, instance.Provider, oldPhone, apptest.NewTurnUpload())

				var requests sync.WaitGroup
				requests.Go(func() { assert.Equal(t, http.StatusOK, newPhone.Post("/account/restore", code).StatusCode) })
				requests.Go(func() { turn.releaseAndWait() })
				requests.Wait()

				assert.Zero(t, oldPhone.GetBalanceSec())
				assert.Equal(t, testCase.expectedBalanceSec, newPhone.GetBalanceSec())
			}
		})
	}
}
