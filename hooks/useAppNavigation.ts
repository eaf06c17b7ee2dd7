import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '../navigation/types';

export const useAppNavigation = useNavigation<AppNavigation>;
