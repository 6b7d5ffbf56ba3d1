import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { useResetToDashboard } from '@/application/home/home-selection';
import { AuthButtons } from '@/components/account/auth-buttons';
import { FormCodeField, FormSubmit } from '@/components/forms/form-fields';
import { FormNavigation } from '@/components/forms/form-navigation';
import { Screen } from '@/components/screen';
import { ScreenIntro } from '@/components/screen-intro';
import { EmptyState, IconHalo } from '@/design-system';
import { useIsSignedIn } from '@/store/session-store';

import { MemberAbilities } from './member-abilities';
import { useJoinHomeController } from './use-join-home-controller';

function SignedOutInvitation() {
  const { t } = useTranslation();

  return (
    <Screen exit="close" title={t('members.join.title')} footer={<AuthButtons />}>
      <EmptyState
        picture={<IconHalo icon={MailOpen} tone="info" />}
        title={t('members.join.invitedHeadline')}
        message={t('members.join.signedOutMessage')}
      />
    </Screen>
  );
}

function JoinHomeForm() {
  const { t } = useTranslation();
  const { control, submitForm, user, isFromLink } = useJoinHomeController();
  const resetToDashboard = useResetToDashboard();

  return (
    <Screen
      exit="close"
      title={t('members.join.title')}
      footer={
        <FormSubmit control={control} label={t('members.join.action')} onPress={submitForm} />
      }
    >
      <ScreenIntro
        picture={<IconHalo icon={MailOpen} tone="info" />}
        title={t(isFromLink ? 'members.join.invitedHeadline' : 'members.join.typedHeadline')}
        message={t(isFromLink ? 'members.join.linkMessage' : 'members.join.typedMessage')}
      />
      <FormCodeField
        control={control}
        name="code"
        label={t('members.join.code')}
        hint={user && t('members.join.account', { email: user.email })}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <MemberAbilities />
      <FormNavigation control={control} onSaved={resetToDashboard} />
    </Screen>
  );
}

/**
 * The route is outside both session groups. Sign in and Sign up open over it and are removed once
 * there is a session, which returns here with the link's code intact.
 */
export function InvitationScreen() {
  return useIsSignedIn() ? <JoinHomeForm /> : <SignedOutInvitation />;
}
