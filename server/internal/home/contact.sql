-- name: ListContacts :many
SELECT * FROM contacts WHERE home_id = @home_id ORDER BY sequence_number;

-- name: CreateContact :one
INSERT INTO contacts (home_id, name, phone, email, hazards) VALUES (@home_id, @name, @phone, @email, @hazards)
RETURNING *;

-- name: UpdateContact :one
UPDATE contacts SET name = @name, phone = @phone, email = @email, hazards = @hazards
WHERE id = @id AND home_id = @home_id
RETURNING *;

-- name: DeleteContact :execrows
DELETE FROM contacts WHERE id = @id AND home_id = @home_id;
