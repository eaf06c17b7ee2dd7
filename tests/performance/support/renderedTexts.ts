import type { AppText } from '../../../components/AppText';

const appTextModule = jest.requireActual<{ AppText: typeof AppText }>(
  '../../../components/AppText',
);
const appTextSpy = jest.spyOn(appTextModule, 'AppText');

/**
 * Returns the children of each AppText that renders during `action`. AppText is not memoized, so it
 * renders whenever its owner does.
 */
export async function recordRenderedTexts(action: () => Promise<void>) {
  appTextSpy.mockClear();
  await action();
  return appTextSpy.mock.calls.map(([props]) => props.children);
}
