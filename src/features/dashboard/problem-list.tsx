import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconDisc, List, ListRow, Section } from '@/design-system';

import { getLeadingProblem } from './home-summary-view-model';
import type { ProblemView } from './problem-view-model';

/** The problems that the status panel has no room for. */
export function ProblemList({ problems }: { problems: ProblemView[] }) {
  const { t } = useTranslation();
  const leadingProblem = getLeadingProblem(problems);
  const otherProblems = problems.filter((problem) => problem !== leadingProblem);
  if (otherProblems.length === 0) return null;

  return (
    <Section level="group" title={t('dashboard.otherProblems')}>
      <List>
        {otherProblems.map(({ key, icon, tone, title, detail, action }) => (
          <ListRow
            key={key}
            leading={<IconDisc icon={icon} tone={tone} />}
            title={title}
            subtitle={detail}
            onPress={action && (() => router.push(action.href))}
          />
        ))}
      </List>
    </Section>
  );
}
