import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

type FocusSource = {
  isFocused(): boolean;
  addListener(type: 'focus', listener: () => void): () => void;
};

type Props = { navigation: FocusSource; children: ReactNode };

/**
 * Notifies a screen's store subscribers only while it has focus, and once when focus returns.
 * Screens behind a question flow therefore run no selector and no render on each answer.
 */
function FocusedStoreProvider({ navigation, children }: Props): ReactElement {
  const store = useStore();
  const focusedStore = useMemo(
    () => ({
      ...store,
      subscribe(listener: () => void): () => void {
        const removeFocusListener = navigation.addListener('focus', listener);
        const removeStoreListener = store.subscribe(() => {
          if (navigation.isFocused()) listener();
        });
        return () => {
          removeFocusListener();
          removeStoreListener();
        };
      },
    }),
    [navigation, store],
  );
  return <Provider store={focusedStore}>{children}</Provider>;
}

/** The `screenLayout` of StackNavigator and TabNavigator. */
export function renderWithFocusedStore({ navigation, children }: Props): ReactElement {
  return <FocusedStoreProvider navigation={navigation}>{children}</FocusedStoreProvider>;
}
