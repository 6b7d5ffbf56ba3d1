import { useMutation, useQueryClient } from '@tanstack/react-query';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/application/api/use-api';
import { useCurrentHome } from '@/application/home/current-home';
import { cacheHome } from '@/application/home/home-selection';
import { useFeedback } from '@/application/interaction/use-feedback';
import { List, ListRow, Section, SwitchRow, Text, tones } from '@/design-system';
import type { Home } from '@/models';
import { useIsOffline } from '@/store/connectivity-store';

function useEscalation(home: Home) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { showError } = useFeedback();
  const path = { homeId: home.id };
  const { mutate, isPending, variables } = useMutation({
    scope: { id: 'escalation' },
    mutationFn: (escalationEnabled: boolean) =>
      api.sendRequest('PATCH /v1/homes/{homeId}', { path, body: { escalationEnabled } }),
    onSuccess: (savedHome) => cacheHome(queryClient, savedHome),
    onError: showError,
  });

  return {
    isEnabled: isPending ? variables : home.escalationEnabled,
    setIsEnabled: (isEnabled: boolean) => mutate(isEnabled),
  };
}

export function EscalationSection() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.notifications.escalation' });
  const home = useCurrentHome();
  const isOffline = useIsOffline();
  const { isEnabled, setIsEnabled } = useEscalation(home);

  return (
    <Section level="group" title={t('group', { name: home.name })}>
      <List>
        {home.role === 'owner' ? (
          <SwitchRow
            icon={Siren}
            title={t('title')}
            subtitle={t('detail')}
            disabled={isOffline}
            isOn={isEnabled}
            onChange={setIsEnabled}
          />
        ) : (
          <ListRow
            icon={Siren}
            title={t('title')}
            subtitle={t('ownerOnly')}
            value={t(isEnabled ? 'on' : 'off')}
          />
        )}
      </List>
      <Text variant="caption" color={isEnabled ? undefined : tones.warning.accent}>
        {t(isEnabled ? 'explanation' : 'offExplanation')}
      </Text>
    </Section>
  );
}
