package apptest

import (
	"regexp"
	"slices"
	"testing"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/apptest/fake"
)

var codeLinkPattern = regexp.MustCompile(`larum://[a-z-]+\?code=(\S+)`)

// AddMember signs up a user, who accepts an invitation from owner.
func (s *Server) AddMember(tb testing.TB, owner *User, homeID uuid.UUID) *User {
	tb.Helper()
	member := s.SignUp(tb)
	owner.Post(tb, BuildHomePath(homeID, "/members"), api.EmailRequest{Email: member.Email}).RequireSuccess(tb)
	code := s.WaitForCodes(tb, member.Email, 1)[0]
	member.Post(tb, "/v1/invitations/acceptance", api.CodeRequest{Code: code}).RequireSuccess(tb)
	return member
}

// ListEmailsTo returns the e-mails that have reached address, oldest first.
func (s *Server) ListEmailsTo(address string) []fake.Email {
	return slices.DeleteFunc(s.Mail.ListMessages(), func(email fake.Email) bool { return email.To != address })
}

// WaitForCodes waits until codeCount invitation or reset codes have reached address, and returns them.
func (s *Server) WaitForCodes(tb testing.TB, address string, codeCount int) []string {
	tb.Helper()
	var codes []string
	WaitUntil(tb, "the code reaches "+address, func() bool {
		codes = nil
		for _, email := range s.ListEmailsTo(address) {
			if match := codeLinkPattern.FindStringSubmatch(email.Body); match != nil {
				codes = append(codes, match[1])
			}
		}
		// If the test advanced the clock before the outcome is stored, the e-mail would be sent twice.
		return len(codes) >= codeCount && s.CountRows(tb, "deliveries WHERE status = 'pending' AND email = $1", address) == 0
	})
	return codes
}

// RemoveLastMember removes the member who joined last.
func (h *Household) RemoveLastMember(tb testing.TB) {
	tb.Helper()
	members := Decode[api.MembershipList](tb, h.Owner.Get(tb, BuildHomePath(h.HomeID, "/members"))).Items
	h.Owner.Delete(tb, BuildHomePath(h.HomeID, "/members/"+members[len(members)-1].ID.String())).RequireSuccess(tb)
}
