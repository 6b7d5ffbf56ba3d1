package home

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larum.app/server/api"
	"larum.app/server/internal/access"
	"larum.app/server/internal/apperror"
	"larum.app/server/internal/home/homedb"
	"larum.app/server/internal/input"
	"larum.app/server/internal/postgres"
)

const maxContactCount = 5

// ListContacts returns the emergency contacts of a home, oldest first.
func (s *Service) ListContacts(ctx context.Context, userID, homeID uuid.UUID) (api.ContactList, error) {
	if err := access.RequireMember(ctx, s.pool, userID, homeID); err != nil {
		return api.ContactList{}, err
	}
	contacts, err := listContacts(ctx, s.pool, homeID)
	return api.ContactList{Items: contacts, MaxCount: maxContactCount}, err
}

// CreateContact adds an emergency contact.
func (s *Service) CreateContact(
	ctx context.Context, userID, homeID uuid.UUID, request api.ContactRequest,
) (api.Contact, error) {
	var row homedb.Contact
	err := s.modifyAsOwner(ctx, userID, homeID, func(tx pgx.Tx) error {
		contact, err := s.normalizeContact(request)
		if err != nil {
			return err
		}
		contacts, err := listContacts(ctx, tx, homeID)
		if err != nil {
			return err
		}
		if len(contacts) >= maxContactCount {
			return apperror.New(api.ErrorCodeContactLimitReached,
				fmt.Sprintf("a home can have at most %d contacts", maxContactCount))
		}
		row, err = homedb.New(tx).CreateContact(ctx, homedb.CreateContactParams{
			HomeID: homeID, Name: contact.Name, Phone: contact.Phone, Email: contact.Email, Hazards: contact.Hazards,
		})
		return err
	})
	return convertContact(row), err
}

// UpdateContact replaces an emergency contact.
func (s *Service) UpdateContact(
	ctx context.Context, userID, homeID, contactID uuid.UUID, request api.ContactRequest,
) (api.Contact, error) {
	var row homedb.Contact
	err := s.modifyAsOwner(ctx, userID, homeID, func(tx pgx.Tx) error {
		contact, err := s.normalizeContact(request)
		if err != nil {
			return err
		}
		row, err = homedb.New(tx).UpdateContact(ctx, homedb.UpdateContactParams{
			ID: contactID, HomeID: homeID,
			Name: contact.Name, Phone: contact.Phone, Email: contact.Email, Hazards: contact.Hazards,
		})
		if errors.Is(err, pgx.ErrNoRows) {
			return apperror.NewNotFound("contact")
		}
		return err
	})
	return convertContact(row), err
}

// DeleteContact deletes an emergency contact.
func (s *Service) DeleteContact(ctx context.Context, userID, homeID, contactID uuid.UUID) error {
	return s.modifyAsOwner(ctx, userID, homeID, func(tx pgx.Tx) error {
		rowCount, err := homedb.New(tx).DeleteContact(ctx, homedb.DeleteContactParams{ID: contactID, HomeID: homeID})
		if err != nil {
			return fmt.Errorf("delete contact %s: %w", contactID, err)
		}
		if rowCount == 0 {
			return apperror.NewNotFound("contact")
		}
		return nil
	})
}

func listContacts(ctx context.Context, db postgres.DB, homeID uuid.UUID) ([]api.Contact, error) {
	rows, err := homedb.New(db).ListContacts(ctx, homeID)
	if err != nil {
		return nil, fmt.Errorf("list contacts of home %s: %w", homeID, err)
	}
	contacts := make([]api.Contact, len(rows))
	for index, row := range rows {
		contacts[index] = convertContact(row)
	}
	return contacts, nil
}

func (s *Service) normalizeContact(request api.ContactRequest) (api.ContactRequest, error) {
	name, nameErr := input.NormalizeName("name", request.Name)
	phone, phoneErr := input.NormalizeOptional("phone", request.Phone, input.NormalizePhone)
	email, emailErr := input.NormalizeOptional("email", request.Email, input.NormalizeEmail)
	if err := cmp.Or(nameErr, phoneErr, emailErr); err != nil {
		return request, err
	}
	if phone == nil && email == nil {
		return request, apperror.NewForField(api.ErrorCodeContactAddressRequired, "phone", "or email is required")
	}
	if email == nil && !s.isSMSConfigured {
		return request, apperror.NewForField(api.ErrorCodeContactEmailRequired, "email", "is required without an SMS gateway")
	}
	var hazards []api.Hazard
	for _, hazard := range request.Hazards {
		if !slices.Contains(hazards, hazard) {
			hazards = append(hazards, hazard)
		}
	}
	return api.ContactRequest{Name: name, Phone: phone, Email: email, Hazards: hazards}, nil
}

func convertContact(row homedb.Contact) api.Contact {
	return api.Contact{
		ID: row.ID, HomeID: row.HomeID, Name: row.Name, Phone: row.Phone, Email: row.Email, Hazards: row.Hazards,
	}
}
