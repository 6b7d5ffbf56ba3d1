import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { closeScreen } from '@/application/interaction/navigation';
import { useScreenExit } from '@/application/interaction/use-screen-exit';

import { DiscardGuard } from './discard-guard';

interface FormNavigationProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Leaves the screen. Defaults to going back. */
  onSaved?: () => void;
}

/** Asks before a form's unsaved input is discarded, and leaves its screen once it is saved. */
export function FormNavigation<Values extends FieldValues, Output>({
  control,
  onSaved = closeScreen,
}: FormNavigationProps<Values, Output>) {
  const { isDirty, isSubmitSuccessful } = useFormState({ control });
  useScreenExit(isSubmitSuccessful, onSaved);

  return <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitSuccessful} />;
}
