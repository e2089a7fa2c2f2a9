import { MAX_CREW_NAME_LENGTH } from '@rackmates/core/models/limits';
import { CREW_CODE_LENGTH } from '@rackmates/core/rules/crewCodes';
import { StyleSheet } from 'react-native';
import { spacing, textVariants } from '../../theme';

export const crewCodeStyles = StyleSheet.create({
  code: {
    fontFamily: textVariants.display.fontFamily,
    fontSize: textVariants.display.fontSize,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
});

export const CREW_NAME_FIELD = {
  name: 'name',
  label: 'Crew name',
  invalidMessage: `Enter a name of up to ${MAX_CREW_NAME_LENGTH} characters.`,
  characterLimit: MAX_CREW_NAME_LENGTH,
  autoCapitalize: 'words',
  returnKeyType: 'done',
} as const;

export const CREW_CODE_FIELD = {
  name: 'code',
  label: 'Invite code',
  invalidMessage: `Enter the ${CREW_CODE_LENGTH}-character code.`,
  hint: `${CREW_CODE_LENGTH} letters and numbers, or paste an invitation`,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'go',
  style: crewCodeStyles.code,
} as const;
