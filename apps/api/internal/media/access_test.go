package media_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/media"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/testutil"
)

const recordType media.RecordType = "sample"

// accessFixture has one record, which reader may read and to which uploader attaches files.
type accessFixture struct {
	server           *testutil.Server
	center           testutil.Center
	uploader, reader testutil.Actor
	recordID         uuid.UUID
}

func newAccessFixture(t *testing.T) accessFixture {
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	return accessFixture{server: server, center: center, uploader: center.CreatePartner(), reader: center.CreateAdmin(), recordID: uuid.New()}
}

func (f accessFixture) setPhotos(actor testutil.Actor, previousKeys []uuid.UUID, keys ...uuid.UUID) error {
	return media.SetRecordFiles(f.server.DB, actor.User.ID, media.RecordFiles{RecordType: recordType, RecordID: f.recordID, Keys: keys, PreviousKeys: previousKeys})
}

func (f accessFixture) openFile(t *testing.T, actor testutil.Actor, key uuid.UUID) error {
	service := media.NewService(f.server.DB, f.server.Bucket, media.ReadChecks{
		recordType: func(_ context.Context, principal access.Principal, recordID uuid.UUID) (bool, error) {
			return principal.UserID == f.reader.User.ID && recordID == f.recordID, nil
		},
	})
	_, reader, err := service.OpenFile(t.Context(), actor.LoadPrincipal(), key, media.VariantOriginal)
	if err != nil {
		return err
	}
	return reader.Close()
}

func TestMedia_RequiresToken(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)

	f.server.NewClient().UploadFile("/media", "lease.pdf", []byte(testutil.SamplePDF)).RequireStatus(http.StatusUnauthorized)
	f.server.NewClient().DownloadFile(f.uploader.UploadPhoto()).RequireStatus(http.StatusUnauthorized)
}

func TestDownloadMedia_HidesUnattachedUploadFromAdministrator(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)

	f.reader.DownloadFile(f.uploader.UploadPhoto()).RequireStatus(http.StatusNotFound)
}

func TestDownloadMedia_ReturnsNotFoundForUnknownKey(t *testing.T) {
	t.Parallel()
	uploader := createUploader(t)

	uploader.DownloadFile(uuid.New()).RequireStatus(http.StatusNotFound)
	uploader.Get("/media/photo.jpg").RequireStatus(http.StatusNotFound)
}

func TestOpenFile_FollowsReadCheckOfRecord(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	key := f.uploader.UploadPhoto()

	require.NoError(t, f.setPhotos(f.uploader, nil, key))

	assert.NoError(t, f.openFile(t, f.reader, key))
	assert.Equal(t, apierror.NotFound(), f.openFile(t, f.center.CreatePartner(), key))
}

func TestSetRecordFiles_DetachesRemovedKeys(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	keys := f.uploader.UploadPhotos(2)
	require.NoError(t, f.setPhotos(f.uploader, nil, keys...))

	require.NoError(t, f.setPhotos(f.reader, keys, keys[0]))

	assert.NoError(t, f.openFile(t, f.reader, keys[0]))
	assert.Equal(t, apierror.NotFound(), f.openFile(t, f.reader, keys[1]))
}

func TestSetRecordFiles_RefusesUploadOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)

	assert.Equal(t, apierror.NotFound(), f.setPhotos(f.reader, nil, f.reader.UploadPhoto(), f.uploader.UploadPhoto()))
}

func TestSetRecordFiles_RefusesDocumentAsPhoto(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)

	assert.Equal(t, apierror.NotFound(), f.setPhotos(f.uploader, nil, f.uploader.UploadDocument("lease.pdf")))
}

func TestSetRecordFiles_AcceptsUploadFromWeeksAgo(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	key := f.uploader.UploadPhoto()

	f.server.Clock.Advance(60 * 24 * time.Hour)

	assert.NoError(t, f.setPhotos(f.uploader, nil, key))
}

func TestSetRecordFiles_NeedsNoDatabaseForUnchangedKeys(t *testing.T) {
	t.Parallel()
	keys := []uuid.UUID{uuid.New()}

	assert.NoError(t, media.SetRecordFiles(nil, uuid.New(), media.RecordFiles{Keys: keys, PreviousKeys: keys}))
}

func TestListFiles_KeepsOrderOfKeys(t *testing.T) {
	t.Parallel()
	f := newAccessFixture(t)
	firstKey, secondKey := f.uploader.UploadDocument("first.pdf"), f.uploader.UploadDocument("second.pdf")

	files, err := media.ListFiles(f.server.DB, []uuid.UUID{secondKey, firstKey})

	require.NoError(t, err)
	assert.Equal(t, []string{"second.pdf", "first.pdf"}, []string{files[0].Name, files[1].Name})
}
