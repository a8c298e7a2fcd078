package accounts

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/ratelimit"
)

const (
	// codeLength base32 characters hold 100 random bits.
	codeLength      = 20
	codeGroupLength = 5

	codeAttemptWindow         = 15 * time.Minute
	maxCodeFailuresPerAddress = 30
)

var codeLifetimes = map[Purpose]time.Duration{PurposeInvite: 7 * 24 * time.Hour, PurposeReset: time.Hour}

// lookalikeReplacer maps the digits that base32 lacks to the letters that they resemble.
var lookalikeReplacer = strings.NewReplacer("0", "O", "1", "I", "8", "B")

var (
	errCodeInvalid = apierror.New(http.StatusNotFound, "code_invalid", "We don't recognize this code. Check it against your e-mail.")
	errCodeExpired = apierror.Conflict("code_expired", "This link has expired")
	errCodeUsed    = apierror.Conflict("code_used", "This link has already been used")
)

// CodeDetails describes a code with its request and user.
type CodeDetails struct {
	RequestID   uuid.UUID
	Purpose     Purpose
	Status      requestStatus
	UserID      uuid.UUID
	Email       string
	DisplayName string
	// CenterName names the first center that the user joined.
	CenterName string
	ExpiresAt  time.Time
}

const requestColumns = `password_requests.id AS request_id, purpose, status, user_id, email, display_name,
	(SELECT name FROM centers JOIN center_memberships ON center_id = centers.id
		WHERE user_id = users.id ORDER BY sequence LIMIT 1) AS center_name`

func selectRequests(db *gorm.DB) *gorm.DB {
	return db.Table("password_requests").Select(requestColumns).Joins("JOIN users ON users.id = user_id")
}

// InspectCode describes a usable code without consuming it. Unknown codes count against clientAddress.
func (s *Service) InspectCode(ctx context.Context, code, clientAddress string) (CodeDetails, error) {
	limit := ratelimit.Limit{Key: "code:address:" + clientAddress, MaxAttempts: maxCodeFailuresPerAddress, Window: codeAttemptWindow}
	if err := s.limiter.CheckLimits(ctx, limit); err != nil {
		return CodeDetails{}, err
	}
	details, err := s.findUsableCode(s.db.WithContext(ctx), code)
	if errors.Is(err, errCodeInvalid) {
		if err := s.limiter.RecordAttempt(ctx, limit); err != nil {
			return CodeDetails{}, err
		}
	}
	return details, err
}

// findUsableCode also returns the details with errCodeUsed and errCodeExpired.
func (s *Service) findUsableCode(db *gorm.DB, code string) (CodeDetails, error) {
	var details CodeDetails
	err := selectRequests(db).Select(requestColumns+", expires_at").
		Joins("JOIN account_codes ON request_id = password_requests.id").
		Where("code_hash = ?", hashCode(code)).Take(&details).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return CodeDetails{}, errCodeInvalid
	case err != nil:
		return CodeDetails{}, fmt.Errorf("get account code: %w", err)
	case details.Status == requestUsed:
		return details, errCodeUsed
	case details.Status == requestRevoked || !s.clock.Now().Before(details.ExpiresAt):
		return details, errCodeExpired
	default:
		return details, nil
	}
}

// issueCode stores the hash of a new code whose lifetime starts at now, and returns the code.
func issueCode(db *gorm.DB, requestID uuid.UUID, purpose Purpose, now time.Time) (string, error) {
	code := formatCode(rand.Text()[:codeLength])
	err := db.Create(&accountCode{CodeHash: hashCode(code), RequestID: requestID, ExpiresAt: now.Add(codeLifetimes[purpose])}).Error
	if err != nil {
		return "", fmt.Errorf("create code of request %s: %w", requestID, err)
	}
	return code, nil
}

// normalizeCode reduces a typed code, or a pasted link, to upper-case base32 without separators.
func normalizeCode(text string) string {
	if _, query, isLink := strings.Cut(text, "code="); isLink {
		text, _, _ = strings.Cut(query, "&")
	}
	return lookalikeReplacer.Replace(strings.Map(func(character rune) rune {
		if !unicode.IsLetter(character) && !unicode.IsDigit(character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, text))
}

// formatCode returns code in groups, such as K7QMD-2XWPA-RT4HN-EB5ZC.
func formatCode(code string) string {
	var groups []string
	for group := range slices.Chunk([]rune(normalizeCode(code)), codeGroupLength) {
		groups = append(groups, string(group))
	}
	return strings.Join(groups, "-")
}

func hashCode(code string) string {
	return auth.HashSecret(normalizeCode(code))
}

// BuildLink returns the address of the page that opens the app with code.
func BuildLink(publicURL, code string) string {
	return publicURL + "/account-link?code=" + code
}
