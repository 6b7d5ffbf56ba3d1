-- name: GetClip :one
SELECT home_id, clip_key::text FROM events WHERE id = @event_id AND clip_key IS NOT NULL;

-- name: ListDeletionsAfter :many
SELECT clip_key FROM clip_deletions WHERE clip_key > @after_key ORDER BY clip_key LIMIT 100;

-- name: CompleteDeletion :exec
DELETE FROM clip_deletions WHERE clip_key = @clip_key;
