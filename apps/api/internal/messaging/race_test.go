package messaging_test

import (
	"fmt"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestConversation_ShowsEachMessageOnceToReconnectingReader(t *testing.T) {
	const senderCount, messagesPerSender, totalCount = 8, 15, 8 * 15
	f := newFixture(t)
	instances := []*testutil.Server{f.server, f.server.StartSecondInstance()}
	var expectedTexts []string
	for index := range totalCount {
		expectedTexts = append(expectedTexts, fmt.Sprint("Message ", index))
	}
	var senders sync.WaitGroup
	defer senders.Wait()
	for index := range senderCount {
		sender := f.center.CreatePartnerUser(f.partner).WithServer(instances[index%2])
		senders.Go(func() {
			socket := sender.OpenSocket()
			for _, text := range expectedTexts[index*messagesPerSender:][:messagesPerSender] {
				f.sendFrame(socket, uuid.New(), text)
				waitForAck(socket)
			}
		})
	}

	var shown []openapi.Message
	for connectionIndex := 0; len(shown) < totalCount; connectionIndex++ {
		socket := f.admin.WithServer(instances[connectionIndex%2]).OpenSocket()
		page := f.listMessages(fmt.Sprint("after=", len(shown)))
		shown = append(shown, page.Items...)
		if page.NextCursor == nil && len(shown) < totalCount {
			// As in the app, a live frame counts only when it continues the sequence.
			if message := waitForMessage(socket); int(message.Sequence) == len(shown)+1 {
				shown = append(shown, message)
			}
		}
		socket.Close()
		conversation := f.markRead(f.admin, len(shown))
		require.Equal(t, int(conversation.LastMessage.Sequence)-len(shown), conversation.UnreadForStaff)
	}

	assert.ElementsMatch(t, expectedTexts, getTexts(shown))
	for index, message := range shown {
		require.EqualValues(t, index+1, message.Sequence)
	}
}
