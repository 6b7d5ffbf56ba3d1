-- name: GetHomeName :one
SELECT name FROM homes WHERE id = @id;
