import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/app/data/services';
import type { ScreenProps } from '@/app/routing/routeTypes';

/** A widget's or shortcut's link is fixed, so the new entry gets its id here. */
export function NewEntryScreen({ route }: ScreenProps<{ kind: string }>) {
  const navigation = useNavigation();
  const { generateId } = useServices();
  const { kind } = route.params;

  useEffect(() => {
    navigation.dispatch(StackActions.replace('EntryEditor', { kind, entryId: generateId() }));
  }, [navigation, generateId, kind]);

  return null;
}
