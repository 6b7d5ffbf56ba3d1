package home_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"larum.app/server/api"
	"larum.app/server/internal/app"
	"larum.app/server/internal/apptest"
	"larum.app/server/internal/config"
)

var (
	smokeOnly    = []api.Hazard{api.HazardSmoke}
	phoneContact = api.ContactRequest{Name: "Maya", Phone: new("+14155550100"), Hazards: smokeOnly}
)

func (f fixture) createContact(t *testing.T, request api.ContactRequest) api.Contact {
	t.Helper()
	return apptest.Decode[api.Contact](t, f.owner.Post(t, f.path+"/contacts", request))
}

func (f fixture) listContacts(t *testing.T) []api.Contact {
	t.Helper()
	return apptest.Decode[api.ContactList](t, f.owner.Get(t, f.path+"/contacts")).Items
}

func TestContactIsStoredNormalized(t *testing.T) {
	f := newFixture(t)

	contact := f.createContact(t, api.ContactRequest{
		Name: " Maya ", Phone: new("+1 (415) 555-0100"), Email: new(" Maya@Example.com"),
		Hazards: []api.Hazard{api.HazardSmoke, api.HazardLeak, api.HazardSmoke},
	})

	assert.Equal(t, []api.Contact{{
		ID: contact.ID, HomeID: f.home.ID, Name: "Maya", Phone: new("+14155550100"), Email: new("maya@example.com"),
		Hazards: []api.Hazard{api.HazardSmoke, api.HazardLeak},
	}}, f.listContacts(t))
}

func TestContactRefusalNamesField(t *testing.T) {
	f := newFixture(t)
	testCases := []struct {
		field    string
		expected api.ErrorCode
		request  api.ContactRequest
	}{
		{"phone", api.ErrorCodeInvalidPhone, api.ContactRequest{Name: "Maya", Phone: new("555-0100"), Hazards: smokeOnly}},
		{"email", api.ErrorCodeInvalidEmail, api.ContactRequest{Name: "Maya", Email: new("maya"), Hazards: smokeOnly}},
		{"phone", api.ErrorCodeContactAddressRequired, api.ContactRequest{Name: "Maya", Email: new(" "), Hazards: smokeOnly}},
		{"hazards", api.ErrorCodeRequired, api.ContactRequest{Name: "Maya", Phone: phoneContact.Phone, Hazards: []api.Hazard{}}},
	}

	for _, testCase := range testCases {
		f.owner.Post(t, f.path+"/contacts", testCase.request).RequireFieldRefusal(t, testCase.expected, testCase.field)
	}
}

func TestContactNeedsEmailWithoutSmsGateway(t *testing.T) {
	f := newFixture(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Sms = nil })

	f.owner.Post(t, f.path+"/contacts", phoneContact).RequireFieldRefusal(t, api.ErrorCodeContactEmailRequired, "email")
}

func TestUpdateReplacesWholeContact(t *testing.T) {
	f := newFixture(t)
	contact := f.createContact(t, phoneContact)
	expected := api.Contact{
		ID: contact.ID, HomeID: f.home.ID, Name: "Omar", Email: new("omar@example.com"), Hazards: []api.Hazard{api.HazardCo},
	}

	f.owner.Put(t, f.path+"/contacts/"+contact.ID.String(), expected).RequireSuccess(t)

	assert.Equal(t, []api.Contact{expected}, f.listContacts(t))
}

func TestDeleteRemovesOnlyThatContact(t *testing.T) {
	f := newFixture(t)
	deleted, kept := f.createContact(t, phoneContact), f.createContact(t, phoneContact)

	f.owner.Delete(t, f.path+"/contacts/"+deleted.ID.String()).RequireSuccess(t)

	assert.Equal(t, []api.Contact{kept}, f.listContacts(t))
}

func TestContactIsNotFoundThroughAnotherHome(t *testing.T) {
	f := newFixture(t)
	contact := f.createContact(t, phoneContact)
	otherOwner := f.server.SignUp(t)
	path := apptest.BuildHomePath(otherOwner.CreateHome(t).ID, "/contacts/"+contact.ID.String())

	otherOwner.Put(t, path, phoneContact).RequireRefusal(t, api.ErrorCodeNotFound)
	otherOwner.Delete(t, path).RequireRefusal(t, api.ErrorCodeNotFound)
}

func TestContactLimitHoldsUnderConcurrentRequests(t *testing.T) {
	f := newFixture(t)

	successCount := countConcurrentSuccesses(t, 20, api.ErrorCodeContactLimitReached, func(int) apptest.Response {
		return f.owner.Post(t, f.path+"/contacts", phoneContact)
	})

	assert.Equal(t, 5, successCount)
}
