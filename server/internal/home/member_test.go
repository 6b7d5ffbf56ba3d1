package home_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

func (f fixture) listMembers(t *testing.T, user *apptest.User) []api.Membership {
	t.Helper()
	return apptest.Decode[api.MembershipList](t, user.Get(t, f.path+"/members")).Items
}

func (f fixture) buildMemberPath(membership api.Membership) string {
	return f.path + "/members/" + membership.ID.String()
}

func TestListHasOwnerThenMembersThenInvitations(t *testing.T) {
	f := newFixture(t)
	f.inviteMember(t, inviteeEmail)
	member := f.server.AddMember(t, f.owner, f.home.ID)

	actual := f.listMembers(t, f.owner)

	require.Len(t, actual, 3)
	assert.Equal(t, api.RoleOwner, actual[0].Role)
	assert.Equal(t, api.Membership{
		ID: actual[1].ID, HomeID: f.home.ID, Role: api.RoleMember, Status: api.MembershipStatusActive,
		InvitedEmail: member.Email, UserID: &member.ID, DisplayName: &member.DisplayName, Email: &member.Email,
	}, actual[1])
	assert.Equal(t, api.Membership{
		ID: actual[2].ID, HomeID: f.home.ID, Role: api.RoleMember, Status: api.MembershipStatusPending,
		InvitedEmail: inviteeEmail, InvitationExpiresAt: new(apptest.StartTime.Add(invitationLifetime)),
	}, actual[2])
}

func TestMemberDoesNotSeeInvitations(t *testing.T) {
	f := newFixture(t)
	member := f.server.AddMember(t, f.owner, f.home.ID)

	f.inviteMember(t, inviteeEmail)

	assert.Len(t, f.listMembers(t, member), 2)
}

func TestRemovedMemberLosesAccess(t *testing.T) {
	f := newFixture(t)
	member := f.server.AddMember(t, f.owner, f.home.ID)

	f.owner.Delete(t, f.buildMemberPath(f.listMembers(t, f.owner)[1])).RequireSuccess(t)

	member.Get(t, f.path).RequireRefusal(t, api.ErrorCodeNotFound)
}

func TestMemberWhoLeftNoLongerCountsAsAtHome(t *testing.T) {
	f := newFixture(t)
	member := f.server.AddMember(t, f.owner, f.home.ID)
	member.ReportPresence(t, f.home.ID, true)

	member.Delete(t, f.buildMemberPath(f.listMembers(t, member)[1])).RequireSuccess(t)

	assert.Zero(t, f.server.CountRows(t, "presences"))
}

func TestMemberCannotRemoveOwner(t *testing.T) {
	f := newFixture(t)
	member := f.server.AddMember(t, f.owner, f.home.ID)

	member.Delete(t, f.buildMemberPath(f.listMembers(t, member)[0])).RequireRefusal(t, api.ErrorCodeOwnerOnly)
}

func TestOwnerCannotLeave(t *testing.T) {
	f := newFixture(t)

	f.owner.Delete(t, f.buildMemberPath(f.listMembers(t, f.owner)[0])).RequireRefusal(t, api.ErrorCodeOwnerCannotLeave)
}

func TestMembershipIsNotFoundThroughAnotherHome(t *testing.T) {
	f := newFixture(t)
	invitation := apptest.Decode[api.Membership](t, f.postInvitation(t, inviteeEmail))
	otherOwner := f.server.SignUp(t)
	path := apptest.BuildHomePath(otherOwner.CreateHome(t).ID, "/members/"+invitation.ID.String())

	otherOwner.Post(t, path+"/invitation", nil).RequireRefusal(t, api.ErrorCodeNotFound)
	otherOwner.Delete(t, path).RequireRefusal(t, api.ErrorCodeNotFound)
}
