package testutil

import (
	"net/http"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
)

// ListNotifications returns the first page of the notifications of a in the user's first center, newest first.
func (a Actor) ListNotifications() []openapi.Notification {
	a.server.t.Helper()
	path := "/centers/" + a.LoadPrincipal().Centers[0].ID.String() + "/notifications"
	return Decode[openapi.NotificationPage](a.Get(path), http.StatusOK).Items
}

// ListNotificationTitles returns the titles of ListNotifications.
func (a Actor) ListNotificationTitles() []string {
	a.server.t.Helper()
	return convert.MapSlice(a.ListNotifications(), func(notification openapi.Notification) string { return notification.Title })
}
