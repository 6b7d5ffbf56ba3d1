import { useTranslation } from 'react-i18next';

import { useCurrentHome } from '@/application/home/current-home';
import { FormEmailField, FormSubmit } from '@/components/forms/form-fields';
import { FormNavigation } from '@/components/forms/form-navigation';
import { Screen } from '@/components/screen';
import { ScreenIntro } from '@/components/screen-intro';

import { MemberAbilities } from './member-abilities';
import { useInviteMemberController } from './use-invite-member-controller';

export function InviteMemberScreen() {
  const { t } = useTranslation();
  const home = useCurrentHome();
  const { control, submitForm } = useInviteMemberController(home.id);

  return (
    <Screen
      title={t('members.invite.title')}
      footer={
        <FormSubmit control={control} label={t('members.invite.action')} onPress={submitForm} />
      }
    >
      <ScreenIntro
        title={t('members.invite.headline')}
        message={t('members.invite.message', { name: home.name })}
      />
      <FormEmailField
        control={control}
        name="email"
        label={t('members.invite.email')}
        autoComplete="off"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <MemberAbilities />
      <FormNavigation control={control} />
    </Screen>
  );
}
