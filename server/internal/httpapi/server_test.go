package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"

	"twofold/server/internal/app"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/httpapi"
)

func addPanicRoute(setup *apptest.Setup) {
	setup.BuildExtensions = func(*app.App) httpapi.Extensions {
		return httpapi.Extensions{RegisterRoutes: func(router gin.IRouter) {
			router.GET("/panic", func(*gin.Context) { panic("internal detail") })
		}}
	}
}

func TestDevRoutesAreAbsentWithoutExtensions(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 0)

	response := client.SendJSON(http.MethodPut, "/dev/balance", map[string]int{"balanceSec": 600})

	apptest.RequireError(t, response, http.StatusNotFound, apperror.CodeNotFound)
}

func TestPanicIsAnInternalErrorWithoutDetails(t *testing.T) {
	client := apptest.Start(t, addPanicRoute).NewClient(t, 0)

	response := client.Get("/panic")

	actual := apptest.RequireError(t, response, http.StatusInternalServerError, apperror.CodeInternalError)
	assert.NotContains(t, actual.Message, "internal detail")
}
