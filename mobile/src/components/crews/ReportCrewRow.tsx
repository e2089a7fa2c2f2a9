import type { Crew } from '@rackmates/core/models/crews';
import { useState, type ReactElement } from 'react';
import { useCurrentUserId } from '../../stores/account/authStore';
import { ReportSheet } from '../safety/ReportSheet';
import { ListRow } from '../ui';

/** Renders nothing for the owner, who can change the name and picture. */
export function ReportCrewRow({ crew }: { crew: Crew }): ReactElement | null {
  const [isReporting, setIsReporting] = useState(false);
  if (useCurrentUserId() === crew.ownerId) return null;
  return (
    <>
      <ListRow
        icon="outlined-flag"
        title="Report crew"
        subtitle="For its name or picture"
        trailing={null}
        onPress={() => setIsReporting(true)}
      />
      {isReporting && (
        <ReportSheet target={{ type: 'crew', id: crew.id }} onClose={() => setIsReporting(false)} />
      )}
    </>
  );
}
