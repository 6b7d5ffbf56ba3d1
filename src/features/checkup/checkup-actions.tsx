import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/application/interaction/navigation';
import { TestBlockerNote } from '@/components/device/test-blocker-note';
import { Button } from '@/design-system';

import type { CheckupController } from './use-checkup-controller';

export function CheckupActions({ controller }: { controller: CheckupController }) {
  const { t } = useTranslation();
  const { state, blocker, unpassedCount, startTests, stopTests } = controller;
  const { phase } = state;

  if (phase === 'running') {
    return <Button variant="secondary" label={t('checkup.running.stop')} onPress={stopTests} />;
  }

  const startLabels = {
    intro: t('checkup.intro.start'),
    finished: t('checkup.summary.retest', { count: unpassedCount }),
    stopped: t('checkup.summary.resume'),
    interrupted: t('checkup.summary.resume'),
  };

  return (
    <>
      {unpassedCount > 0 && (
        <>
          {blocker && <TestBlockerNote blocker={blocker} />}
          <Button
            icon={BellRing}
            label={startLabels[phase]}
            disabled={blocker !== undefined}
            onPress={startTests}
          />
        </>
      )}
      {phase !== 'intro' && (
        <Button
          variant={unpassedCount > 0 ? 'secondary' : 'primary'}
          label={t('common.done')}
          onPress={closeScreen}
        />
      )}
    </>
  );
}
