package httpapi

import (
	"net/netip"

	"github.com/gin-gonic/gin"
)

// One IPv6 subscriber controls a whole /64.
const ipv6SubscriberPrefixBits = 64

func (s *Server) limitAddressRate(c *gin.Context) {
	if err := s.addressLimiter.TakeToken(getClientAddress(c)); err != nil {
		RespondWithError(c, err)
	}
}

// getClientAddress returns the caller's IPv4 address or IPv6 prefix, as a rate limit key.
func getClientAddress(c *gin.Context) string {
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixBits).Masked().String()
	}
	return clientIP
}
