-- name: GetSubscription :one
SELECT expires_at, discount_code FROM subscriptions WHERE user_id = @user_id;

-- name: StoreReceipt :exec
-- Another receipt replaces the stored one only if it lasts longer. The discount code never changes.
INSERT INTO subscriptions (user_id, receipt, expires_at, discount_code)
VALUES (@user_id, @receipt, @expires_at, @discount_code)
ON CONFLICT (user_id) DO UPDATE SET receipt = excluded.receipt, expires_at = excluded.expires_at
WHERE subscriptions.receipt = excluded.receipt OR subscriptions.expires_at < excluded.expires_at;

-- name: EndSubscription :execrows
UPDATE subscriptions SET expires_at = least(expires_at, @now::timestamptz)
WHERE user_id = @user_id AND receipt = @receipt;

-- name: ListReceiptsExpiringBetween :many
SELECT user_id, receipt FROM subscriptions WHERE expires_at >= @from_time AND expires_at <= @to_time;

-- name: ListSubscribedMembers :many
SELECT subscriptions.user_id FROM subscriptions
JOIN memberships ON memberships.user_id = subscriptions.user_id
WHERE memberships.home_id = @home_id AND subscriptions.expires_at > @now;
