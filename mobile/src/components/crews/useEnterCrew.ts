import type { Crew } from '@rackmates/core/models/crews';
import { useNavigation } from '@react-navigation/native';
import { requestNotificationsOnce } from '../../actions/device/notificationPermission';
import { replaceScreen } from '../../navigation/routes/navigation';

/** Returns a function that replaces the calling form with the chat of the crew just created or joined. */
export function useEnterCrew(): (crew: Crew) => void {
  const navigation = useNavigation();
  return ({ id }) => {
    // The user may have left the form while its request was in flight.
    if (navigation.isFocused()) replaceScreen('CrewChat', { crewId: id });
    requestNotificationsOnce().catch(console.warn);
  };
}
