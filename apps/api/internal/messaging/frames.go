package messaging

import (
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/realtime"
)

func buildMessageEvent(participants participantList, message Message) realtime.Event {
	return realtime.Event{
		UserIDs: participants.getUserIDs(),
		Frame:   openapi.MessageNewFrame{Type: openapi.MessageNewFrameTypeMessageNew, Data: toAPIMessage(message)},
	}
}

func buildReadEvent(participants participantList, conversation Conversation, isStaff bool) realtime.Event {
	return realtime.Event{
		UserIDs: participants.getUserIDs(),
		Frame: openapi.ConversationReadFrame{
			Type: openapi.ConversationReadFrameTypeConversationRead,
			Data: openapi.ConversationRead{ConversationID: conversation.ID, ByStaff: isStaff, Sequence: conversation.GetSide(isStaff).ReadSequence},
		},
	}
}

func buildUnreadEvent(participants participantList, conversation Conversation, isStaff bool) realtime.Event {
	side := conversation.GetSide(isStaff)
	return realtime.Event{
		UserIDs: participants.getSideUserIDs(isStaff),
		Frame: openapi.UnreadCountFrame{
			Type: openapi.UnreadCountFrameTypeUnreadCount,
			Data: openapi.UnreadCount{CenterID: conversation.CenterID, ConversationID: conversation.ID, Count: side.UnreadCount},
		},
		// Every change of the count increases one of the two sequences.
		Snapshot: &realtime.Snapshot{Key: conversation.ID, Version: conversation.LastSequence + side.ReadSequence},
	}
}
