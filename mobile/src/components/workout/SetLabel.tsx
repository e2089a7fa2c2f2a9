import type { SetType } from '@rackmates/core/models/workouts';
import { memo, use } from 'react';
import { openSheet, type WorkoutEditor } from '../../stores/workout/editor';
import { defineStyles, radii, sizes } from '../../theme';
import { SET_VALUE_SEPARATOR } from '../../utils/format';
import { Icon, Text, TextButton } from '../ui';
import { MAX_TABLE_FONT_SCALE, SET_ROW_PADDING, SetTableLayoutContext } from './setTableLayout';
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

/**
 * The set's number or type and its marks, above last time's numbers. It opens the set's menu.
 * The button is the second line, padded to cover the first, which spares a view in every row.
 */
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
  const styles = useStyles();
  const { columnStyles } = use(SetTableLayoutContext);
  const lastTimeLines = lastTimeText?.replaceAll(SET_VALUE_SEPARATOR, '\n') ?? '';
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
    <>
      <Text
        aria-hidden
        variant="bodyBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={[columnStyles.label, styles.number, !lastTimeLines && styles.centeredNumber]}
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
      <TextButton
        aria-label={description.filter(Boolean).join(', ')}
        onPress={() => openSheet(editor, { type: 'setMenu', setId })}
        variant={lastTimeLines.length > MAX_CAPTION_LENGTH ? 'small' : 'caption'}
        color="textSecondary"
        allowFontScaling={lastTimeLines.length < MAX_CAPTION_LENGTH}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        pressedStyle={styles.pressed}
        style={[columnStyles.label, styles.button]}
      >
        {lastTimeLines}
      </TextButton>
    </>
  );
});

const useStyles = defineStyles((colors) => ({
  // Outside the layout, so that the record mark moves nothing when it appears.
  number: { position: 'absolute', top: SET_ROW_PADDING + 1, left: SET_ROW_PADDING },
  centeredNumber: { top: SET_ROW_PADDING + (sizes.touchTarget - sizes.icon) / 2 },
  button: {
    minHeight: sizes.touchTarget,
    paddingTop: sizes.icon,
    textAlign: 'left',
    fontVariant: ['proportional-nums'],
  },
  pressed: { opacity: 0.5, borderRadius: radii.sm, backgroundColor: colors.raised },
}));
