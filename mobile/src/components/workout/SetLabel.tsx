import type { TrackingType } from '@rackmates/core/models/exercises';
import type { SetType } from '@rackmates/core/models/workouts';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnit } from '../../stores/account/authStore';
import { openSheet, type WorkoutEditor } from '../../stores/workout/editor';
import type { SetItem } from '../../stores/workout/editorListItems';
import { layoutStyles, sizes } from '../../theme';
import { formatSet, SET_VALUE_SEPARATOR } from '../../utils/format';
import { formatSetName } from '../../utils/workoutText';
import { Icon, Text, Touchable } from '../ui';
import { columnStyles, MAX_TABLE_FONT_SCALE } from './setTableLayout';
import { SET_TYPES } from './setTypes';
import { useIsRecordSet } from './useIsRecordSet';
import { useLastTimeSet } from './useLastTimeSet';

const MAX_CAPTION_LENGTH = 5;
const MAX_LINE_LENGTH = 7;

const wrapLongText = (text: string): string =>
  text.length > MAX_LINE_LENGTH
    ? text.replace('×', '\n×').replaceAll(SET_VALUE_SEPARATOR, '\n')
    : text;

function LastTimeText({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant={text.length > MAX_CAPTION_LENGTH ? 'small' : 'caption'}
      color="textSecondary"
      align="center"
      allowFontScaling={text.length < MAX_LINE_LENGTH}
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      style={columnStyles.lastTime}
    >
      {text}
    </Text>
  );
}

interface SetLabelProps {
  editor: WorkoutEditor;
  item: SetItem;
  trackingType: TrackingType;
  type: SetType;
  rpe: number | null;
}

/** The set's number, type or record mark, and last time's numbers. It opens the set's menu. */
export const SetLabel = memo(function SetLabel({
  editor,
  item,
  trackingType,
  type,
  rpe,
}: SetLabelProps) {
  const unit = useUnit();
  const isRecord = useIsRecordSet(editor.getState().workout.id, item.setId) && editor.isActive;
  const lastTimeSet = useLastTimeSet(editor, item);
  const lastTimeText = lastTimeSet && wrapLongText(formatSet(lastTimeSet, trackingType, unit));
  const { label, letter, color } = SET_TYPES[type];
  // Contains the visible text in order, which voice control requires.
  const description = [
    `Options for ${formatSetName(item)}`,
    letter && !item.isWarmup && label,
    letter,
    rpe !== null && `@${rpe}`,
    lastTimeText && `${lastTimeText} last time`,
    isRecord && 'personal record',
  ];
  return (
    <Touchable
      aria-label={description.filter(Boolean).join(', ')}
      onPress={() => openSheet(editor, { type: 'setMenu', setId: item.setId })}
      style={styles.button}
    >
      <View style={[layoutStyles.centered, columnStyles.setNumber]}>
        {isRecord ? (
          <Icon name="emoji-events" size={sizes.iconMedium} color="accent" />
        ) : (
          <Text
            variant="bodyBold"
            color={color}
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            style={styles.text}
          >
            {letter ?? item.setNumber}
          </Text>
        )}
        {rpe !== null && (
          <Text variant="small" color="textSecondary" allowFontScaling={false} style={styles.text}>
            @{rpe}
          </Text>
        )}
      </View>
      {editor.isActive && <LastTimeText text={lastTimeText ?? '–'} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  // Wider than its column, so that "@8.5" and three digits stay on one line.
  text: { width: sizes.avatar, textAlign: 'center' },
});
