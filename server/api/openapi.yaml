openapi: 3.0.3
info:
  title: Larum API
  version: 1.0.0
  description: |
    The routes of the app and of the devices, and the payloads of the socket and of pushes.

    Every refusal is an `Error`. A resource of a home that the user does not belong to answers 404.
    Typed text is normalized before its length is checked, and lengths count characters.
security:
  - sessionToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: The process is running.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: The database and the change listener are connected.
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/auth/sign-up:
    post:
      operationId: signUp
      tags: [account]
      summary: Create an account and a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/auth/sign-in:
    post:
      operationId: signIn
      tags: [account]
      summary: Create a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/auth/sign-out:
    post:
      operationId: signOut
      tags: [account]
      summary: Revoke the session, delete its push token and reset presence.
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/auth/renewal:
    post:
      operationId: renewSession
      tags: [account]
      summary: Extend the session and issue a new token for it.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [account]
      summary: E-mail a reset code. The answer is the same for an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '202':
          description: Accepted
        default: { $ref: '#/components/responses/Failure' }

  /v1/auth/password-reset/confirmation:
    post:
      operationId: confirmPasswordReset
      tags: [account]
      summary: Set a password with a reset code and revoke all other sessions.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/me:
    get:
      operationId: getUser
      tags: [account]
      summary: The signed-in user.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateUser
      tags: [account]
      summary: Change the display name.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteUser
      tags: [account]
      summary: Delete the account, the homes that it owns and their stored files.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/me/password:
    put:
      operationId: changePassword
      tags: [account]
      summary: Change the password and revoke all other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/me/push-token:
    put:
      operationId: registerPushToken
      tags: [notifications]
      summary: Bind a push token to the session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenRequest' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/me/notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags: [notifications]
      summary: The optional notification categories.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateNotificationPreferences
      tags: [notifications]
      summary: Replace the optional notification categories.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreferences' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/me/delivery-channels:
    get:
      operationId: getDeliveryChannels
      tags: [notifications]
      summary: Which channels can deliver an alarm.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryChannels' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/me/test-alerts:
    post:
      operationId: sendTestAlert
      tags: [notifications]
      summary: Queue a test alert to the user through the alarm delivery path.
      responses:
        '202':
          description: Accepted
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestAlert' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/me/test-alerts/{testAlertId}:
    parameters:
      - $ref: '#/components/parameters/testAlertId'
    get:
      operationId: getTestAlert
      tags: [notifications]
      summary: The delivery status of a test alert.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestAlert' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/me/subscription:
    get:
      operationId: getSubscription
      tags: [subscription]
      summary: The subscription of the user.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: submitReceipt
      tags: [subscription]
      summary: Verify a store receipt and bind it to the user.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/me/alarms:
    get:
      operationId: listOpenAlarms
      tags: [events]
      summary: Open hazard Events in all homes of the user, most urgent first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventList' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes:
    get:
      operationId: listHomes
      tags: [homes]
      summary: The homes of the user, oldest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createHome
      tags: [homes]
      summary: Create a home owned by the user.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: getHome
      tags: [homes]
      summary: One home.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateHome
      tags: [homes]
      summary: Change the given fields. Moving the home resets presence. Owner only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HomeUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteHome
      tags: [homes]
      summary: Delete the home with its devices, history and stored files. Owner only.
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/status:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: getHomeStatus
      tags: [devices]
      summary: The single status of the home, with its problems.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeStatus' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/presence:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: getPresence
      tags: [homes]
      summary: The effective presence of the user; an expired report is unknown.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Presence' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: reportPresence
      tags: [homes]
      summary: Report whether the user is at home.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PresenceReport' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Presence' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/members:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: listMembers
      tags: [members]
      summary: Active members, owner first. The owner also gets pending invitations.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MembershipList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: inviteMember
      tags: [members]
      summary: E-mail an invitation code. Owner only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/members/{membershipId}:
    parameters:
      - $ref: '#/components/parameters/homeId'
      - $ref: '#/components/parameters/membershipId'
    delete:
      operationId: removeMember
      tags: [members]
      summary: Revoke an invitation or remove a member (owner), or leave (own membership).
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/members/{membershipId}/invitation:
    parameters:
      - $ref: '#/components/parameters/homeId'
      - $ref: '#/components/parameters/membershipId'
    post:
      operationId: resendInvitation
      tags: [members]
      summary: E-mail a new code and invalidate the previous one. Owner only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/invitations/acceptance:
    post:
      operationId: acceptInvitation
      tags: [members]
      summary: Join a home with a single-use code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Home' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/contacts:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: listContacts
      tags: [contacts]
      summary: Emergency contacts, oldest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createContact
      tags: [contacts]
      summary: Add an emergency contact. Owner only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/contacts/{contactId}:
    parameters:
      - $ref: '#/components/parameters/homeId'
      - $ref: '#/components/parameters/contactId'
    put:
      operationId: updateContact
      tags: [contacts]
      summary: Replace an emergency contact. Owner only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ContactRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Contact' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteContact
      tags: [contacts]
      summary: Delete an emergency contact. Owner only.
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/contact-message:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: previewContactMessage
      tags: [notifications]
      summary: The message that a contact would get for a hazard now.
      parameters:
        - name: hazard
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Hazard' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ContactMessage' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/serial-checks:
    parameters:
      - $ref: '#/components/parameters/homeId'
    post:
      operationId: checkSerial
      tags: [devices]
      summary: Check that a device can be paired with the home. Rate-limited. Owner only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceIdentity' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceIdentity' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/devices:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: listDevices
      tags: [devices]
      summary: The devices of the home, oldest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: registerDevice
      tags: [devices]
      summary: Start pairing, or restart an unfinished pairing with a new token. Owner only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceRegistration' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/test-eligibility:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: listTestEligibility
      tags: [commands]
      summary: Whether the user can test each testable device of the home now.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TestEligibilityList' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/checkups:
    parameters:
      - $ref: '#/components/parameters/homeId'
    post:
      operationId: completeCheckup
      tags: [commands]
      summary: Record a finished checkup. Refused unless a test ended in the last 30 min.
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/events:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: listEvents
      tags: [events]
      summary: Events of the home, newest first.
      parameters:
        - name: deviceId
          in: query
          schema: { type: string, format: uuid }
        - name: type
          in: query
          schema: { $ref: '#/components/schemas/EventType' }
        - name: cursor
          in: query
          schema: { type: string, maxLength: 200 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 100, default: 50 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventList' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/events/export:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: exportEvents
      tags: [exports]
      summary: All Events of the home as streamed CSV with UTC times.
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/reports:
    parameters:
      - $ref: '#/components/parameters/homeId'
    get:
      operationId: listWeeklyReports
      tags: [air]
      summary: Weekly reports, newest first. Subscribers only.
      parameters:
        - name: cursor
          in: query
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeeklyReportList' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/homes/{homeId}/reports/{weekStart}:
    parameters:
      - $ref: '#/components/parameters/homeId'
      - $ref: '#/components/parameters/weekStart'
    get:
      operationId: getWeeklyReport
      tags: [air]
      summary: One weekly report. Subscribers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WeeklyReport' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/devices/{deviceId}:
    parameters:
      - $ref: '#/components/parameters/deviceId'
    get:
      operationId: getDevice
      tags: [devices]
      summary: One device.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Device' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateDevice
      tags: [devices]
      summary: Change the name or the room. Owner only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Device' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeDevice
      tags: [devices]
      summary: Remove the device or cancel its pairing. Owner only.
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/devices/{deviceId}/test:
    parameters:
      - $ref: '#/components/parameters/deviceId'
    post:
      operationId: testDevice
      tags: [commands]
      summary: Start a self-test. A refusal is a 409 whose code is the reason.
      responses:
        '202':
          description: Accepted
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Command' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/devices/{deviceId}/air-summary:
    parameters:
      - $ref: '#/components/parameters/deviceId'
    get:
      operationId: getAirSummary
      tags: [air]
      summary: Ranges of the current local day and the 24-hour CO peak.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AirSummary' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/devices/{deviceId}/day-chart:
    parameters:
      - $ref: '#/components/parameters/deviceId'
    get:
      operationId: getDayChart
      tags: [air]
      summary: The last 24 hours, from raw readings.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chart' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/devices/{deviceId}/week-chart:
    parameters:
      - $ref: '#/components/parameters/deviceId'
    get:
      operationId: getWeekChart
      tags: [air]
      summary: The last 7 days, from hourly rollups. Subscribers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chart' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/devices/{deviceId}/air-analysis:
    parameters:
      - $ref: '#/components/parameters/deviceId'
    get:
      operationId: getAirAnalysis
      tags: [air]
      summary: Mold risk and thermal comfort. Subscribers only.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AirAnalysis' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/devices/{deviceId}/readings/export:
    parameters:
      - $ref: '#/components/parameters/deviceId'
    get:
      operationId: exportReadings
      tags: [exports]
      summary: All retained raw readings as streamed CSV with units and UTC times.
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }

  /v1/air-scales:
    get:
      operationId: getAirScales
      tags: [air]
      summary: The band limits, for drawing scales and chart thresholds.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AirScales' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/events/{eventId}:
    parameters:
      - $ref: '#/components/parameters/eventId'
    get:
      operationId: getEvent
      tags: [events]
      summary: One Event.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/events/{eventId}/timeline:
    parameters:
      - $ref: '#/components/parameters/eventId'
    get:
      operationId: getEventTimeline
      tags: [events]
      summary: What happened during an Event, oldest first.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Timeline' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/events/{eventId}/acknowledgement:
    parameters:
      - $ref: '#/components/parameters/eventId'
    post:
      operationId: acknowledgeEvent
      tags: [events]
      summary: Record that the user touched the Alarm Screen. Idempotent.
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/events/{eventId}/resolution:
    parameters:
      - $ref: '#/components/parameters/eventId'
    post:
      operationId: resolveEvent
      tags: [events]
      summary: End a hazard Event on behalf of the user.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/events/{eventId}/silence:
    parameters:
      - $ref: '#/components/parameters/eventId'
    post:
      operationId: silenceEvent
      tags: [commands]
      summary: Ask the device to silence this Event. A refusal is a 409 whose code is the reason.
      responses:
        '202':
          description: Accepted
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Command' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/events/{eventId}/clip:
    parameters:
      - $ref: '#/components/parameters/eventId'
    get:
      operationId: getClip
      tags: [clips]
      summary: A short-lived URL for the clip of a motion Event.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Clip' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/commands/{commandId}:
    parameters:
      - $ref: '#/components/parameters/commandId'
    get:
      operationId: getCommand
      tags: [commands]
      summary: Poll a command until it has a result.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Command' }
        default: { $ref: '#/components/responses/Failure' }

  /v1/device-cloud/messages:
    post:
      operationId: postDeviceMessage
      tags: [device-cloud]
      summary: Store a device message. The answer follows the commit.
      security: [{ deviceKey: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceMessage' }
      responses:
        '204':
          description: No content
        default: { $ref: '#/components/responses/Failure' }

  /v1/device-cloud/commands:
    get:
      operationId: pollDeviceCommands
      tags: [device-cloud]
      summary: Long-poll for unanswered, unexpired commands.
      security: [{ deviceKey: [] }]
      parameters:
        - name: serial
          in: query
          required: true
          schema: { type: string, maxLength: 64 }
        - name: timeoutSeconds
          in: query
          schema: { type: integer, minimum: 0, maximum: 60, default: 25 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceCommandList' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
    deviceKey:
      type: http
      scheme: bearer
      description: Hex HMAC-SHA256 of the serial, keyed with DEVICE_MASTER_KEY.

  parameters:
    homeId: { name: homeId, in: path, required: true, schema: { type: string, format: uuid } }
    deviceId: { name: deviceId, in: path, required: true, schema: { type: string, format: uuid } }
    eventId: { name: eventId, in: path, required: true, schema: { type: string, format: uuid } }
    commandId: { name: commandId, in: path, required: true, schema: { type: string, format: uuid } }
    contactId: { name: contactId, in: path, required: true, schema: { type: string, format: uuid } }
    membershipId:
      { name: membershipId, in: path, required: true, schema: { type: string, format: uuid } }
    testAlertId:
      { name: testAlertId, in: path, required: true, schema: { type: string, format: uuid } }
    weekStart: { name: weekStart, in: path, required: true, schema: { type: string, format: date } }

  responses:
    Failure:
      description: A refusal or a server failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    # Errors

    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical English. The app shows its own text for `code`.
        field:
          type: string
          description: The request field that was refused.
    ErrorCode:
      type: string
      enum:
        # Any route
        - invalidRequest
        - requestTooLarge
        - unauthenticated
        - ownerOnly
        - notFound
        - rateLimited
        - unavailable
        - internal
        # Typed input
        - required
        - tooLong
        - invalidCharacters
        - invalidEmail
        - invalidPhone
        - invalidSerial
        - invalidTimezone
        - invalidCode
        - passwordTooShort
        - passwordTooLong
        # Accounts and homes
        - emailTaken
        - invalidCredentials
        - wrongPassword
        - homeLimitReached
        - memberLimitReached
        - alreadyMember
        - alreadyInvited
        - ownerCannotLeave
        - contactLimitReached
        - contactAddressRequired
        - contactEmailRequired
        # Devices
        - deviceAlreadyRegistered
        - deviceLimitReached
        - deviceRetired
        - pairingIncomplete
        # Commands
        - notAlarming
        - alreadySilenced
        - coTooHigh
        - coLevelUnknown
        - away
        - presenceUnknown
        - deviceOffline
        - alarmActive
        - testInProgress
        - deviceRefused
        - testFailed
        - testInterrupted
        - notConfirmed
        - checkupIncomplete
        # Subscription
        - subscriptionRequired
        - receiptInvalid
        - receiptInUse
        - storeUnavailable
    Health:
      type: object
      required: [ok]
      properties:
        ok: { type: boolean }

    # Account

    User:
      type: object
      required: [id, email, displayName, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    SignUpRequest:
      type: object
      required: [email, password, displayName]
      properties:
        email: { type: string }
        password:
          type: string
          description: At least 8 characters and at most 72 bytes. Never trimmed.
        displayName:
          type: string
          description: 1 to 40 characters.
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
    EmailRequest:
      type: object
      required: [email]
      properties:
        email: { type: string }
    PasswordRequest:
      type: object
      required: [password]
      properties:
        password:
          type: string
          description: A mismatch is a 403 with code `wrongPassword`.
    CodeRequest:
      type: object
      required: [code]
      properties:
        code:
          type: string
          description: Case, spaces and hyphens are ignored.
    PasswordResetConfirmation:
      type: object
      required: [code, password]
      properties:
        code:
          type: string
          description: Case, spaces and hyphens are ignored.
        password: { type: string }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          type: string
          description: A mismatch is a 403 with code `wrongPassword`.
        newPassword: { type: string }
    UserUpdate:
      type: object
      required: [displayName]
      properties:
        displayName:
          type: string
          description: 1 to 40 characters.

    # Subscription

    Subscription:
      type: object
      required: [userId, active, discountPct]
      properties:
        userId: { type: string, format: uuid }
        active: { type: boolean }
        expiresAt:
          type: string
          format: date-time
          description: Also present after expiry. Absent if the user never subscribed.
        discountCode:
          type: string
          description: Present only while active.
        discountPct:
          type: integer
          description: The shop discount of the plan.
    ReceiptRequest:
      type: object
      required: [receipt]
      properties:
        receipt: { type: string, minLength: 1, maxLength: 16384 }

    # Notifications

    Platform:
      type: string
      enum: [ios, android]
    PushTokenRequest:
      type: object
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024 }
        platform: { $ref: '#/components/schemas/Platform' }
        notificationsBlocked:
          type: boolean
          description: |
            The phone does not show notifications. It still gets pushes, in case the user allows them
            again, but they do not count as reaching the user.
    NotificationPreferences:
      type: object
      required: [airQuality, deviceHealth, reports]
      properties:
        airQuality: { type: boolean }
        deviceHealth: { type: boolean }
        reports: { type: boolean }
    DeliveryChannels:
      type: object
      required: [pushConfigured, smsConfigured, hasPushToken]
      properties:
        pushConfigured:
          type: boolean
          description: If false, members get alarms by e-mail.
        smsConfigured:
          type: boolean
          description: If false, a contact needs an e-mail address.
        hasPushToken:
          type: boolean
          description: Whether this session has a registered token.
    DeliveryChannel:
      type: string
      enum: [push, sms, email]
    DeliveryStatus:
      type: string
      enum: [pending, sent, failed]
    TestAlert:
      type: object
      required: [id, channel, status]
      properties:
        id: { type: string, format: uuid }
        channel:
          allOf: [{ $ref: '#/components/schemas/DeliveryChannel' }]
          description: Changes to `email` if no push could be delivered.
        status: { $ref: '#/components/schemas/DeliveryStatus' }
    ContactMessage:
      type: object
      required: [body]
      properties:
        body: { type: string }
    Urgency:
      type: string
      enum: [critical, high, normal]
    PushKind:
      type: string
      description: |
        The screen that a push opens. `alarm` is the Alarm Screen (hazards, `coElevated` and `iaqPoor`),
        `event` is Alert detail, `device` is Device Detail, `home` is the Dashboard, `report` is a Weekly Report
        and `testAlert` is Alert readiness.
      enum: [alarm, event, device, home, report, testAlert]
    PushData:
      type: object
      description: Routes a push and draws the Alarm Screen offline. Every value is a string, as FCM requires.
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/PushKind' }
        homeId: { type: string, format: uuid }
        homeName: { type: string }
        homeAddress: { type: string }
        deviceId: { type: string, format: uuid }
        deviceName: { type: string }
        room: { type: string }
        eventId: { type: string, format: uuid }
        eventType: { $ref: '#/components/schemas/EventType' }
        startedAt: { type: string, format: date-time }
        coPpm: { type: string }
        notificationSequence:
          type: string
          description: The `notificationSequence` of the Event when the push was created.
        weekStart: { type: string, format: date }
    PushWebhookRequest:
      type: object
      required: [token, platform, title, body, urgency, data]
      properties:
        token: { type: string }
        platform: { $ref: '#/components/schemas/Platform' }
        title: { type: string }
        body: { type: string }
        eventId: { type: string, format: uuid }
        urgency: { $ref: '#/components/schemas/Urgency' }
        data: { $ref: '#/components/schemas/PushData' }

    # Homes

    Role:
      type: string
      enum: [owner, member]
    Home:
      type: object
      required: [id, ownerId, name, lat, lon, radiusM, timezone, escalationEnabled, role]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        name: { type: string }
        lat: { type: number, format: double }
        lon: { type: number, format: double }
        radiusM: { type: integer }
        timezone: { type: string }
        address: { type: string }
        escalationEnabled: { type: boolean }
        role:
          allOf: [{ $ref: '#/components/schemas/Role' }]
          description: The role of the requesting user.
    HomeList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Home' }
    HomeRequest:
      type: object
      required: [name, lat, lon, timezone]
      properties:
        name:
          type: string
          description: 1 to 40 characters.
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        timezone:
          type: string
          description: An IANA time zone name.
        address:
          type: string
          description: At most 120 characters.
    HomeUpdate:
      type: object
      properties:
        name: { type: string }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lon: { type: number, format: double, minimum: -180, maximum: 180 }
        timezone: { type: string }
        address:
          type: string
          description: An empty string removes the address.
        escalationEnabled: { type: boolean }
    Presence:
      type: object
      required: [userId, homeId, atHome]
      properties:
        userId: { type: string, format: uuid }
        homeId: { type: string, format: uuid }
        atHome:
          type: boolean
          nullable: true
          description: Null means unknown.
        updatedAt: { type: string, format: date-time }
    PresenceReport:
      type: object
      required: [atHome]
      properties:
        atHome:
          type: boolean
          nullable: true
          description: Null means unknown.
        hasGeofence:
          type: boolean
          description: A report is valid for 24 h with a geofence and for 1 h without.
    MembershipStatus:
      type: string
      enum: [pending, active]
    Membership:
      type: object
      required: [id, homeId, role, invitedEmail, status]
      properties:
        id: { type: string, format: uuid }
        homeId: { type: string, format: uuid }
        userId:
          type: string
          format: uuid
          description: Present when active.
        displayName:
          type: string
          description: Present when active.
        email:
          type: string
          description: The address of the account. Present when active.
        role: { $ref: '#/components/schemas/Role' }
        invitedEmail: { type: string }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        invitationExpiresAt:
          type: string
          format: date-time
          description: Present when pending.
    MembershipList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Membership' }
    Contact:
      type: object
      required: [id, homeId, name, hazards]
      properties:
        id: { type: string, format: uuid }
        homeId: { type: string, format: uuid }
        name: { type: string }
        phone: { type: string }
        email: { type: string }
        hazards: { type: array, items: { $ref: '#/components/schemas/Hazard' } }
    ContactList:
      type: object
      required: [items, maxCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Contact' } }
        maxCount: { type: integer }
    ContactRequest:
      type: object
      description: At least one of `phone` and `email` is required.
      required: [name, hazards]
      properties:
        name:
          type: string
          description: 1 to 40 characters.
        phone:
          type: string
          description: E.164.
        email: { type: string }
        hazards:
          { type: array, minItems: 1, maxItems: 4, items: { $ref: '#/components/schemas/Hazard' } }

    # Devices

    Hazard:
      type: string
      enum: [smoke, co, leak, freeze]
    Measure:
      type: string
      enum: [coPpm, tvocPpb, co2eqPpm, tempC, humidityPct]
    DeviceModel:
      type: string
      enum: [smokeCo, smokeCoIaq, coIaq, leakFreeze, camera]
    DeviceState:
      type: string
      enum: [pairing, online, offline, alarming, silenced, testing, endOfLife, retired]
    SignalStrength:
      type: string
      enum: [strong, fair, weak]
    Capabilities:
      type: object
      required: [hazards, measures, monitorsAir, mainsPowered, testable]
      properties:
        hazards: { type: array, items: { $ref: '#/components/schemas/Hazard' } }
        measures: { type: array, items: { $ref: '#/components/schemas/Measure' } }
        monitorsAir: { type: boolean }
        mainsPowered: { type: boolean }
        testable: { type: boolean }
    StatusLevel:
      type: string
      description: '`inactive` is a pairing or retired device, or a home without devices.'
      enum: [good, warning, alarm, inactive]
    ProblemKind:
      type: string
      description: In order of urgency. `awaitingClear` is a hazard marked resolved that the device has not cleared.
      enum:
        [
          smoke,
          co,
          leak,
          freeze,
          awaitingClear,
          coElevated,
          fault,
          testFailed,
          testNotConfirmed,
          endOfLife,
          offline,
          powerLost,
          lowBattery,
          iaqPoor,
          replaceSoon,
          noWorkingAlarm,
        ]
    Problem:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/ProblemKind' }
        deviceId:
          type: string
          format: uuid
          description: Absent only for `noWorkingAlarm`.
        eventId:
          type: string
          format: uuid
          description: Absent if the problem has no Event, such as one high CO reading.
        hazard:
          allOf: [{ $ref: '#/components/schemas/Hazard' }]
          description: Present for the four hazards and for `awaitingClear`.
        since: { type: string, format: date-time }
    HomeStatus:
      type: object
      required: [homeId, level, problems, workingDeviceCount]
      properties:
        homeId: { type: string, format: uuid }
        level: { $ref: '#/components/schemas/StatusLevel' }
        problems:
          type: array
          items: { $ref: '#/components/schemas/Problem' }
          description: Most urgent first.
        workingDeviceCount: { type: integer }
        worstAirDeviceId:
          type: string
          format: uuid
          description: The air monitor with the worst current air. Absent if the home has none.
        lastCheckupAt: { type: string, format: date-time }
    TestResult:
      type: string
      enum: [pending, passed, failed, notConfirmed, interrupted]
    LastTest:
      type: object
      required: [result, at]
      properties:
        result:
          allOf: [{ $ref: '#/components/schemas/TestResult' }]
          description: One of `passed`, `failed` and `notConfirmed`.
        at: { type: string, format: date-time }
    Device:
      type: object
      required:
        [
          id,
          homeId,
          serial,
          model,
          name,
          room,
          state,
          level,
          problems,
          capabilities,
          connectionLost,
          canSilence,
          faults,
          installedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        homeId: { type: string, format: uuid }
        serial: { type: string }
        model: { $ref: '#/components/schemas/DeviceModel' }
        name: { type: string }
        room: { type: string }
        firmware: { type: string }
        state: { $ref: '#/components/schemas/DeviceState' }
        level: { $ref: '#/components/schemas/StatusLevel' }
        problems:
          type: array
          items: { $ref: '#/components/schemas/Problem' }
          description: Most urgent first.
        capabilities: { $ref: '#/components/schemas/Capabilities' }
        connectionLost:
          type: boolean
          description: The device stopped reporting, whatever its state.
        canSilence:
          type: boolean
          description: Whether the leading sounding hazard can be silenced.
        faults: { type: array, items: { type: string } }
        batteryPct: { type: integer }
        onMainsPower: { type: boolean }
        rssi: { type: integer }
        signal: { $ref: '#/components/schemas/SignalStrength' }
        installedAt: { type: string, format: date }
        replaceBy:
          type: string
          format: date
          description: Absent for the camera.
        lastSeenAt: { type: string, format: date-time }
        lastTest: { $ref: '#/components/schemas/LastTest' }
        latestReading: { $ref: '#/components/schemas/Reading' }
    DeviceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Device' }
    DeviceIdentity:
      type: object
      required: [serial, model]
      properties:
        serial:
          type: string
          description: 12 letters and digits. Case, spaces and hyphens are ignored.
        model: { $ref: '#/components/schemas/DeviceModel' }
    DeviceRequest:
      type: object
      required: [serial, model, name, room]
      properties:
        serial:
          type: string
          description: 12 letters and digits. Case, spaces and hyphens are ignored.
        model: { $ref: '#/components/schemas/DeviceModel' }
        name:
          type: string
          description: 1 to 40 characters.
        room:
          type: string
          description: 1 to 40 characters.
    DeviceRegistration:
      type: object
      required: [device, pairingToken]
      properties:
        device: { $ref: '#/components/schemas/Device' }
        pairingToken: { type: string }
    DeviceUpdate:
      type: object
      properties:
        name: { type: string }
        room: { type: string }

    # Events

    EventType:
      type: string
      enum:
        [
          smoke,
          co,
          leak,
          freeze,
          coElevated,
          iaqPoor,
          test,
          replace,
          offline,
          lowBattery,
          fault,
          powerLost,
          camMotion,
        ]
    Severity:
      type: string
      enum: [info, warning, alarm]
    AlarmPhase:
      type: string
      description: |
        `silencing` waits for the device to confirm. `resolved` was ended by a member and is not yet cleared by
        the device. `cleared` was cleared by the device. `deviceRemoved` was ended by removing the device.
      enum: [sounding, silencing, silenced, resolved, cleared, deviceRemoved]
    SilenceRefusal:
      type: string
      enum: [notAlarming, alreadySilenced, coTooHigh, coLevelUnknown]
    Event:
      type: object
      required:
        [
          id,
          deviceId,
          homeId,
          deviceName,
          deviceModel,
          room,
          type,
          severity,
          startedAt,
          canSilence,
          connectionLost,
          revision,
        ]
      properties:
        id: { type: string, format: uuid }
        deviceId: { type: string, format: uuid }
        homeId: { type: string, format: uuid }
        deviceName: { type: string }
        deviceModel: { $ref: '#/components/schemas/DeviceModel' }
        room: { type: string }
        type: { $ref: '#/components/schemas/EventType' }
        severity: { $ref: '#/components/schemas/Severity' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        revision:
          type: integer
          description: Increases with every stored change, so a client can discard an older copy.
        notificationSequence:
          type: integer
          description: Increases each time members are notified, so a re-alarm has a higher value.
        phase:
          allOf: [{ $ref: '#/components/schemas/AlarmPhase' }]
          description: Present for the four hazards.
        canSilence: { type: boolean }
        silenceRefusal:
          allOf: [{ $ref: '#/components/schemas/SilenceRefusal' }]
          description: Present for a hazard when `canSilence` is false.
        connectionLost:
          type: boolean
          description: The hazard is open and its device stopped reporting.
        coPpm:
          type: integer
          description: The newest known level of a `co` or `coElevated` Event.
        peakValue:
          type: integer
          description: The highest CO (ppm) or, for `iaqPoor`, TVOC (ppb).
        silencedAt:
          type: string
          format: date-time
          description: The latest confirmed silence.
        silencedUntil:
          type: string
          format: date-time
          description: Present while `phase` is `silenced`.
        silencedBy:
          type: string
          format: uuid
          description: Absent for a silence at the device.
        silencedLocally: { type: boolean }
        resolvedBy: { type: string, format: uuid }
        testedBy: { type: string, format: uuid }
        testResult: { $ref: '#/components/schemas/TestResult' }
        notifiedContactCount:
          type: integer
          description: Contacts whose message was sent. Present in `listEvents` only.
        clipDurationSeconds:
          type: integer
          description: Present if `getClip` has a `clipUrl` for the Event.
    EventList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Event' }
        nextCursor: { type: string }
    TimelineEntryKind:
      type: string
      enum:
        [
          detected,
          notified,
          opened,
          silenced,
          silenceRefused,
          silenceNotConfirmed,
          silenceEnded,
          resolved,
          reopened,
          ended,
        ]
    NotificationReason:
      type: string
      description: For a contact, `detected` means that no member was known to be at home.
      enum: [detected, escalation, realarm, ended]
    TimelineEntry:
      type: object
      description: A `notified` entry is one delivery to one member or contact.
      required: [kind, at]
      properties:
        kind: { $ref: '#/components/schemas/TimelineEntryKind' }
        at: { type: string, format: date-time }
        userId:
          type: string
          format: uuid
          description: The acting or notified member. Absent for a contact, the device or a deleted account.
        name:
          type: string
          description: The name of the member or contact.
        isContact: { type: boolean }
        atHome:
          type: boolean
          description: For `opened`, whether the member was known to be at home.
        silencedLocally: { type: boolean }
        channel: { $ref: '#/components/schemas/DeliveryChannel' }
        status: { $ref: '#/components/schemas/DeliveryStatus' }
        reason: { $ref: '#/components/schemas/NotificationReason' }
    Timeline:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TimelineEntry' }
    Clip:
      type: object
      required: [clipUrl, expiresAt]
      properties:
        clipUrl: { type: string }
        expiresAt: { type: string, format: date-time }

    # Commands

    CommandType:
      type: string
      enum: [silence, test]
    Acknowledgement:
      type: object
      description: The result of a command, and the answer to every socket request.
      required: [ok]
      properties:
        ok: { type: boolean }
        reason: { $ref: '#/components/schemas/ErrorCode' }
    Command:
      type: object
      required: [id, type, eventId, expiresAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/CommandType' }
        eventId: { type: string, format: uuid }
        expiresAt: { type: string, format: date-time }
        result:
          allOf: [{ $ref: '#/components/schemas/Acknowledgement' }]
          description: Absent until the device answers or the command expires.
    TestRefusal:
      type: string
      enum: [pairingIncomplete, alarmActive, testInProgress, deviceOffline, away, presenceUnknown]
    TestEligibility:
      type: object
      required: [deviceId, canTest]
      properties:
        deviceId: { type: string, format: uuid }
        canTest: { type: boolean }
        refusal: { $ref: '#/components/schemas/TestRefusal' }
    TestEligibilityList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/TestEligibility' }

    # Socket

    JoinHomeRequest:
      type: object
      description: The payload of `home:join`.
      required: [homeId]
      properties:
        homeId: { type: string, format: uuid }
    SilenceRequest:
      type: object
      description: The payload of `silence`.
      required: [eventId]
      properties:
        eventId: { type: string, format: uuid }
    TestRequest:
      type: object
      description: The payload of `test`.
      required: [deviceId]
      properties:
        deviceId: { type: string, format: uuid }
    HomeChange:
      type: object
      description: |
        The payload of `home:changed`: the details, members, contacts or device list of the home changed, or the
        user lost access to it. The client refetches.
      required: [homeId]
      properties:
        homeId: { type: string, format: uuid }

    # Air quality

    AirBand:
      type: string
      enum: [good, moderate, poor]
    CoBand:
      type: string
      description: '`none` is exactly 0 ppm.'
      enum: [none, low, elevated, high]
    Reading:
      type: object
      required: [deviceId, at, staleAt]
      properties:
        deviceId: { type: string, format: uuid }
        at: { type: string, format: date-time }
        staleAt:
          type: string
          format: date-time
          description: After this time the values are shown as old.
        tempC: { type: number, format: double }
        humidityPct: { type: number, format: double }
        tvocPpb: { type: integer }
        co2eqPpm: { type: integer }
        coPpm: { type: integer }
        tvocBand: { $ref: '#/components/schemas/AirBand' }
        co2eqBand: { $ref: '#/components/schemas/AirBand' }
        coBand: { $ref: '#/components/schemas/CoBand' }
        airBand:
          allOf: [{ $ref: '#/components/schemas/AirBand' }]
          description: The worst band of TVOC, CO2-equivalent and CO. Any CO above 0 is at best moderate.
        worstMeasure:
          allOf: [{ $ref: '#/components/schemas/Measure' }]
          description: The measure that decides `airBand`. Absent if the air is good.
    Range:
      type: object
      required: [min, max]
      properties:
        min: { type: number, format: double }
        max: { type: number, format: double }
    BandLimits:
      type: object
      description: The two limits that divide a scale into three bands.
      required: [lower, upper]
      properties:
        lower: { type: integer }
        upper: { type: integer }
    AirScales:
      type: object
      required:
        [tvocPpb, co2eqPpm, coPpm, moldRisk, dampHumidityPct, comfortTempC, comfortHumidityPct]
      properties:
        tvocPpb:
          allOf: [{ $ref: '#/components/schemas/BandLimits' }]
          description: Moderate above `lower`, poor above `upper`.
        co2eqPpm:
          allOf: [{ $ref: '#/components/schemas/BandLimits' }]
          description: Moderate above `lower`, poor above `upper`.
        coPpm:
          allOf: [{ $ref: '#/components/schemas/BandLimits' }]
          description: Elevated from `lower`, high from `upper`.
        moldRisk:
          allOf: [{ $ref: '#/components/schemas/BandLimits' }]
          description: Medium above `lower`, high above `upper`.
        dampHumidityPct: { type: integer }
        comfortTempC: { $ref: '#/components/schemas/Range' }
        comfortHumidityPct: { $ref: '#/components/schemas/Range' }
    CoPeak:
      type: object
      required: [coPpm, band, at]
      properties:
        coPpm: { type: integer }
        band: { $ref: '#/components/schemas/CoBand' }
        at: { type: string, format: date-time }
    AirSummary:
      type: object
      properties:
        tempC: { $ref: '#/components/schemas/Range' }
        humidityPct: { $ref: '#/components/schemas/Range' }
        coPeak: { $ref: '#/components/schemas/CoPeak' }
    ChartPoint:
      type: object
      required: [at, value]
      properties:
        at:
          type: string
          format: date-time
          description: The start of the bucket.
        value:
          type: number
          format: double
          description: The maximum in the bucket for a gas, so a short peak shows. The mean otherwise.
        band: { $ref: '#/components/schemas/AirBand' }
        coBand: { $ref: '#/components/schemas/CoBand' }
    ChartSeries:
      type: object
      required: [measure, points]
      properties:
        measure: { $ref: '#/components/schemas/Measure' }
        points:
          type: array
          items: { $ref: '#/components/schemas/ChartPoint' }
          description: Oldest first. A bucket without data has no point.
    Chart:
      type: object
      required: [from, to, bucketSeconds, series]
      properties:
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
        bucketSeconds: { type: integer }
        series:
          type: array
          items: { $ref: '#/components/schemas/ChartSeries' }
          description: One per measure of the model.
    MoldBand:
      type: string
      enum: [low, medium, high]
    DayPeriod:
      type: string
      enum: [night, morning, afternoon, evening]
    Trend:
      type: string
      enum: [falling, steady, rising]
    HourDampness:
      type: string
      enum: [damp, dry, missing]
    MoldRisk:
      type: object
      required: [score, band, dampHourCount, hours]
      properties:
        score: { type: integer }
        band: { $ref: '#/components/schemas/MoldBand' }
        dampHourCount: { type: integer }
        hours:
          type: array
          items: { $ref: '#/components/schemas/HourDampness' }
          description: The 72 hours, oldest first.
        dampestPeriod:
          allOf: [{ $ref: '#/components/schemas/DayPeriod' }]
          description: Present if one period of the local day has most of the damp hours.
        trend:
          allOf: [{ $ref: '#/components/schemas/Trend' }]
          description: Against the score 24 h earlier, if there was one.
    DiscomfortCause:
      type: string
      enum: [tooCold, tooWarm, tooDry, tooHumid]
    ThermalComfort:
      type: object
      required: [comfortable, causes, tempC, humidityPct]
      properties:
        comfortable: { type: boolean }
        causes:
          type: array
          items: { $ref: '#/components/schemas/DiscomfortCause' }
          description: Temperature first.
        tempC: { type: number, format: double }
        humidityPct: { type: number, format: double }
    AirAnalysis:
      type: object
      required: [measuredHourCount, requiredHourCount]
      properties:
        measuredHourCount:
          type: integer
          description: Hours with temperature and humidity among the last 72.
        requiredHourCount:
          type: integer
          description: With fewer measured hours, `moldRisk` is absent.
        moldRisk: { $ref: '#/components/schemas/MoldRisk' }
        thermalComfort:
          allOf: [{ $ref: '#/components/schemas/ThermalComfort' }]
          description: Absent without a current temperature and humidity.
    Statistics:
      type: object
      required: [avg, min, max]
      properties:
        avg: { type: number, format: double }
        min: { type: number, format: double }
        max: { type: number, format: double }
        change:
          type: number
          format: double
          description: The difference from the average of the week before, if it has one.
    ReportMetrics:
      type: object
      description: A metric without data is absent.
      properties:
        tempC: { $ref: '#/components/schemas/Statistics' }
        humidityPct: { $ref: '#/components/schemas/Statistics' }
        tvocPpb: { $ref: '#/components/schemas/Statistics' }
        moldRisk: { $ref: '#/components/schemas/Statistics' }
        thermalComfort:
          allOf: [{ $ref: '#/components/schemas/Statistics' }]
          description: The percentage of comfortable hours per day.
    ReportDay:
      type: object
      required: [date]
      properties:
        date: { type: string, format: date }
        comfortPct:
          type: integer
          description: Absent for a day without data.
        band: { $ref: '#/components/schemas/AirBand' }
    ObservationKind:
      type: string
      enum: [recurringTvocPeak, damp, tooCold, tooWarm, tooDry, tooHumid]
    Observation:
      type: object
      required: [kind, room]
      properties:
        kind: { $ref: '#/components/schemas/ObservationKind' }
        room: { type: string }
        hourOfDay:
          type: integer
          description: The local hour of a `recurringTvocPeak`.
        dayCount:
          type: integer
          description: Days with a `recurringTvocPeak`.
        hourCount:
          type: integer
          description: Hours with the condition, for every other kind.
    WeeklyReport:
      type: object
      required: [homeId, weekStart, band, metrics, days, observations, generatedAt]
      properties:
        homeId: { type: string, format: uuid }
        weekStart:
          type: string
          format: date
          description: A Monday in the time zone of the home.
        band: { $ref: '#/components/schemas/AirBand' }
        metrics: { $ref: '#/components/schemas/ReportMetrics' }
        days:
          type: array
          items: { $ref: '#/components/schemas/ReportDay' }
          description: Monday to Sunday.
        observations: { type: array, items: { $ref: '#/components/schemas/Observation' } }
        generatedAt: { type: string, format: date-time }
    WeeklyReportList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/WeeklyReport' }
        nextCursor: { type: string }

    # Device cloud

    DeviceMessageType:
      type: string
      enum: [reading, alarm, clear, heartbeat]
    DeviceMessage:
      type: object
      description: |
        `ts` and `payload` declare no type, so that validation never rejects an alarm for a bad value beside
        it. The server reads them leniently: a value of the wrong type counts as missing.
      required: [serial, type]
      properties:
        serial: { type: string }
        ts:
          nullable: true
          description: RFC 3339.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
        type: { $ref: '#/components/schemas/DeviceMessageType' }
        payload:
          nullable: true
          description: By `type`, a HeartbeatPayload, ReadingPayload, AlarmPayload or ClearPayload.
          x-go-type: json.RawMessage
          x-go-type-skip-optional-pointer: true
    CommandResult:
      type: object
      required: [commandId, ok]
      properties:
        commandId: { type: string }
        ok: { type: boolean }
        reason: { type: string, nullable: true }
    HeartbeatPayload:
      type: object
      properties:
        firmware: { type: string, nullable: true }
        rssi: { type: number, nullable: true }
        batteryPct: { type: number, nullable: true }
        onMainsPower: { type: boolean, nullable: true }
        faults: { type: array, nullable: true, items: { type: string } }
        activeHazards: { type: array, nullable: true, items: { type: string } }
        pairingToken: { type: string, nullable: true }
        commandResult: { $ref: '#/components/schemas/CommandResult' }
    ReadingPayload:
      type: object
      properties:
        tempC: { type: number, nullable: true }
        humidityPct: { type: number, nullable: true }
        tvocPpb: { type: number, nullable: true }
        co2eqPpm: { type: number, nullable: true }
        coPpm: { type: number, nullable: true }
    AlarmPayload:
      type: object
      required: [hazard]
      properties:
        hazard: { $ref: '#/components/schemas/Hazard' }
        coPpm: { type: number, nullable: true }
        silencedLocally: { type: boolean, nullable: true }
    ClearPayload:
      type: object
      properties:
        hazard: { type: string, nullable: true }
    DeviceCommand:
      type: object
      required: [id, type, expiresAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/CommandType' }
        hazard: { $ref: '#/components/schemas/Hazard' }
        durationSeconds: { type: integer }
        expiresAt: { type: string, format: date-time }
    DeviceCommandList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/DeviceCommand' }
