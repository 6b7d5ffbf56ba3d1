package home_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

const (
	inviteeEmail       = "invitee@larum.test"
	invitationLifetime = 7 * 24 * time.Hour
)

func (f fixture) postInvitation(t *testing.T, email string) apptest.Response {
	t.Helper()
	return f.owner.Post(t, f.path+"/members", api.EmailRequest{Email: email})
}

func (f fixture) inviteMember(t *testing.T, email string) (invitationPath, code string) {
	t.Helper()
	invitation := apptest.Decode[api.Membership](t, f.postInvitation(t, email))
	return f.buildMemberPath(invitation), f.server.WaitForCodes(t, email, 1)[0]
}

func acceptInvitation(t *testing.T, user *apptest.User, code string) apptest.Response {
	t.Helper()
	return user.Post(t, "/v1/invitations/acceptance", api.CodeRequest{Code: code})
}

func TestCodeAsTypedAdmitsUserWithAnyAddress(t *testing.T) {
	f := newFixture(t)
	_, code := f.inviteMember(t, inviteeEmail)
	f.server.Clock.Advance(invitationLifetime - time.Second)

	response := acceptInvitation(t, f.server.SignUp(t), " "+strings.ToLower(strings.ReplaceAll(code, "-", "")))

	expected := f.home
	expected.Role = api.RoleMember
	assert.Equal(t, expected, apptest.Decode[api.Home](t, response))
}

func TestInvitedAddressAloneGivesNoAccess(t *testing.T) {
	f := newFixture(t)
	invitee := f.server.SignUp(t)

	f.inviteMember(t, invitee.Email)

	invitee.Get(t, f.path).RequireRefusal(t, api.ErrorCodeNotFound)
}

func TestInvitationCodeIsSingleUseUnderConcurrentRequests(t *testing.T) {
	f := newFixture(t)
	_, code := f.inviteMember(t, inviteeEmail)
	users := []*apptest.User{f.server.SignUp(t), f.server.SignUp(t), f.server.SignUp(t)}

	successCount := countConcurrentSuccesses(t, len(users), api.ErrorCodeInvalidCode, func(index int) apptest.Response {
		return acceptInvitation(t, users[index], code)
	})

	assert.Equal(t, 1, successCount)
}

func TestInvitationExpiresAfterSevenDays(t *testing.T) {
	f := newFixture(t)
	_, code := f.inviteMember(t, inviteeEmail)

	f.server.Clock.Advance(invitationLifetime)

	acceptInvitation(t, f.server.SignUp(t), code).RequireFieldRefusal(t, api.ErrorCodeInvalidCode, "code")
}

func TestResendReplacesCodeAndRestartsLifetime(t *testing.T) {
	f := newFixture(t)
	invitationPath, firstCode := f.inviteMember(t, inviteeEmail)
	invitee := f.server.SignUp(t)
	f.server.Clock.Advance(invitationLifetime - time.Hour)

	f.owner.Post(t, invitationPath+"/invitation", nil).RequireSuccess(t)
	secondCode := f.server.WaitForCodes(t, inviteeEmail, 2)[1]

	acceptInvitation(t, invitee, firstCode).RequireRefusal(t, api.ErrorCodeInvalidCode)
	f.server.Clock.Advance(2 * time.Hour)
	acceptInvitation(t, invitee, secondCode).RequireSuccess(t)
}

func TestRevokedInvitationCannotBeAccepted(t *testing.T) {
	f := newFixture(t)
	invitationPath, code := f.inviteMember(t, inviteeEmail)

	f.owner.Delete(t, invitationPath).RequireSuccess(t)

	acceptInvitation(t, f.server.SignUp(t), code).RequireRefusal(t, api.ErrorCodeInvalidCode)
}

func TestExistingMemberDoesNotConsumeCode(t *testing.T) {
	f := newFixture(t)
	_, code := f.inviteMember(t, inviteeEmail)

	acceptInvitation(t, f.owner, code).RequireRefusal(t, api.ErrorCodeAlreadyMember)

	acceptInvitation(t, f.server.SignUp(t), code).RequireSuccess(t)
}

func TestUserAtHomeLimitCannotJoin(t *testing.T) {
	f := newFixture(t)
	_, code := f.inviteMember(t, inviteeEmail)
	invitee := f.server.SignUp(t)
	for range 20 {
		invitee.CreateHome(t)
	}

	acceptInvitation(t, invitee, code).RequireRefusal(t, api.ErrorCodeHomeLimitReached)
}

func TestAddressCannotBeInvitedTwice(t *testing.T) {
	f := newFixture(t)
	f.inviteMember(t, inviteeEmail)

	f.postInvitation(t, strings.ToUpper(inviteeEmail)).RequireFieldRefusal(t, api.ErrorCodeAlreadyInvited, "email")
}

func TestMemberCannotBeInvited(t *testing.T) {
	f := newFixture(t)

	f.postInvitation(t, f.owner.Email).RequireFieldRefusal(t, api.ErrorCodeAlreadyMember, "email")
}

func TestMemberLimitCountsOwnerAndHoldsUnderConcurrentRequests(t *testing.T) {
	f := newFixture(t)

	successCount := countConcurrentSuccesses(t, 30, api.ErrorCodeMemberLimitReached, func(index int) apptest.Response {
		return f.postInvitation(t, fmt.Sprintf("invitee%d@larum.test", index))
	})

	assert.Equal(t, 19, successCount)
}

func TestHomeNameStaysTextInInvitationEmail(t *testing.T) {
	f := newFixture(t)
	f.owner.Patch(t, f.path, api.HomeUpdate{Name: new("<b>Дом</b> %s\r\nBcc: x@larum.test")}).RequireSuccess(t)

	f.inviteMember(t, inviteeEmail)

	const expected = "<b>Дом</b> %s Bcc: x@larum.test"
	email := f.server.ListEmailsTo(inviteeEmail)[0]
	assert.Contains(t, email.Subject, expected)
	assert.Contains(t, email.Body, expected)
	assert.Contains(t, email.Header.Get("Content-Type"), "text/plain")
	assert.Empty(t, email.Header.Get("Bcc"))
}
