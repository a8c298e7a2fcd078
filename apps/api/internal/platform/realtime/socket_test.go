package realtime

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEnqueueFrame_ClosesSocketWhenQueueIsFull(t *testing.T) {
	socket := newSocket(uuid.New())
	for range sendQueueSize {
		socket.enqueueFrame(nil)
	}
	require.False(t, socket.isClosing())

	socket.enqueueFrame(nil)

	assert.Equal(t, CloseReconnect, socket.closeCode)
}
