import { PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import { Linking } from 'react-native';
import { getServices } from '../../services/appServices';

/** Opens one of the server's own pages in the browser. */
export async function openServerPage(page: keyof typeof PAGE_PATHS): Promise<void> {
  await Linking.openURL(getServices().apiClient.buildUrl(PAGE_PATHS[page]));
}
