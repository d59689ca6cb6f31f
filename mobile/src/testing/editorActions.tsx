import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/device';

import type { LeagueFixture } from '../../../dev/fake-api';
import { createFakeDevice } from './fakeDevice';
import { fillFields, pressButton } from './formActions';
import { renderApp, type RenderedApp } from './renderApp';

function TextDateTimePicker({ label, onChange }: DateTimePickerProps): ReactElement {
  return <TextInput aria-label={label} onChangeText={(text) => onChange(new Date(text))} />;
}

export async function renderEditor(
  { fakeApi, organizer }: LeagueFixture,
  couponId = 'new',
): Promise<RenderedApp> {
  const device = { ...createFakeDevice(), DateTimePicker: TextDateTimePicker };
  return renderApp(`/organizer/coupons/${couponId}`, { fakeApi, signedInAs: organizer, device });
}

export async function setDeadline(timestamp: string): Promise<void> {
  await pressButton(/^Chiusura: /);
  await fillFields({ Chiusura: timestamp });
}

/** Returns the matches on the screen in order, such as "Inter – Milan". */
export function listMatchLabels(): string[] {
  return screen.queryAllByRole('group').map((group) => group.props['aria-label']);
}
