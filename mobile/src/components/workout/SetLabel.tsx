import type { SetType } from '@rackmates/core/models/workouts';
import { memo, use } from 'react';
import { StyleSheet } from 'react-native';
import { openSheet, type WorkoutEditor } from '../../stores/workout/editor';
import { sizes } from '../../theme';
import { SET_VALUE_SEPARATOR } from '../../utils/format';
import { Icon, Text, Touchable } from '../ui';
import { MAX_TABLE_FONT_SCALE, SetTableLayoutContext } from './setTableLayout';
import { SET_TYPES } from './setTypes';
import type { RecordMark } from './useRecordMarks';

/** The number of characters that fit in the column at the caption size. */
const MAX_CAPTION_LENGTH = 7;

const RECORD_MARKS = {
  pr: { icon: 'emoji-events', label: 'personal record' },
  best: { icon: 'star', label: 'new best' },
} as const;

interface SetLabelProps {
  editor: WorkoutEditor;
  setId: string;
  setNumber: number;
  setName: string;
  type: SetType;
  rpe: number | null;
  isAmrap: boolean;
  lastTimeText: string | undefined;
  recordMark: RecordMark | undefined;
}

/** The set's number or type and its marks, above last time's numbers. It opens the set's menu. */
export const SetLabel = memo(function SetLabel({
  editor,
  setId,
  setNumber,
  setName,
  type,
  rpe,
  isAmrap,
  lastTimeText,
  recordMark,
}: SetLabelProps) {
  const { columnStyles } = use(SetTableLayoutContext);
  const lastTimeLines = lastTimeText?.replaceAll(SET_VALUE_SEPARATOR, '\n');
  const { label, letter, color } = SET_TYPES[type];
  // Contains the visible text in order, which voice control requires.
  const description = [
    `Options for ${setName}`,
    letter && type !== 'warmup' && label,
    letter,
    rpe !== null ? `@${rpe}` : isAmrap && 'max reps',
    lastTimeLines && `${lastTimeLines} last time`,
    recordMark && RECORD_MARKS[recordMark].label,
  ];
  return (
    <Touchable
      aria-label={description.filter(Boolean).join(', ')}
      onPress={() => openSheet(editor, { type: 'setMenu', setId })}
      style={[columnStyles.label, styles.button]}
    >
      <Text
        variant="bodyBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={styles.number}
      >
        {recordMark ? (
          <Icon name={RECORD_MARKS[recordMark].icon} size={sizes.iconSmall} color="accent" />
        ) : (
          (letter ?? setNumber)
        )}
        {rpe === null && isAmrap && (
          <Text variant="smallBold" color="accent" allowFontScaling={false}>
            {' MAX'}
          </Text>
        )}
        {rpe !== null && (
          <Text variant="smallBold" color="textSecondary" allowFontScaling={false}>
            {` @${rpe}`}
          </Text>
        )}
      </Text>
      {lastTimeLines !== undefined && (
        <Text
          variant={lastTimeLines.length > MAX_CAPTION_LENGTH ? 'small' : 'caption'}
          color="textSecondary"
          allowFontScaling={lastTimeLines.length < MAX_CAPTION_LENGTH}
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
          style={styles.lastTime}
        >
          {lastTimeLines}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: sizes.touchTarget },
  // Fixed, so that the record mark moves nothing when it appears.
  number: { height: sizes.icon },
  lastTime: { fontVariant: ['proportional-nums'] },
});
