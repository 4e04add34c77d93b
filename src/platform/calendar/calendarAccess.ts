import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import { PermissionsAndroid, Platform } from 'react-native';

import type { CalendarAccess } from '@/core/calendar/calendarSource';

// On Android, expo-calendar's permission functions also ask for WRITE_CALENDAR, although its
// queries need only this permission.
const READ_CALENDAR = 'android.permission.READ_CALENDAR';

export async function getAccess(): Promise<CalendarAccess> {
  if (Platform.OS === 'android') {
    // Android reports a denial only as the result of a request.
    return (await PermissionsAndroid.check(READ_CALENDAR)) ? 'granted' : 'requestable';
  }
  const { granted, canAskAgain } = await getCalendarPermissions();
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export async function requestAccess(): Promise<CalendarAccess> {
  const isGranted =
    Platform.OS === 'android'
      ? (await PermissionsAndroid.request(READ_CALENDAR)) === 'granted'
      : (await requestCalendarPermissions()).granted;
  return isGranted ? 'granted' : 'denied';
}
