package access

import (
	"context"

	"github.com/gin-gonic/gin"
)

// GetClientAddress returns the caller's IP address, given the context of a handler.
// X-Forwarded-For counts only when the peer is one of TRUSTED_PROXIES.
func GetClientAddress(ctx context.Context) string {
	return ctx.Value(gin.ContextKey).(*gin.Context).ClientIP()
}
