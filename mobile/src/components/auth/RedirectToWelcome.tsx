import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Stands in for a step that a link opened without the steps before it. */
export function RedirectToWelcome(): null {
  const navigation = useNavigation();
  useEffect(() => navigation.dispatch(StackActions.popToTop()), [navigation]);
  return null;
}
