import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ReferencePageId } from '../consts/referencePages';
import type { PracticeFilter } from '../domain/practiceFilter';
import type { SectionId } from '../domain/types/content';

export type TabParams = {
  Home: undefined;
  /** `unitId` is the unit to select and scroll to. */
  Learn: { unitId: string } | undefined;
  Practice: undefined;
  Reference: undefined;
  Progress: undefined;
};

export type ReferenceParams = {
  /** `pageId` is the page selected for the right pane. */
  ReferenceList: { pageId?: ReferencePageId } | undefined;
  ReferencePage: { pageId: ReferencePageId };
};

export type LessonParams = {
  lessonId: string;
  /** Set when finishing the lesson goes back to the screen that opened it rather than to Learn. */
  returnsToCaller?: boolean;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Lesson: LessonParams;
  PracticeRound: PracticeFilter;
  /** The weak spots among `priorityQuestionIds` are served once each, before the rest. */
  WeakSpots: { priorityQuestionIds: string[] } | undefined;
  Review: undefined;
  Lightning: undefined;
  MockExams: undefined;
  MockSession: { attemptId: string };
  MockResult: { attemptId: string; isJustSubmitted?: boolean };
  MockReview: { attemptId: string };
  Readiness: { sectionId: SectionId };
  Search: undefined;
  SearchQuestion: { questionId: string };
  Settings: undefined;
  /** `lesson` is the locked lesson that a purchase opens. */
  Paywall: { lesson: LessonParams } | undefined;
  Legal: { document: 'terms' | 'privacy' | 'sources' };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

export type ReferenceScreenProps<Name extends keyof ReferenceParams> = NativeStackScreenProps<
  ReferenceParams,
  Name
>;

export type AppNavigation = NativeStackNavigationProp<StackParams>;
