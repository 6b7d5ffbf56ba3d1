-- name: CreateUser :one
INSERT INTO users (email, display_name, password_hash, created_at)
VALUES (@email, @display_name, @password_hash, @now)
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email;

-- name: SetDisplayName :one
UPDATE users SET display_name = @display_name WHERE id = @id RETURNING *;

-- name: SetPasswordHash :one
UPDATE users SET password_hash = @password_hash WHERE id = @id RETURNING *;

-- name: ListOwnedHomeIDs :many
SELECT id FROM homes WHERE owner_id = @owner_id;

-- name: LockUser :exec
-- This lock mode does not block the foreign-key checks of the alarm path.
SELECT FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: LockHomes :many
SELECT homes.id FROM homes JOIN memberships ON memberships.home_id = homes.id WHERE user_id = @user_id::uuid
ORDER BY homes.id FOR NO KEY UPDATE OF homes;

-- name: LockDevices :exec
SELECT FROM devices WHERE home_id = ANY (@home_ids::uuid[]) ORDER BY serial FOR UPDATE;

-- name: DeleteOwnedHomes :exec
-- Must precede DeleteUser. One cascade cannot both delete an Event and clear its references to the user.
DELETE FROM homes WHERE owner_id = @owner_id;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;

-- name: DeleteInvitationsTo :exec
DELETE FROM memberships WHERE invited_email = @email AND user_id IS NULL;

-- name: CreateSession :one
-- Matching the hash under a lock keeps a sign-in from outliving a concurrent password change.
INSERT INTO sessions (user_id, created_at)
SELECT users.id, @now FROM users WHERE users.id = @user_id AND password_hash = @password_hash FOR SHARE
RETURNING id;

-- name: GetSessionUserID :one
SELECT user_id FROM sessions WHERE id = @id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteOtherSessions :many
DELETE FROM sessions WHERE user_id = @user_id AND id <> @kept_session_id RETURNING id;

-- name: ReplacePasswordReset :execrows
INSERT INTO password_resets (user_id, code_hash, expires_at)
VALUES (@user_id, @code_hash, @expires_at)
ON CONFLICT (user_id) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at
WHERE password_resets.expires_at <= @max_replaced_expires_at;

-- name: ConsumePasswordReset :one
DELETE FROM password_resets WHERE code_hash = @code_hash AND expires_at > @now RETURNING user_id;

-- name: DeletePasswordReset :exec
DELETE FROM password_resets WHERE user_id = @user_id;
