import { router, Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { create } from 'zustand';

import { DiscardGuard } from './discard-guard';

it('lets a blocked action proceed once the changes are saved', () => {
  const useHasUnsavedChanges = create(() => true);
  const Layout = () => <Stack />;
  const Form = () => <DiscardGuard hasUnsavedChanges={useHasUnsavedChanges()} />;
  const view = renderRouter({ _layout: Layout, index: () => null, units: Form });
  act(() => router.push('/units'));
  act(() => router.back());
  expect(view.getPathname()).toBe('/units');

  act(() => useHasUnsavedChanges.setState(false));

  expect(view.getPathname()).toBe('/');
});
