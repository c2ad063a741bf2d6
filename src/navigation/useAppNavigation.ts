import {useNavigation} from '@react-navigation/native';
import type {RootNavigation} from './types';

/** useNavigation with the stack's push, replace and popTo. */
export function useAppNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
