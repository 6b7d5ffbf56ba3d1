# The *.sql files of internal/<name> generate the package internal/<name>/<name>db.
version: '2'
sql:
  - &package
    engine: postgresql
    schema: migrations
    queries: internal/account
    gen:
      go: &options
        out: internal/account/accountdb
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        omit_unused_structs: true
        omit_sqlc_version: true
        initialisms: [id, url, sms]
  - <<: *package
    queries: internal/access
    gen: { go: { <<: *options, out: internal/access/accessdb } }
  - <<: *package
    queries: internal/subscription
    gen: { go: { <<: *options, out: internal/subscription/subscriptiondb } }
  - <<: *package
    queries: internal/airquality
    gen: { go: { <<: *options, out: internal/airquality/airqualitydb } }
  - <<: *package
    queries: internal/report
    gen: { go: { <<: *options, out: internal/report/reportdb } }
  - <<: *package
    queries: internal/export
    gen: { go: { <<: *options, out: internal/export/exportdb } }
  - <<: *package
    queries: internal/clip
    gen: { go: { <<: *options, out: internal/clip/clipdb } }
  - <<: *package
    queries: internal/home
    gen: { go: { <<: *options, out: internal/home/homedb } }
  - <<: *package
    queries: internal/device
    gen: { go: { <<: *options, out: internal/device/devicedb } }
  - <<: *package
    queries: internal/alarm
    gen: { go: { <<: *options, out: internal/alarm/alarmdb } }
  - <<: *package
    queries: internal/notification
    gen: { go: { <<: *options, out: internal/notification/notificationdb } }
overrides:
  go:
    overrides:
      - { db_type: uuid, go_type: github.com/google/uuid.UUID }
      - {
          db_type: uuid,
          nullable: true,
          go_type: { import: github.com/google/uuid, type: UUID, pointer: true },
        }
      - { db_type: timestamptz, go_type: time.Time }
      - {
          db_type: timestamptz,
          nullable: true,
          go_type: { import: time, type: Time, pointer: true },
        }
      - { db_type: date, go_type: time.Time }
      - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
      - { db_type: pg_catalog.int4, go_type: { type: int } }
      - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
      - { column: memberships.role, go_type: larum.app/server/api.Role }
      - { column: weekly_reports.band, go_type: larum.app/server/api.AirBand }
      - { column: weekly_reports.metrics, go_type: larum.app/server/api.ReportMetrics }
      - {
          column: weekly_reports.days,
          go_type: { import: larum.app/server/api, type: ReportDay, slice: true },
        }
      - {
          column: weekly_reports.observations,
          go_type: { import: larum.app/server/api, type: Observation, slice: true },
        }
      - {
          column: contacts.hazards,
          go_type: { import: larum.app/server/api, type: Hazard, slice: true },
        }
      - { column: devices.model, go_type: larum.app/server/api.DeviceModel }
      - { column: events.type, go_type: larum.app/server/api.EventType }
      - {
          column: events.test_result,
          go_type: { import: larum.app/server/api, type: TestResult, pointer: true },
        }
      - { column: commands.type, go_type: larum.app/server/api.CommandType }
      - { column: deliveries.channel, go_type: larum.app/server/api.DeliveryChannel }
      - { column: deliveries.status, go_type: larum.app/server/api.DeliveryStatus }
      - { column: push_tokens.platform, go_type: larum.app/server/api.Platform }
      - { column: timeline_entries.kind, go_type: larum.app/server/api.TimelineEntryKind }
      - {
          column: devices.last_test_result,
          go_type: { import: larum.app/server/api, type: TestResult, pointer: true },
        }
      - {
          column: commands.reason,
          go_type: { import: larum.app/server/api, type: ErrorCode, pointer: true },
        }
      - { column: deliveries.urgency, go_type: larum.app/server/api.Urgency }
      - {
          column: deliveries.reason,
          go_type: { import: larum.app/server/api, type: NotificationReason, pointer: true },
        }
      - {
          column: deliveries.push_data,
          go_type: { import: larum.app/server/api, type: PushData, pointer: true },
        }
      - {
          column: devices.*_streak,
          go_type: { import: larum.app/server/internal/episode, type: Streak, pointer: true },
        }
