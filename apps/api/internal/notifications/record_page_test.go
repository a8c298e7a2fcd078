package notifications_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/testutil"
)

func TestRecordPage_ForbidsFramingAndIndexing(t *testing.T) {
	t.Parallel()

	response := testutil.NewServer(t).NewClient().Get("/open/centers/" + uuid.NewString() + "/ticket/" + uuid.NewString())

	response.RequireStatus(http.StatusOK)
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), "frame-ancestors 'none'")
	assert.Equal(t, "noindex", response.Header.Get("X-Robots-Tag"))
}
