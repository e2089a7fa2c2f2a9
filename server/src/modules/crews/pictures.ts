import type { Transaction } from '../../infrastructure/database/transaction';
import type { MediaService } from '../media/service';
import * as repository from './repository';

/** The crew must be locked. The foreign key clears `crews.pictureId`. */
export async function deleteCrewPicture(
  media: MediaService,
  transaction: Transaction,
  crewId: string,
): Promise<void> {
  const picture = await repository.findCrewPicture(transaction.database, crewId);
  if (picture) await media.replaceMedia(transaction, picture.userId, picture.id, null);
}
