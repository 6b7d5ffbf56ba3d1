package notification_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"larum.app/server/api"
	"larum.app/server/internal/app"
	"larum.app/server/internal/apptest"
	"larum.app/server/internal/apptest/fake"
	"larum.app/server/internal/config"
	"larum.app/server/internal/notification"
)

var errGatewayDown = errors.New("gateway is down")

func startWithContact(t *testing.T, options ...apptest.Option) *apptest.Household {
	t.Helper()
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo, options...)
	home.AddContact(t, api.HazardSmoke)
	return home
}

// failSends makes the first failureCount sends return err, and returns the counter of all sends.
func failSends[T any](recorder *fake.Recorder[T], failureCount int32, err error) *atomic.Int32 {
	var sendCount atomic.Int32
	recorder.SetInterceptor(func(context.Context, T) error {
		if sendCount.Add(1) <= failureCount {
			return err
		}
		return nil
	})
	return &sendCount
}

// blockSends makes every send hang until its timeout or the end of the test.
func blockSends[T any](t *testing.T, recorder *fake.Recorder[T]) {
	t.Helper()
	recorder.SetInterceptor(func(ctx context.Context, _ T) error {
		select {
		case <-ctx.Done():
		case <-t.Context().Done():
		}
		return errGatewayDown
	})
}

// runRetries advances the clock to each retry of the delivery on channel, once it is scheduled.
func runRetries(t *testing.T, home *apptest.Household, channel api.DeliveryChannel, retryCount int) {
	t.Helper()
	for index := range retryCount {
		delay := time.Second << index
		apptest.WaitUntil(t, "the retry is the only pending delivery", func() bool {
			return home.CountRows(t, "deliveries WHERE channel = $1 AND due_at = $2", channel, home.Clock.Now().Add(delay)) == 1 &&
				home.CountRows(t, "deliveries WHERE status = 'pending'") == 1
		})
		home.Clock.Advance(delay)
	}
	home.WaitForDeliveries(t)
}

func TestFailedPushIsRetriedTwiceThenEmailed(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	sendCount := failSends(&home.Push.Recorder, 100, errGatewayDown)

	home.RaiseAlarm(t, api.HazardSmoke)
	runRetries(t, home, api.DeliveryChannelPush, 2)

	assert.EqualValues(t, 3, sendCount.Load())
	require.Len(t, home.ListEmailsTo(home.Owner.Email), 1)
	assert.Equal(t, "Smoke alarm: Kitchen", home.ListEmailsTo(home.Owner.Email)[0].Subject)
}

func TestRetrySkipsPhoneThatPushReached(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	expected := []string{home.Owner.RegisterPushToken(t), home.Owner.SignIn(t).RegisterPushToken(t)}
	failSends(&home.Push.Recorder, 1, errGatewayDown)

	home.RaiseAlarm(t, api.HazardSmoke)
	runRetries(t, home, api.DeliveryChannelPush, 1)

	assert.ElementsMatch(t, expected, listPushedTokens(t, home))
	assert.Empty(t, home.Mail.ListMessages())
}

func TestRejectedTokenIsDeletedAndMemberIsEmailed(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	failSends(&home.Push.Recorder, 1, notification.ErrTokenRejected)

	home.RaiseAlarm(t, api.HazardSmoke)
	home.WaitForDeliveries(t)

	assert.Zero(t, home.CountRows(t, "push_tokens"))
	assert.Len(t, home.ListEmailsTo(home.Owner.Email), 1)
}

func TestFallbackEmailDoesNotDeadlockWithDeletionOfEvent(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	sendCtx, finishSend := context.WithCancel(t.Context())
	defer finishSend()
	home.Push.SetInterceptor(func(context.Context, fake.Push) error {
		<-sendCtx.Done()
		return notification.ErrTokenRejected
	})
	home.RaiseAlarm(t, api.HazardSmoke)

	// A cascading delete takes these two locks, in this order.
	err := pgx.BeginFunc(t.Context(), home.Pool, func(tx pgx.Tx) error {
		_, eventErr := tx.Exec(t.Context(), "SELECT FROM events FOR UPDATE")
		finishSend()
		home.WaitForBlockedStatement(t)
		_, deliveryErr := tx.Exec(t.Context(), "SELECT FROM deliveries FOR UPDATE NOWAIT")
		return errors.Join(eventErr, deliveryErr)
	})

	assert.NoError(t, err)
}

func TestPendingPushIsNotSentToRemovedMember(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo)
	memberToken := home.AddMember(t, home.Owner, home.HomeID).RegisterPushToken(t)
	home.Push.SetInterceptor(func(_ context.Context, push fake.Push) error {
		if push.Token == memberToken && push.SentAt.Equal(apptest.StartTime) {
			return errGatewayDown
		}
		return nil
	})
	home.RaiseAlarm(t, api.HazardSmoke)

	home.RemoveLastMember(t)
	home.Clock.Advance(time.Second)

	assert.NotContains(t, listPushedTokens(t, home), memberToken)
	assert.Len(t, home.Mail.ListMessages(), 1, "only the invitation")
}

func TestFailedTextIsRetriedWithoutEmail(t *testing.T) {
	home := startWithContact(t)
	failSends(&home.Sms.Recorder, 2, errGatewayDown)

	home.RaiseAlarm(t, api.HazardSmoke)
	runRetries(t, home, api.DeliveryChannelSms, 2)

	assert.Len(t, home.Sms.ListMessages(), 1)
	assert.Empty(t, home.Mail.ListMessages())
}

func TestUndeliverableTextIsEmailed(t *testing.T) {
	home := startWithContact(t)
	failSends(&home.Sms.Recorder, 1, notification.ErrUndeliverable)

	home.RaiseAlarm(t, api.HazardSmoke)
	home.WaitForDeliveries(t)

	assert.Len(t, home.ListEmailsTo(apptest.ContactEmail), 1)
}

func TestFailedEmailIsRetried(t *testing.T) {
	home := startWithContact(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Sms = nil })
	failSends(&home.Mail.Recorder, 3, errGatewayDown)

	home.RaiseAlarm(t, api.HazardSmoke)
	runRetries(t, home, api.DeliveryChannelEmail, 3)

	assert.Len(t, home.ListEmailsTo(apptest.ContactEmail), 1)
}

func TestUserTextStaysTextInEmail(t *testing.T) {
	home := apptest.StartHousehold(t, api.DeviceModelSmokeCo,
		func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Push = nil })
	home.Owner.Patch(t, home.Device.BuildPath(""), api.DeviceUpdate{Room: new("Küche\r\nBcc: a@larum.test <b>")}).RequireSuccess(t)

	home.RaiseAlarm(t, api.HazardSmoke)
	home.WaitForDeliveries(t)

	email := home.ListEmailsTo(home.Owner.Email)[0]
	assert.Equal(t, "Smoke alarm: Küche Bcc: a@larum.test <b>", email.Subject)
	assert.Empty(t, email.Header.Get("Bcc"))
	assert.Contains(t, email.Header.Get("Content-Type"), "text/plain")
}

func TestFinishedDeliveryKeepsNoAddressOrText(t *testing.T) {
	home := startWithContact(t)

	home.RaiseAlarm(t, api.HazardSmoke)
	home.WaitForDeliveries(t)

	assert.Equal(t, 2, home.CountRows(t, "deliveries WHERE num_nonnulls(phone, email, push_data) = 0 AND title || body = ''"))
}

func TestHangingSmsAndSmtpDoNotDelayPushes(t *testing.T) {
	// More alarms than there are text or e-mail workers.
	const alarmCount = 20
	home := startWithContact(t)
	home.Owner.Post(t, apptest.BuildHomePath(home.HomeID, "/contacts"),
		api.ContactRequest{Name: "Dev", Email: new("dev@larum.test"), Hazards: []api.Hazard{api.HazardSmoke}}).RequireSuccess(t)
	blockSends(t, &home.Sms.Recorder)
	blockSends(t, &home.Mail.Recorder)

	for range alarmCount {
		home.Device.SendAlarm(t, api.HazardSmoke)
		home.Device.SendClear(t, api.HazardSmoke)
	}

	apptest.WaitUntil(t, "every push is sent", func() bool { return len(home.Push.ListMessages()) == 2*alarmCount })
	assert.Equal(t, 2*alarmCount, home.CountRows(t, "deliveries WHERE status = 'pending' AND channel <> 'push'"))
}

func TestHangingPushTimesOutWithoutDelayingText(t *testing.T) {
	home := startWithContact(t)
	blockSends(t, &home.Push.Recorder)

	home.RaiseAlarm(t, api.HazardSmoke)

	apptest.WaitUntil(t, "the text is sent", func() bool { return len(home.Sms.ListMessages()) == 1 })
	apptest.WaitUntil(t, "the push is rescheduled", func() bool {
		return home.CountRows(t, "deliveries WHERE channel = 'push' AND due_at = $1", apptest.StartTime.Add(time.Second)) == 1
	})
}
