package rules

import (
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"

	"larum.app/server/api"
	"larum.app/server/internal/notification"
)

const (
	// maxWaterMessageCount is how often one leak or freeze sensor may message a contact per WaterMessageWindow.
	maxWaterMessageCount = 3
	// WaterMessageWindow is the period over which leak and freeze messages are counted.
	WaterMessageWindow = time.Hour
)

// Household is a home with the people who can be told about it.
type Household struct {
	HomeID            uuid.UUID
	Name              string
	Address           *string
	Timezone          string
	EscalationEnabled bool
	OwnerName         string
	Members           []Member
	Contacts          []Contact
}

// Member is an active member. IsAtHome is false if the presence is away or unknown.
type Member struct {
	UserID              uuid.UUID
	IsAtHome            bool
	AirQualityEnabled   bool
	DeviceHealthEnabled bool
}

// Contact is an emergency contact.
type Contact struct {
	ID      uuid.UUID
	Name    string
	Phone   *string
	Email   *string
	Hazards []api.Hazard
	// WaterMessageDeviceIDs has the device of each leak or freeze message in the last WaterMessageWindow.
	WaterMessageDeviceIDs []uuid.UUID
}

// AddressNotices decides who gets which message for the notices of one transaction.
func (h *Household) AddressNotices(notices []Notice, now time.Time) []notification.Message {
	var messages []notification.Message
	var offlineNotices []Notice
	for _, notice := range notices {
		switch {
		case notice.Event.Type == api.EventTypeOffline:
			offlineNotices = append(offlineNotices, notice)
		case notice.Reason != api.NotificationReasonEscalation || h.EscalationEnabled:
			messages = append(messages, h.addressMembers(&notice, h.composePush(&notice, now), now)...)
			messages = append(messages, h.addressContacts(&notice, now)...)
		}
	}
	if len(offlineNotices) > 0 {
		messages = append(messages, h.addressMembers(&offlineNotices[0], h.composeOfflinePush(offlineNotices), now)...)
	}
	return messages
}

func (h *Household) addressMembers(notice *Notice, content pushContent, now time.Time) []notification.Message {
	event := &notice.Event
	data := &api.PushData{
		Kind: content.kind, HomeID: &h.HomeID, HomeName: &h.Name, HomeAddress: h.Address,
		DeviceID: &event.DeviceID, DeviceName: &notice.Device.Name, Room: &notice.Device.Room,
		EventID: &event.ID, EventType: &event.Type, StartedAt: &event.StartedAt,
		NotificationSequence: new(strconv.Itoa(event.NotificationSequence)),
	}
	if event.CoPpm != nil {
		data.CoPpm = new(strconv.Itoa(*event.CoPpm))
	}

	var messages []notification.Message
	for _, member := range h.Members {
		if !member.isSubscribed(event.Type) {
			continue
		}
		message := newMessage(notice, api.DeliveryChannelPush, now)
		message.UserID, message.Title, message.Body, message.PushData = &member.UserID, content.title, content.body, data
		message.HasEmailFallback = message.Urgency != api.UrgencyNormal
		messages = append(messages, message)
	}
	return messages
}

func (h *Household) addressContacts(notice *Notice, now time.Time) []notification.Message {
	isMemberAtHome := slices.ContainsFunc(h.Members, func(member Member) bool { return member.IsAtHome })
	if notice.Reason == api.NotificationReasonEnded || (isMemberAtHome && notice.Reason != api.NotificationReasonEscalation) {
		return nil
	}

	hazard := api.Hazard(notice.Event.Type)
	var messages []notification.Message
	for _, contact := range h.Contacts {
		if !slices.Contains(contact.Hazards, hazard) || contact.hasReachedLimit(hazard, notice.Device.ID) {
			continue
		}
		message := newMessage(notice, api.DeliveryChannelEmail, now)
		if contact.Phone != nil {
			message.Channel, message.HasEmailFallback = api.DeliveryChannelSms, contact.Email != nil
		}
		message.ContactID, message.ContactName, message.Phone, message.Email = &contact.ID, &contact.Name, contact.Phone, contact.Email
		message.Title, message.Body = h.ComposeContactMessage(hazard, notice.Device.Room, notice.Event.StartedAt)
		messages = append(messages, message)
	}
	return messages
}

func newMessage(notice *Notice, channel api.DeliveryChannel, now time.Time) notification.Message {
	return notification.Message{
		ID:        uuid.Must(uuid.NewV7()),
		Channel:   channel,
		Urgency:   getUrgency(notice),
		EventID:   &notice.Event.ID,
		Sequence:  notice.Event.NotificationSequence,
		Reason:    &notice.Reason,
		CreatedAt: now,
	}
}

func getUrgency(notice *Notice) api.Urgency {
	switch {
	case notice.Reason == api.NotificationReasonEnded:
		return api.UrgencyNormal
	case isLifeThreatening(api.Hazard(notice.Event.Type)):
		return api.UrgencyCritical
	case notice.Event.IsHazard() || notice.Event.Type == api.EventTypeCoElevated:
		return api.UrgencyHigh
	default:
		return api.UrgencyNormal
	}
}

func isLifeThreatening(hazard api.Hazard) bool {
	return hazard == api.HazardSmoke || hazard == api.HazardCo
}

func (m Member) isSubscribed(eventType api.EventType) bool {
	switch {
	case api.Hazard(eventType).Valid() || eventType == api.EventTypeCoElevated:
		return true
	case eventType == api.EventTypeIaqPoor:
		return m.AirQualityEnabled
	default:
		return m.DeviceHealthEnabled
	}
}

func (c *Contact) hasReachedLimit(hazard api.Hazard, deviceID uuid.UUID) bool {
	messageCount := 0
	for _, id := range c.WaterMessageDeviceIDs {
		if id == deviceID {
			messageCount++
		}
	}
	return !isLifeThreatening(hazard) && messageCount >= maxWaterMessageCount
}
