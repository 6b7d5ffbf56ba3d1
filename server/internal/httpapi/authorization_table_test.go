package httpapi_test

import (
	"crypto/rand"
	"strings"

	"larum.app/server/api"
	"larum.app/server/internal/apptest"
)

type role string

const (
	roleOwner        role = "owner"
	roleMember       role = "member"
	roleOtherAccount role = "another account"
	roleSignedOut    role = "signed out"
	roleDevice       role = "device"
)

// policy holds the refusal that each role gets. A role without an entry must succeed.
type policy map[role]api.ErrorCode

const unauthenticated = api.ErrorCodeUnauthenticated

var (
	everyone    = policy{}
	anyAccount  = policy{roleSignedOut: unauthenticated, roleDevice: unauthenticated}
	membersOnly = anyAccount.addRefusal(roleOtherAccount, api.ErrorCodeNotFound)
	ownerOnly   = membersOnly.addRefusal(roleMember, api.ErrorCodeOwnerOnly)
	creatorOnly = membersOnly.addRefusal(roleMember, api.ErrorCodeNotFound)
	deviceOnly  = policy{
		roleOwner: unauthenticated, roleMember: unauthenticated,
		roleOtherAccount: unauthenticated, roleSignedOut: unauthenticated,
	}
)

var policiesByOperationID = map[string]policy{
	"getHealth":            everyone,
	"getReadiness":         everyone,
	"signUp":               everyone,
	"signIn":               everyone,
	"requestPasswordReset": everyone,
	"confirmPasswordReset": everyone,

	"signOut":                       anyAccount,
	"renewSession":                  anyAccount,
	"getUser":                       anyAccount,
	"updateUser":                    anyAccount,
	"deleteUser":                    anyAccount,
	"changePassword":                anyAccount,
	"registerPushToken":             anyAccount,
	"getNotificationPreferences":    anyAccount,
	"updateNotificationPreferences": anyAccount,
	"getDeliveryChannels":           anyAccount,
	"sendTestAlert":                 anyAccount,
	"getSubscription":               anyAccount,
	"submitReceipt":                 anyAccount,
	"listOpenAlarms":                anyAccount,
	"listHomes":                     anyAccount,
	"createHome":                    anyAccount,
	"acceptInvitation":              anyAccount,
	"getAirScales":                  anyAccount,

	"getTestAlert": creatorOnly,

	"getHome":               membersOnly,
	"getHomeStatus":         membersOnly,
	"getPresence":           membersOnly,
	"reportPresence":        membersOnly,
	"listMembers":           membersOnly,
	"listContacts":          membersOnly,
	"previewContactMessage": membersOnly,
	"listDevices":           membersOnly,
	"getDevice":             membersOnly,
	"listTestEligibility":   membersOnly,
	"testDevice":            membersOnly,
	"completeCheckup":       membersOnly,
	"getCommand":            membersOnly,
	"listEvents":            membersOnly,
	"getEvent":              membersOnly,
	"getEventTimeline":      membersOnly,
	"acknowledgeEvent":      membersOnly,
	"resolveEvent":          membersOnly,
	"silenceEvent":          membersOnly,
	"getClip":               membersOnly,
	"getAirSummary":         membersOnly,
	"getDayChart":           membersOnly,
	"getWeekChart":          membersOnly,
	"getAirAnalysis":        membersOnly,
	"listWeeklyReports":     membersOnly,
	"getWeeklyReport":       membersOnly,
	"exportEvents":          membersOnly,
	"exportReadings":        membersOnly,

	"updateHome":       ownerOnly,
	"deleteHome":       ownerOnly,
	"inviteMember":     ownerOnly,
	"resendInvitation": ownerOnly,
	"removeMember":     ownerOnly,
	"createContact":    ownerOnly,
	"updateContact":    ownerOnly,
	"deleteContact":    ownerOnly,
	"checkSerial":      ownerOnly,
	"registerDevice":   ownerOnly,
	"updateDevice":     ownerOnly,
	"removeDevice":     ownerOnly,

	"postDeviceMessage":  deviceOnly,
	"pollDeviceCommands": deviceOnly,
}

var contactRequest = api.ContactRequest{Name: "Rosa", Email: new(apptest.ContactEmail), Hazards: []api.Hazard{api.HazardSmoke}}

// fixedBodies holds the valid request bodies that need no preparation.
var fixedBodies = map[string]any{
	"requestPasswordReset":          api.EmailRequest{Email: "nobody@larum.test"},
	"updateUser":                    api.UserUpdate{DisplayName: "Ann"},
	"deleteUser":                    api.PasswordRequest{Password: apptest.Password},
	"changePassword":                api.PasswordChange{CurrentPassword: apptest.Password, NewPassword: "another password"},
	"registerPushToken":             api.PushTokenRequest{Token: "token", Platform: api.PlatformAndroid},
	"updateNotificationPreferences": api.NotificationPreferences{},
	"createHome":                    apptest.NewHomeRequest(),
	"updateHome":                    api.HomeUpdate{Name: new("Cabin")},
	"reportPresence":                api.PresenceReport{},
	"inviteMember":                  api.EmailRequest{Email: "invitee@larum.test"},
	"createContact":                 contactRequest,
	"updateContact":                 contactRequest,
	"updateDevice":                  api.DeviceUpdate{Room: new("Hall")},
}

func generateEmail() string {
	return strings.ToLower(rand.Text()) + "@larum.test"
}
