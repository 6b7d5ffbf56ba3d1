-- name: GetRole :one
SELECT role FROM memberships WHERE home_id = @home_id AND user_id = @user_id::uuid;

-- name: GetUnexpiredPresence :one
SELECT at_home, updated_at FROM presences WHERE home_id = @home_id AND user_id = @user_id AND expires_at > @now;
