package main

import (
	"strings"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"twofold/server/dev/fakestore"
	"twofold/server/internal/app"
	"twofold/server/internal/httpapi"
)

const (
	subprotocolHeader          = "Sec-WebSocket-Protocol"
	installIDSubprotocolPrefix = "install-id."
)

func buildExtensions(application *app.App, store *fakestore.FakeReceiptVerifier) httpapi.Extensions {
	balances := balanceHandlers{db: application.DB, hub: application.Events}
	faults := &faultModeHandlers{}
	return httpapi.Extensions{
		BeforeAuthentication: []gin.HandlerFunc{createCORSMiddleware(), readInstallIDSubprotocol},
		AfterAuthentication:  []gin.HandlerFunc{balances.grantInitialBalance, faults.applyFaultMode},
		RegisterRoutes: func(router gin.IRouter) {
			routes := router.Group("/dev")
			routes.GET("/fault-mode", faults.getFaultMode)
			routes.PUT("/fault-mode", faults.putFaultMode)
			routes.PUT("/balance", balances.putBalance)
			store.RegisterRoutes(routes)
		},
	}
}

// createCORSMiddleware admits the browser preview, which Expo serves from another port.
func createCORSMiddleware() gin.HandlerFunc {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders(httpapi.InstallIDHeader)
	corsConfig.AddExposeHeaders("Retry-After")
	return cors.New(corsConfig)
}

// readInstallIDSubprotocol serves browsers, which cannot set a header on a WebSocket and which
// close the socket unless the server echoes the subprotocol.
func readInstallIDSubprotocol(c *gin.Context) {
	subprotocol := c.GetHeader(subprotocolHeader)
	if installID, hasPrefix := strings.CutPrefix(subprotocol, installIDSubprotocolPrefix); hasPrefix {
		c.Request.Header.Set(httpapi.InstallIDHeader, installID)
		c.Header(subprotocolHeader, subprotocol)
	}
}
