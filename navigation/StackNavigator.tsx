import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { renderWithFocusedStore } from './FocusedStoreProvider';
import { ignoreRepeatedBack } from './ignoreRepeatedBack';
import { TabNavigator } from './TabNavigator';
import type { StackParams } from './types';
import { LegalScreen } from '../screens/Legal/LegalScreen';
import { LessonScreen } from '../screens/Lesson/LessonScreen';
import { LightningScreen } from '../screens/Lightning/LightningScreen';
import { MockExamsScreen } from '../screens/MockExams/MockExamsScreen';
import { MockResultScreen } from '../screens/MockResult/MockResultScreen';
import { MockReviewScreen } from '../screens/MockResult/MockReviewScreen';
import { MockSessionScreen } from '../screens/MockSession/MockSessionScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { PracticeRoundScreen } from '../screens/Practice/PracticeRoundScreen';
import { ReadinessScreen } from '../screens/Readiness/ReadinessScreen';
import { ReviewScreen } from '../screens/Review/ReviewScreen';
import { SearchQuestionScreen } from '../screens/Search/SearchQuestionScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { WeakSpotsScreen } from '../screens/WeakSpots/WeakSpotsScreen';
import { useAppSelector } from '../store/hooks';

const Stack = createNativeStackNavigator<StackParams>();

/** With Metro's inline requires, `getComponent` defers a screen's code until it first opens. */
export function StackNavigator(): ReactElement {
  const isOnboarded = useAppSelector(state => state.settings.isOnboarded);
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      UNSTABLE_router={ignoreRepeatedBack}
      screenLayout={renderWithFocusedStore}
      screenOptions={{ headerShown: false, animation }}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* Swiping pages the cards, so only a swipe from the edge goes back. */}
          <Stack.Screen
            name="Lesson"
            getComponent={() => LessonScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="PracticeRound" getComponent={() => PracticeRoundScreen} />
          <Stack.Screen name="WeakSpots" getComponent={() => WeakSpotsScreen} />
          <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
          <Stack.Screen
            name="Lightning"
            getComponent={() => LightningScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="MockExams" getComponent={() => MockExamsScreen} />
          <Stack.Screen name="MockSession" getComponent={() => MockSessionScreen} />
          <Stack.Screen name="MockResult" getComponent={() => MockResultScreen} />
          <Stack.Screen name="MockReview" getComponent={() => MockReviewScreen} />
          <Stack.Screen name="Readiness" getComponent={() => ReadinessScreen} />
          <Stack.Screen name="Search" getComponent={() => SearchScreen} />
          <Stack.Screen name="SearchQuestion" getComponent={() => SearchQuestionScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
          <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
