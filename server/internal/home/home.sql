-- name: LockUser :exec
SELECT FROM users WHERE id = @id FOR NO KEY UPDATE;

-- name: LockHome :exec
-- This lock mode does not block the foreign-key checks of the alarm path.
SELECT FROM homes WHERE id = @id AND owner_id = @owner_id FOR NO KEY UPDATE;

-- name: CountHomes :one
SELECT count(*) FROM memberships WHERE user_id = @user_id::uuid;

-- name: CreateHome :one
INSERT INTO homes (owner_id, name, lat, lon, radius_m, timezone, address, created_at)
VALUES (@owner_id, @name, @lat, @lon, @radius_m, @timezone, @address, @now)
RETURNING *;

-- name: CreateOwnerMembership :exec
INSERT INTO memberships (home_id, user_id, role, invited_email)
SELECT homes.id, users.id, 'owner', users.email FROM homes JOIN users ON users.id = homes.owner_id
WHERE homes.id = @home_id;

-- name: ListHomes :many
SELECT homes.* FROM homes
JOIN memberships ON memberships.home_id = homes.id
WHERE memberships.user_id = @user_id::uuid
ORDER BY homes.created_at, memberships.sequence_number;

-- name: GetHome :one
SELECT homes.* FROM homes
JOIN memberships ON memberships.home_id = homes.id
WHERE homes.id = @id AND memberships.user_id = @user_id::uuid;

-- name: UpdateHome :one
UPDATE homes
SET name = @name, lat = @lat, lon = @lon, timezone = @timezone, address = @address,
    escalation_enabled = @escalation_enabled
WHERE id = @id
RETURNING *;

-- name: LockDevices :exec
-- A batch of readings locks devices by serial. The cascade alone could deadlock with it.
SELECT FROM devices WHERE home_id = @home_id ORDER BY serial FOR UPDATE;

-- name: DeleteHome :exec
DELETE FROM homes WHERE id = @id;

-- name: SetPresence :exec
-- Stores nothing if the session or the membership is deleted concurrently.
INSERT INTO presences (home_id, user_id, session_id, at_home, updated_at, expires_at)
SELECT memberships.home_id, sessions.user_id, sessions.id, @at_home, @now, @expires_at
FROM sessions JOIN memberships USING (user_id)
WHERE sessions.id = @session_id AND memberships.home_id = @home_id FOR KEY SHARE
ON CONFLICT (home_id, user_id) DO UPDATE
SET session_id = excluded.session_id, at_home = excluded.at_home,
    updated_at = excluded.updated_at, expires_at = excluded.expires_at;

-- name: DeletePresence :exec
DELETE FROM presences WHERE home_id = @home_id AND user_id = @user_id;

-- name: DeletePresences :exec
DELETE FROM presences WHERE home_id = @home_id;
