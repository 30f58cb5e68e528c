// Package httpapi implements openapi.yaml on Gin, with one handler file per resource.
package httpapi

import (
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"twofold/server/api"
	"twofold/server/internal/apperror"
	"twofold/server/internal/events"
	"twofold/server/internal/purchase"
	"twofold/server/internal/ratelimit"
	"twofold/server/internal/recovery"
	"twofold/server/internal/turn"
)

const (
	// responseTimeout covers the wait for synthesis and the download on a slow link.
	responseTimeout = 2 * time.Minute
	// idleTimeout keeps a phone's connection open between the turns of a conversation.
	idleTimeout    = 5 * time.Minute
	maxHeaderBytes = 16 << 10
)

func init() {
	// Debug mode writes unstructured text to standard output.
	gin.SetMode(gin.ReleaseMode)
}

// Services are what the handlers call.
type Services struct {
	DB        *gorm.DB
	Turns     *turn.Service
	Purchases *purchase.Service
	Recovery  *recovery.Service
	Events    *events.Hub
}

// Extensions let an entry point add middleware and routes.
type Extensions struct {
	BeforeAuthentication []gin.HandlerFunc
	AfterAuthentication  []gin.HandlerFunc
	// RegisterRoutes, if set, adds routes that require an install id.
	RegisterRoutes func(router gin.IRouter)
}

// Server implements api.ServerInterface.
type Server struct {
	Services

	config         Config
	accountLimiter *ratelimit.Limiter
	addressLimiter *ratelimit.Limiter
	restoreLimiter *ratelimit.Limiter
}

// NewServer returns the handlers of one instance.
func NewServer(config Config, services Services) *Server {
	return &Server{
		Services:       services,
		config:         config,
		accountLimiter: ratelimit.NewLimiter("requests per account", config.AccountRequestsPerMinute, time.Minute),
		addressLimiter: ratelimit.NewLimiter("requests per address", config.AddressRequestsPerMinute, time.Minute),
		restoreLimiter: ratelimit.NewLimiter("restore attempts per address", restoresPerAddressPerMinute, time.Minute),
	}
}

// BuildHTTPServer returns an http.Server with every route, limit and timeout set.
func (s *Server) BuildHTTPServer(extensions Extensions) (*http.Server, error) {
	router, err := s.buildRouter(extensions)
	if err != nil {
		return nil, err
	}
	return &http.Server{
		Handler:           router,
		ReadHeaderTimeout: s.config.HeaderTimeout,
		ReadTimeout:       s.config.UploadTimeout,
		WriteTimeout:      s.config.UploadTimeout + responseTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}, nil
}

func (s *Server) buildRouter(extensions Extensions) (*gin.Engine, error) {
	router := gin.New()
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	var trustedProxies []string
	for _, proxy := range s.config.TrustedProxies {
		trustedProxies = append(trustedProxies, strings.TrimSpace(proxy))
	}
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("HTTP_TRUSTED_PROXIES must list IP addresses or CIDR ranges: %w", err)
	}

	// Without a writer, Gin's recovery does not print request headers, which hold the install id.
	router.Use(logRequest, gin.CustomRecoveryWithWriter(nil, respondToPanic))
	router.Use(extensions.BeforeAuthentication...)
	router.NoRoute(func(c *gin.Context) {
		RespondWithError(c, apperror.New(apperror.CodeNotFound, "no route matches the method and path"))
	})

	routes := router.Group("", skipHealthChecks(s.limitAddressRate), limitBodySize, skipHealthChecks(s.authenticateRequest))
	for _, middleware := range extensions.AfterAuthentication {
		routes.Use(skipHealthChecks(middleware))
	}
	api.RegisterHandlersWithOptions(routes, s, api.GinServerOptions{ErrorHandler: respondToInvalidParameter})
	if extensions.RegisterRoutes != nil {
		extensions.RegisterRoutes(routes)
	}
	return router, nil
}
