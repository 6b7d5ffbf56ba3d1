-- name: ListMemberships :many
SELECT sqlc.embed(memberships), users.display_name, users.email
FROM memberships
LEFT JOIN users ON users.id = memberships.user_id
WHERE home_id = @home_id
ORDER BY user_id IS NULL, sequence_number;

-- name: GetMembership :one
SELECT * FROM memberships WHERE id = @id AND home_id = @home_id FOR UPDATE;

-- name: DeleteMembership :exec
DELETE FROM memberships WHERE id = @id;

-- name: CreateInvitation :one
INSERT INTO memberships (home_id, role, invited_email, invitation_code_hash, invitation_expires_at)
VALUES (@home_id, 'member', @email, @code_hash, @expires_at::timestamptz)
RETURNING *;

-- name: RenewInvitation :one
UPDATE memberships SET invitation_code_hash = @code_hash, invitation_expires_at = @expires_at::timestamptz
WHERE id = @id AND home_id = @home_id AND user_id IS NULL
RETURNING *;

-- name: GetInviter :one
SELECT homes.name AS home_name, users.display_name AS owner_name
FROM homes JOIN users ON users.id = homes.owner_id
WHERE homes.id = @home_id;

-- name: AcceptInvitation :one
UPDATE memberships SET user_id = @user_id::uuid, invitation_code_hash = NULL, invitation_expires_at = NULL
WHERE invitation_code_hash = @code_hash AND invitation_expires_at > @now::timestamptz
RETURNING home_id;
