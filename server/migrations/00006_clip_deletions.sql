-- +goose Up
-- The stored files whose Event is gone. A trigger fills it, so every cascade is covered, and a file is
-- still deleted if the storage was unreachable at the time.
CREATE TABLE clip_deletions (
    clip_key text PRIMARY KEY
);

-- +goose StatementBegin
CREATE FUNCTION queue_clip_deletion() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO clip_deletions VALUES (OLD.clip_key) ON CONFLICT DO NOTHING;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER queue_clip_deletion AFTER DELETE ON events
    FOR EACH ROW WHEN (OLD.clip_key IS NOT NULL) EXECUTE FUNCTION queue_clip_deletion();

-- +goose Down
DROP FUNCTION queue_clip_deletion CASCADE;
DROP TABLE clip_deletions;
