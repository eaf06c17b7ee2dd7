import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio, pressTab } from './actions';

export async function openReferencePage(name: string) {
  await pressTab(/^(Reference|Consulta)$/);
  await pressButton(new RegExp(`^${name}`));
}

export async function selectRefrigerant(refrigerantId: string) {
  await pressButton(/^Refrigerant: /);
  await pressRadio(refrigerantId);
}

export const getLookupResult = () => screen.getByTestId('lookup-result');
