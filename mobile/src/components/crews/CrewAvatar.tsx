import type { Crew } from '@rackmates/core/models/crews';
import type { ReactElement } from 'react';
import { usePalette } from '../../theme';
import { AvatarFrame, type AvatarSize } from '../users/AvatarFrame';

interface CrewAvatarProps {
  crew: Pick<Crew, 'name' | 'pictureId'>;
  size?: AvatarSize;
}

/** Decorative: show the name beside it. */
export function CrewAvatar({ crew, size }: CrewAvatarProps): ReactElement {
  return (
    <AvatarFrame
      name={crew.name}
      pictureId={crew.pictureId}
      backgroundColor={usePalette().accent}
      shape="square"
      size={size}
    />
  );
}
