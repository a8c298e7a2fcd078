package server

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"loggia/api/internal/openapi"
)

const readinessTimeout = 2 * time.Second

func reportLiveness(c *gin.Context) {
	c.JSON(http.StatusOK, openapi.Health{Status: "ok"})
}

// reportReadiness checks PostgreSQL only, because no request depends on Redis.
func reportReadiness(db *gorm.DB) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
		defer cancel()
		if err := db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
			abortWithError(c, errors.Join(errUnavailable, err))
			return
		}
		reportLiveness(c)
	}
}
