import { MAX_PROGRESS_PHOTOS_PER_USER } from '@rackmates/core/models/limits';
import type { ProgressPhoto } from '@rackmates/core/models/progressPhotos';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { confirmDeletePhoto, pickProgressPhoto } from '../../actions/body/bodyActions';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { getNow } from '../../services/appServices';
import { updatePersonalEntity, usePersonalEntities } from '../../stores/sync/personalEntitiesStore';
import { layoutStyles, spacing } from '../../theme';
import { formatRelativeDate } from '../../utils/format';
import {
  ActionSheet,
  Button,
  Column,
  DatePickerSheet,
  EmptyState,
  List,
  NO_SCROLL_ANCHORING,
  Notice,
  Row,
  Screen,
  Text,
  Touchable,
} from '../ui';
import { listStyles } from './listStyles';
import { PhotoComparisonCard } from './PhotoComparisonCard';
import { PhotoFigure } from './PhotoFigure';

function AddPhotoButtons({ photoCount }: { photoCount: number }): ReactElement {
  const today = useLocalDate();
  if (photoCount >= MAX_PROGRESS_PHOTOS_PER_USER) {
    return (
      <Notice
        message={`You can keep up to ${MAX_PROGRESS_PHOTOS_PER_USER} photos. Delete one to add another.`}
      />
    );
  }
  return (
    <Row gap="sm">
      <Button
        label="Library"
        variant="secondary"
        style={layoutStyles.fill}
        onPress={() => pickProgressPhoto('library', today)}
      />
      <Button
        label="Take photo"
        style={layoutStyles.fill}
        onPress={() => pickProgressPhoto('camera', today)}
      />
    </Row>
  );
}

/** The screen of the progress photos. It compares the oldest with the newest until the user chooses. */
export function PhotoGallery({ header }: { header: ReactNode }): ReactElement {
  const today = useLocalDate();
  const photos = [...usePersonalEntities('progressPhoto')].sort(
    (left, right) => right.date.localeCompare(left.date) || right.updatedAt - left.updatedAt,
  );
  const [comparedIds, setComparedIds] = useState<{ left?: string; right?: string }>({});
  const [sheet, setSheet] = useState<{ type: 'menu' | 'date'; photo: ProgressPhoto } | null>(null);
  const closeSheet = (): void => setSheet(null);
  const chosenLeft = photos.find(({ id }) => id === comparedIds.left);
  const right =
    photos.find(({ id }) => id === comparedIds.right) ??
    photos.find((photo) => photo !== chosenLeft);
  const left = chosenLeft ?? photos.filter((photo) => photo !== right).at(-1);

  function comparePhoto(side: 'left' | 'right', { id }: ProgressPhoto): void {
    const isCompared = Object.values(comparedIds).includes(id);
    setComparedIds({ ...(!isCompared && comparedIds), [side]: id });
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<AddPhotoButtons photoCount={photos.length} />}
    >
      <List
        data={photos}
        numColumns={3}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={
          <Column gap="md" style={listStyles.header}>
            {left && right && <PhotoComparisonCard left={left} right={right} />}
            {photos.length > 0 && (
              <Text variant="caption" color="textSecondary">
                {photos.length > 1
                  ? 'Tap a photo to compare it or change its date.'
                  : 'Add a second photo to see two side by side.'}
              </Text>
            )}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="photo-camera"
            title="See what the scales miss"
            message="Take a photo every few weeks, in the same spot and light. Your crew never sees them."
          />
        }
        renderItem={({ item: photo }) => (
          <Touchable style={styles.cell} onPress={() => setSheet({ type: 'menu', photo })}>
            <PhotoFigure photo={photo} size="thumbnail" />
          </Touchable>
        )}
      />
      {sheet?.type === 'menu' && (
        <ActionSheet
          title={formatRelativeDate(sheet.photo.date, getNow())}
          onClose={closeSheet}
          actions={[
            photos.length > 1 && {
              icon: 'west',
              title: 'Show on the left',
              onPress: () => comparePhoto('left', sheet.photo),
            },
            photos.length > 1 && {
              icon: 'east',
              title: 'Show on the right',
              onPress: () => comparePhoto('right', sheet.photo),
            },
            {
              icon: 'event',
              title: 'Change date',
              onPress: () => setSheet({ ...sheet, type: 'date' }),
            },
            {
              icon: 'delete-outline',
              title: 'Delete photo',
              isDestructive: true,
              onPress: () => confirmDeletePhoto(sheet.photo.id),
            },
          ]}
        />
      )}
      {sheet?.type === 'date' && (
        <DatePickerSheet
          title="Taken on"
          date={sheet.photo.date}
          maxDate={today}
          onSelect={(date) => updatePersonalEntity('progressPhoto', sheet.photo.id, { date })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cell: { padding: spacing.xs } });
