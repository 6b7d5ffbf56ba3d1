import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useForm, useWatch } from 'react-hook-form';

import { useApi } from '@/application/api/use-api';
import { useCurrentHome } from '@/application/home/current-home';
import { useFormSubmit } from '@/application/interaction/forms';
import { useFeedback } from '@/application/interaction/use-feedback';
import { useDeliveryChannelsQuery } from '@/application/queries/delivery-queries';
import { upsertById } from '@/application/realtime/cache-updates';
import { useServices } from '@/application/services';
import { hazardValues, type Contact } from '@/models';

import { updateCachedContacts } from './contact-cache';
import { createContactSchema } from './contact-schema';
import { convertToE164, formatPhoneNumber } from './phone-number';

function getPhoneHint(e164Number: string | undefined, canSendTexts: boolean): string {
  if (!canSendTexts) return t('contacts.form.phoneUnused');
  if (!e164Number) return t('contacts.form.phoneHint');
  return t('contacts.form.phoneConfirmation', { phone: formatPhoneNumber(e164Number) });
}

/** Edits `contact`, or creates one if it is undefined. */
export function useContactFormController(contact: Contact | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showToast } = useFeedback();
  const homeId = useCurrentHome().id;
  const { regionCode } = useServices().phone.getLocale();
  const canSendTexts = useDeliveryChannelsQuery().data?.smsConfigured !== false;
  const form = useForm({
    resolver: standardSchemaResolver(createContactSchema(regionCode)),
    defaultValues: {
      name: contact?.name ?? '',
      phone: contact?.phone ? formatPhoneNumber(contact.phone) : '',
      email: contact?.email ?? '',
      hazards: contact?.hazards ?? [...hazardValues],
    },
  });
  const typedPhone = useWatch({ control: form.control, name: 'phone' });

  const submitForm = useFormSubmit(form, async (body) => {
    const savedContact = contact
      ? await api.sendRequest('PUT /v1/homes/{homeId}/contacts/{contactId}', {
          path: { homeId, contactId: contact.id },
          body,
        })
      : await api.sendRequest('POST /v1/homes/{homeId}/contacts', { path: { homeId }, body });
    updateCachedContacts(queryClient, homeId, (contacts) => upsertById(contacts, savedContact));
    showToast('success', t('contacts.form.saved', { name: savedContact.name }));
  });

  return {
    form,
    submitForm,
    phoneHint: getPhoneHint(convertToE164(typedPhone, regionCode), canSendTexts),
    emailHint: t(canSendTexts ? 'contacts.form.emailHint' : 'contacts.form.emailOnlyHint'),
  };
}
