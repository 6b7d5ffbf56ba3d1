package httpapi_test

import (
	"maps"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/airquality"
	"larum.app/server/internal/apptest"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

func TestEveryOperationEnforcesItsPolicy(t *testing.T) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	require.NoError(t, err)
	_, useStorage := apptest.StartClipStorage(t)
	server := apptest.StartServer(t, useStorage, setAuthRateLimit(100_000))

	var operationIDs []string
	for pathTemplate, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operationIDs = append(operationIDs, operation.OperationID)
			for _, callerRole := range []role{roleOwner, roleMember, roleOtherAccount, roleSignedOut, roleDevice} {
				t.Run(operation.OperationID+"/"+string(callerRole), func(t *testing.T) {
					home := scenario{Household: server.CreateHousehold(t, api.DeviceModelSmokeCoIaq), operationID: operation.OperationID}
					home.requirePolicy(t, callerRole, method, pathTemplate)
				})
			}
		}
	}

	assert.ElementsMatch(t, operationIDs, slices.Collect(maps.Keys(policiesByOperationID)))
}

func (p policy) addRefusal(refusedRole role, code api.ErrorCode) policy {
	extended := maps.Clone(p)
	extended[refusedRole] = code
	return extended
}

// scenario prepares a new home so that one operation succeeds for every role that may call it.
type scenario struct {
	*apptest.Household

	operationID string
}

func (s scenario) requirePolicy(t *testing.T, callerRole role, method, pathTemplate string) {
	t.Helper()
	require.Contains(t, policiesByOperationID, s.operationID, "the operation has no row")
	caller := s.createCaller(t, callerRole)

	response := caller.SendRequest(t, method, s.preparePath(t, pathTemplate), s.prepareBody(t))

	if expected, isRefused := policiesByOperationID[s.operationID][callerRole]; isRefused {
		response.RequireRefusal(t, expected)
	} else {
		response.RequireSuccess(t)
	}
}

func (s scenario) createCaller(t *testing.T, callerRole role) *apptest.Client {
	t.Helper()
	var user *apptest.User
	switch callerRole {
	case roleSignedOut:
		return s.Client
	case roleDevice:
		return s.Device.Client
	case roleOtherAccount:
		other := s.SignUp(t)
		other.CreateHome(t)
		return other.Client
	case roleMember:
		user = s.AddMember(t, s.Owner, s.HomeID)
	case roleOwner:
		user = s.Owner
	}
	s.Subscribe(t, user)
	user.ReportPresence(t, s.HomeID, true)
	return user.Client
}

func (s scenario) preparePath(t *testing.T, pathTemplate string) string {
	t.Helper()
	switch s.operationID {
	case "getClip":
		return apptest.BuildEventPath(s.InsertClipEvent(t, "clip.mp4"), "/clip")
	case "previewContactMessage":
		pathTemplate += "?hazard=smoke"
	case "pollDeviceCommands":
		pathTemplate += "?timeoutSeconds=0&serial=" + s.Device.Serial
	case "completeCheckup":
		s.startDeviceTest(t)
		s.Device.AnswerCommand(t, true)
	}
	return pathParameterPattern.ReplaceAllStringFunc(pathTemplate, func(name string) string { return s.prepareParameter(t, name) })
}

func (s scenario) prepareParameter(t *testing.T, name string) string {
	t.Helper()
	switch name {
	case "{homeId}":
		return s.HomeID.String()
	case "{deviceId}":
		return s.Device.ID.String()
	case "{eventId}":
		return s.RaiseAlarm(t, api.HazardSmoke).ID.String()
	case "{commandId}":
		return s.startDeviceTest(t).ID.String()
	case "{membershipId}":
		return s.inviteMember(t, generateEmail()).ID.String()
	case "{contactId}":
		response := s.Owner.Post(t, apptest.BuildHomePath(s.HomeID, "/contacts"), contactRequest)
		return apptest.Decode[api.Contact](t, response).ID.String()
	case "{testAlertId}":
		return apptest.Decode[api.TestAlert](t, s.Owner.Post(t, "/v1/me/test-alerts", nil)).ID.String()
	case "{weekStart}":
		s.InsertHourlyReadings(t, s.Device.ID, apptest.StartTime.AddDate(0, 0, -7), 1, airquality.Measurements{TempC: new(21.0)})
		s.RunJob(t, "weekly-reports")
		return "2026-01-05"
	default:
		t.Fatalf("no value for path parameter %s", name)
		return ""
	}
}

func (s scenario) prepareBody(t *testing.T) any {
	t.Helper()
	switch s.operationID {
	case "signUp":
		return api.SignUpRequest{Email: generateEmail(), DisplayName: "Ann", Password: apptest.Password}
	case "signIn":
		return api.SignInRequest{Email: s.Owner.Email, Password: apptest.Password}
	case "confirmPasswordReset":
		s.Post(t, "/v1/auth/password-reset", api.EmailRequest{Email: s.Owner.Email}).RequireSuccess(t)
		return api.PasswordResetConfirmation{Code: s.WaitForCodes(t, s.Owner.Email, 1)[0], Password: apptest.Password}
	case "acceptInvitation":
		otherHome := scenario{Household: s.CreateHousehold(t, api.DeviceModelSmokeCo)}
		invitation := otherHome.inviteMember(t, generateEmail())
		return api.CodeRequest{Code: s.WaitForCodes(t, invitation.InvitedEmail, 1)[0]}
	case "submitReceipt":
		return api.ReceiptRequest{Receipt: s.IssueReceipt()}
	case "checkSerial", "registerDevice":
		return apptest.NewDeviceRequest(api.DeviceModelSmokeCo)
	case "postDeviceMessage":
		return api.DeviceMessage{Serial: s.Device.Serial, Type: api.DeviceMessageTypeHeartbeat}
	default:
		return fixedBodies[s.operationID]
	}
}

func (s scenario) startDeviceTest(t *testing.T) api.Command {
	t.Helper()
	s.Owner.ReportPresence(t, s.HomeID, true)
	return apptest.Decode[api.Command](t, s.Owner.Post(t, s.Device.BuildPath("/test"), nil))
}

func (s scenario) inviteMember(t *testing.T, email string) api.Membership {
	t.Helper()
	response := s.Owner.Post(t, apptest.BuildHomePath(s.HomeID, "/members"), api.EmailRequest{Email: email})
	return apptest.Decode[api.Membership](t, response)
}
