package postgrestest

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"slices"

	"larum.app/server/internal/postgres"
	"larum.app/server/migrations"
)

// templatePrefix is also the key of the lock under which templates are created and dropped.
const templatePrefix = "larum_template_"

// prepareTemplate names the template after the content of the migrations, so that test processes share
// it only if their migrations are equal. It drops each other template that no process is using.
func (s *session) prepareTemplate(ctx context.Context) (err error) {
	digest, err := hashTemplateInputs(s.connection.Config().User)
	if err != nil {
		return err
	}
	s.templateName = fmt.Sprintf("%s%x", templatePrefix, digest[:8])
	if err := s.callLockFunction(ctx, "pg_advisory_lock", templatePrefix); err != nil {
		return err
	}
	defer func() { err = cmp.Or(err, s.callLockFunction(ctx, "pg_advisory_unlock", templatePrefix)) }()

	names, err := s.listOwnedDatabases(ctx, "^"+templatePrefix+"[0-9a-f]{16}$")
	if err != nil {
		return err
	}
	for _, name := range names {
		if err := s.dropTemplateIfUnused(ctx, name); err != nil {
			return err
		}
	}
	if !slices.Contains(names, s.templateName) {
		if err := s.createTemplate(ctx); err != nil {
			return err
		}
	}
	return s.callLockFunction(ctx, "pg_advisory_lock_shared", s.templateName)
}

func (s *session) dropTemplateIfUnused(ctx context.Context, name string) error {
	if name == s.templateName {
		return nil
	}
	if isUnused, err := s.tryLock(ctx, name); err != nil || !isUnused {
		return err
	}
	return cmp.Or(dropDatabase(ctx, name), s.callLockFunction(ctx, "pg_advisory_unlock", name))
}

// createTemplate gives the template its name last, so a partial template is never used.
func (s *session) createTemplate(ctx context.Context) error {
	temporaryName := s.generateDatabaseName()
	databaseURL, err := buildDatabaseURL(temporaryName)
	if err != nil {
		return err
	}
	if err := executeStatement(ctx, "CREATE DATABASE "+temporaryName); err != nil {
		return err
	}
	if err := postgres.Migrate(ctx, databaseURL); err != nil {
		return err
	}
	return executeStatement(ctx, "ALTER DATABASE "+temporaryName+" RENAME TO "+s.templateName)
}

// hashTemplateInputs includes roleName, because only the owner of a database can clone it.
func hashTemplateInputs(roleName string) ([]byte, error) {
	entries, err := migrations.Files.ReadDir(".")
	if err != nil {
		return nil, err
	}
	hash := sha256.New()
	hash.Write([]byte(roleName))
	for _, entry := range entries {
		content, err := migrations.Files.ReadFile(entry.Name())
		if err != nil {
			return nil, err
		}
		hash.Write(content)
	}
	return hash.Sum(nil), nil
}
