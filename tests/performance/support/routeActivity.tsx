import { NavigationRouteContext } from '@react-navigation/native';
import { type ComponentProps, Profiler, useContext } from 'react';

import type * as ScreenModule from '../../../components/layout/Screen';
import type * as HooksModule from '../../../store/hooks';
import type { RootState } from '../../../store/types';

const screenModule = jest.requireActual<typeof ScreenModule>('../../../components/layout/Screen');
const hooksModule = jest.requireActual<typeof HooksModule>('../../../store/hooks');
const { Screen } = screenModule;
const { useAppSelector } = hooksModule;

const renderedRoutes = new Set<string>();
const selectingRoutes = new Set<string>();

function ProfiledScreen(props: ComponentProps<typeof Screen>) {
  const routeName = useContext(NavigationRouteContext)?.name ?? '';
  return (
    <Profiler id={routeName} onRender={id => renderedRoutes.add(id)}>
      <Screen {...props} />
    </Profiler>
  );
}

function useRecordedSelector(selector: (state: RootState) => unknown) {
  const route = useContext(NavigationRouteContext);
  return useAppSelector((state: RootState) => {
    if (route) selectingRoutes.add(route.name);
    return selector(state);
  });
}

jest.spyOn(screenModule, 'Screen').mockImplementation(ProfiledScreen);
jest.spyOn(hooksModule, 'useAppSelector').mockImplementation(useRecordedSelector);

/** Returns the names of the routes that commit a render, and that run a selector, during `action`. */
export async function recordRouteActivity(action: () => Promise<void>) {
  renderedRoutes.clear();
  selectingRoutes.clear();
  await action();
  return { renderedRoutes: [...renderedRoutes], selectingRoutes: [...selectingRoutes] };
}
