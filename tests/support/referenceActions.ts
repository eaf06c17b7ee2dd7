import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressRadio, pressTab } from './actions';
import { advanceTime } from './device';

export async function openReferencePage(name: string) {
  await pressTab(/^(Reference|Consulta)$/);
  await pressButton(new RegExp(`^${name}`));
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function selectRefrigerant(refrigerantId: string) {
  await pressButton(/^Refrigerant: /);
  await pressRadio(refrigerantId);
}

export async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(name);
}

export const getLookupResult = () => screen.getByTestId('lookup-result');
